import fc from 'fast-check';
import { expect, it } from 'vitest';
import { TODAY } from '../../testing/example';
import { GroupedMinistry } from '../../testing/groups';
import { SlowRules } from '../../testing/slowRules';
import { changeRoll, isOnRoll } from '../attendance/roll';
import { isoDay } from '../calendar/days';
import { type Rule, RULE_FIELDS, type RuleOp, type Scalar } from '../contract/groups';
import { GENDERS } from '../contract/values';
import { GRADES } from '../people/grades';
import { type Catalog, recordLabels } from './catalog';
import { checkRules } from './check';
import { explain } from './explain';
import { FIELDS, takes } from './fields/table';
import { groupMembers, memberCount } from './members';
import { previewRules } from './preview';
import { groupsOfStudent, membersWithReasons } from './reasons';

/** Draws a whole number below a limit. */
type Draw = (limit: number) => number;
const pick = <Item>(draw: Draw, items: readonly Item[]) => items[draw(items.length)]!;

function randomMinistry(draw: Draw) {
  const ministry = new GroupedMinistry();
  const maybe = <Value>(value: Value) => (draw(4) ? value : null);
  const schools = ['East', 'West'].map((name) => ministry.school(name).id);
  const series = ['Wednesday', 'Sunday'].map((name) => ministry.series(name).id);
  const students = Array.from({ length: 12 }, () =>
    ministry.student({
      active: draw(6) > 0,
      alreadyAttending: !draw(4),
      addedOn: TODAY - draw(120),
      grade: maybe(pick(draw, GRADES)),
      gender: pick(draw, GENDERS),
      schoolId: maybe(pick(draw, schools)),
      birthDate: maybe(`${2008 + draw(8)}${isoDay(TODAY - 20 + draw(60)).slice(4)}`),
      phone: maybe('+12025550123'),
      email: maybe('someone@example.org'),
      photoKey: maybe('key'),
    }),
  );
  const some = () => students.filter(() => !draw(3));
  const spells = students.map((student) => ({ student, leftDaysAgo: draw(100) - 20, keenness: draw(5) }));
  for (let count = 1 + draw(50); count > 0; count--) {
    const daysAgo = draw(130) - 5;
    const came = spells.filter(({ leftDaysAgo, keenness }) => daysAgo > leftDaysAgo && draw(4) < keenness);
    const present = draw(8) ? came.map(({ student }) => student) : [];
    ministry.event(TODAY - daysAgo, { present, guests: draw(3), seriesId: maybe(pick(draw, series)) });
  }
  ministry.leader('Sam', some());
  ministry.leader('Former', some(), false);
  ministry.managed('Band', some());
  ministry.checklistItem(
    'Slip',
    some().map((student) => [student, draw(3) > 0]),
  );
  for (const student of some()) ministry.parent(student, maybe('+12025550124'));
  for (const student of [...some(), ...some()])
    ministry.contact(student, TODAY - draw(30), pick(draw, ['00:00', '23:59']));
  return ministry;
}

function randomRule(draw: Draw, catalog: Catalog): Rule {
  const field = pick(draw, RULE_FIELDS);
  const { ops, value: kind } = FIELDS[field];
  const op = pick(draw, Object.keys(ops) as RuleOp[]);
  const value = (): Scalar => {
    if (kind.kind === 'number') return Math.min(kind.max, pick(draw, kind.usual) + draw(2));
    return pick(draw, [...(kind.kind === 'choice' ? kind.choices : recordLabels(catalog, kind.of)).keys()]);
  };
  return {
    field,
    op,
    value: op === 'in' ? [value(), value()] : value(),
    weeks: takes(field, 'weeks') && draw(3) ? 1 + draw(12) : null,
    seriesId: takes(field, 'series') && draw(2) ? pick(draw, catalog.series).id : null,
  };
}

function randomGroups(draw: Draw) {
  const ministry = randomMinistry(draw);
  for (let count = 0; count < 6; count++) {
    const rules = Array.from({ length: 1 + draw(3) }, () => randomRule(draw, ministry.snapshot()));
    ministry.smart(
      `Group ${count}`,
      checkRules(rules, ministry.snapshot()),
      pick(draw, ['all', 'any'] as const),
    );
  }
  return ministry.snapshot();
}

const ids = (records: readonly { id: string }[]) => records.map(({ id }) => id);
const numbers = fc.infiniteStream(fc.noBias(fc.nat()));

it('random groups equal the slow evaluator, and members, counts, previews and explanations agree', () => {
  const outcomes = new Set<string>();

  const agrees = (stream: Iterator<number>) => {
    const draw: Draw = (limit) => stream.next().value % limit;
    const snapshot = randomGroups(draw);
    const slow = new SlowRules(snapshot, TODAY);
    const band = snapshot.groups[0]!;
    const inBand = ids(groupMembers(snapshot, band.id, TODAY));

    for (const group of snapshot.groups.filter(({ type }) => type === 'smart')) {
      const expected = ids(snapshot.students.filter((student) => slow.isMember(group, student)));
      const members = membersWithReasons(snapshot, group.id, TODAY);
      expect(ids(members)).toEqual(expected);
      expect(members.filter(({ reason }) => !reason)).toEqual([]);
      expect(ids(groupMembers(snapshot, group.id, TODAY))).toEqual(expected);
      expect(memberCount(snapshot, group.id, TODAY)).toBe(expected.length);

      const active = snapshot.students.filter((student) => student.active);
      expect(previewRules(snapshot, group, TODAY, group.id)).toMatchObject({
        count: expected.length,
        total: active.length,
        items: members,
        rules: group.rules.map((rule) => ({ count: active.filter((s) => slow.passes(rule, s)).length })),
        joining: [],
        leaving: [],
      });
      if (group.rules.every(({ field }) => field !== 'inGroup'))
        expect(previewRules(snapshot, group, TODAY, band.id)).toMatchObject({
          joining: expected.filter((id) => !inBand.includes(id)),
          leaving: inBand.filter((id) => !expected.includes(id)),
        });

      for (const student of snapshot.students) {
        const { member, rules } = explain(snapshot, group.id, student.id, TODAY);
        expect(member).toBe(expected.includes(student.id));
        expect(ids(groupsOfStudent(snapshot, student.id, TODAY)).includes(group.id)).toBe(member);
        expect(rules.map(({ passed }) => passed)).toEqual(
          group.rules.map((rule) => slow.passes(rule, student)),
        );
        rules.forEach(({ passed }, index) => outcomes.add(`${group.rules[index]!.field} ${passed}`));
      }
    }
  };

  fc.assert(fc.property(numbers, agrees), { seed: 1014, numRuns: 150 });
  // Every field was seen both passing and failing, so the agreement is not empty.
  expect(outcomes.size).toBe(RULE_FIELDS.length * 2);
});

it('groups judged again after marks, moved events and new days equal the slow evaluator', () => {
  let moves = 0;
  const agrees = (stream: Iterator<number>) => {
    const draw: Draw = (limit) => stream.next().value % limit;
    let snapshot = randomGroups(draw);
    let today = TODAY;
    let last = '';
    for (let step = 0; step < 10; step++) {
      const slow = new SlowRules(snapshot, today);
      const members = snapshot.groups.map((group) => membersWithReasons(snapshot, group.id, today));
      const isIn = (groupId: string) => (student) =>
        student.active && slow.passes({ field: 'inGroup', op: 'eq', value: groupId }, student);
      expect(members.map(ids)).toEqual(
        snapshot.groups.map(({ id }) => ids(snapshot.students.filter(isIn(id)))),
      );
      // A copy shares nothing with the snapshots before it, so its reasons are worked out from the start.
      const copy = structuredClone(snapshot);
      expect(members).toEqual(copy.groups.map((group) => membersWithReasons(copy, group.id, today)));
      if (step > 0 && String(members.map(ids)) !== last) moves++;
      last = String(members.map(ids));

      const at = Math.max(0, snapshot.gatherings.length - 1 - draw(12));
      const event = snapshot.gatherings[at]!;
      const { seat } = pick(draw, snapshot.students);
      const entry = isOnRoll(event.roll, seat) ? null : { seat, grade: 0, school: 0 };
      const changes = draw(6)
        ? { roll: changeRoll(event.roll, new Map([[seat, entry]]), 0) }
        : { seriesId: pick(draw, snapshot.series).id };
      snapshot = { ...snapshot, gatherings: snapshot.gatherings.with(at, { ...event, ...changes }) };
      if (!draw(10)) snapshot = { ...snapshot, contacts: snapshot.contacts.slice(1) };
      if (!draw(10)) today += 3;
    }
  };
  fc.assert(fc.property(numbers, agrees), { seed: 1015, numRuns: 60 });
  expect(moves).toBeGreaterThan(30);
});
