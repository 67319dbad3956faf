import { describe, expect, it, vi } from 'vitest';
import { TODAY } from '../../testing/example';
import { GroupedMinistry } from '../../testing/groups';
import { type Rule, RULE_FIELDS } from '../contract/groups';
import { checkRules } from './check';
import { isComplete, startRule, withOp } from './draft';
import { Evaluation } from './evaluation';
import { explain } from './explain';
import { groupMembers } from './members';
import { groupsNaming, refuseIfNamed } from './references';
import { phrasesOf, sentenceOf } from './sentence';

const NINTH: Rule = { field: 'grade', op: 'eq', value: 9 };
const STRANGER = '11111111-1111-4111-8111-111111111111';
const inGroup = ({ id }: { id: string }): Rule => ({ field: 'inGroup', op: 'eq', value: id });

function chain(levels: number, width = 1) {
  const ministry = new GroupedMinistry();
  const groups = [ministry.smart('Level 0', [NINTH])];
  for (let level = 1; level <= levels; level++)
    groups.push(ministry.smart(`Level ${level}`, Array(width).fill(inGroup(groups.at(-1)!))));
  return { ministry, bottom: groups[0]!, top: groups.at(-1)!, groups };
}

describe('checking rules', () => {
  const empty = new GroupedMinistry().snapshot();

  it('refuses no rules', () => {
    expect(() => checkRules([], empty)).toThrow('Add at least one rule');
  });

  it.each<[Rule, string]>([
    [{ field: 'grade', op: 'in', value: [] }, '(Grade): choose at least one value'],
    [{ field: 'grade', op: 'in', value: 9 }, 'takes a list'],
    [{ field: 'grade', op: 'eq', value: [9] }, 'takes one value'],
    [{ field: 'grade', op: 'eq', value: '9' }, 'whole number from 6 to 12'],
    [{ field: 'age', op: 'eq', value: 9.5 }, 'whole number'],
    [{ field: 'gender', op: 'gte', value: 'male' }, 'gender takes eq, neq or in, not gte'],
    [{ field: 'gender', op: 'eq', value: 'boy' }, 'choose female, male or unspecified'],
    [{ field: 'hasConnection', op: 'eq', value: 'true' }, 'choose true or false'],
    [{ field: 'missing', op: 'eq', value: 'constructor' }, 'choose phone'],
    [{ field: 'attendanceRate', op: 'eq', value: 50 }, 'not eq'],
    [{ field: 'attendanceRate', op: 'gte', value: 101 }, 'from 0 to 100'],
    [{ field: 'attendedLastNWeeks', op: 'eq', value: 0 }, 'from 1 to 520'],
    [{ field: 'timesAttended', op: 'gte', value: 1, weeks: 0 }, 'for weeks'],
    [{ ...NINTH, weeks: 4 }, 'takes no weeks'],
    [{ ...NINTH, seriesId: STRANGER }, 'takes no series'],
    [{ field: 'weeksMissed', op: 'gte', value: 1, seriesId: STRANGER }, 'that series was not found'],
    [{ field: 'schoolId', op: 'eq', value: STRANGER }, 'that school was not found'],
    [{ field: 'attendedEvent', op: 'eq', value: STRANGER }, 'that event was not found'],
    [{ field: 'connectedTo', op: 'in', value: [STRANGER] }, 'that staff member was not found'],
    [{ field: 'inGroup', op: 'neq', value: STRANGER }, 'that group was not found'],
    [{ field: 'checklistItem', op: 'eq', value: 7 }, 'that checklist item was not found'],
  ])('refuses %j, naming the rule', (rule, problem) => {
    const check = () => checkRules([NINTH, rule], empty);
    expect(check).toThrow(problem);
    expect(check).toThrow(/^Rule 2 /);
    expect(check).toThrow(expect.objectContaining({ status: 422, field: 'rules.1' }));
  });

  it('drops repeated values and empty options', () => {
    const rule: Rule = { field: 'grade', op: 'in', value: [9, 9, 10], weeks: null, seriesId: null };
    expect(checkRules([rule], empty)).toStrictEqual([{ field: 'grade', op: 'in', value: [9, 10] }]);
  });
});

describe('nesting', () => {
  it('refuses a group that uses itself, or a cycle at any depth', () => {
    const { ministry, bottom, top } = chain(4);
    const snapshot = ministry.snapshot();
    expect(() => checkRules([inGroup(bottom)], snapshot, bottom.id)).toThrow('cannot use itself');
    expect(() => checkRules([{ field: 'inGroup', op: 'in', value: [top.id] }], snapshot, bottom.id)).toThrow(
      '“Level 4” already uses this group',
    );
  });

  it('allows two groups that both use a third', () => {
    const { ministry, bottom, top } = chain(1);
    const rules = [inGroup(top), inGroup(ministry.smart('Sibling', [inGroup(bottom)]))];
    expect(checkRules(rules, ministry.snapshot())).toEqual(rules);
  });

  it('allows ten levels and no more, whichever end grows', () => {
    const { ministry, bottom, top, groups } = chain(10);
    const other = ministry.managed('Other', []);
    const snapshot = ministry.snapshot();
    expect(checkRules([inGroup(groups[9]!)], snapshot)).toHaveLength(1);
    expect(() => checkRules([inGroup(top)], snapshot)).toThrow('at most 10 deep');
    expect(() => checkRules([inGroup(other)], snapshot, bottom.id)).toThrow('at most 10 deep');
  });

  it('judges and explains each shared group once', () => {
    const { ministry, top } = chain(10, 50);
    const ava = ministry.student({ grade: 9 });
    const snapshot = ministry.snapshot();
    const matching = vi.spyOn(Evaluation.prototype, 'matching');
    expect(groupMembers(snapshot, top.id, TODAY)).toEqual([ava]);
    const { nested } = explain(snapshot, top.id, ava.id, TODAY);
    expect(matching).toHaveBeenCalledTimes(11);
    matching.mockRestore();
    expect(nested).toHaveLength(10);
    expect(nested.at(-1)).toMatchObject({
      name: 'Level 0',
      rules: [{ passed: true, actual: 9, sentence: 'Grade is 9', detail: 'Grade 9' }],
    });
  });
});

it('finds the groups that name a record, as a value, in a list or as a series', () => {
  const ministry = new GroupedMinistry();
  const [school, series] = [ministry.school('East').id, ministry.series('Sunday').id];
  ministry.smart('One', [{ field: 'schoolId', op: 'eq', value: school }]);
  ministry.smart('Two', [
    { field: 'schoolId', op: 'in', value: [school] },
    { field: 'weeksMissed', op: 'gte', value: 1, seriesId: series },
  ]);
  const { groups } = ministry.snapshot();
  expect(groupsNaming(groups, series).map(({ name }) => name)).toEqual(['Two']);
  expect(() => refuseIfNamed(groups, [school, series], 'school')).toThrow('“One” and “Two” use this school');
  expect(() => refuseIfNamed(groups, [STRANGER], 'school')).not.toThrow();
});

describe('drafts', () => {
  it('reads a rule as a sentence whose parts can be changed', () => {
    const ministry = new GroupedMinistry();
    const rule = { ...startRule('timesAttended'), seriesId: ministry.series('Wednesday {value}').id };
    const catalog = ministry.snapshot();
    expect(sentenceOf(rule, catalog)).toBe('Came at least 3 times to Wednesday {value} in the last 8 weeks');
    expect(phrasesOf(rule, catalog).flatMap(({ part }) => part ?? [])).toEqual([
      'op',
      'value',
      'series',
      'weeks',
    ]);
  });

  it('starts each field as a valid rule, unless a record must be chosen', () => {
    const rules = RULE_FIELDS.map(startRule);
    expect(checkRules(rules.filter(isComplete), new GroupedMinistry().snapshot())).toHaveLength(14);
    expect(rules.filter((rule) => !isComplete(rule))).toHaveLength(5);
  });

  it('keeps the value when the operator changes', () => {
    expect(withOp(NINTH, 'in').value).toEqual([9]);
    expect(withOp({ ...NINTH, op: 'in', value: [10, 11] }, 'gte').value).toBe(10);
  });
});
