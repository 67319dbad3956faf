import { describe, expect, it } from 'vitest';
import { TODAY } from '../../testing/example';
import { GroupedMinistry } from '../../testing/groups';
import { checkRules } from './check';
import { READY_MADE, readyMadeCounts, readyMadeLike, readyMadeMembers } from './readyMade';

const names = (ministry: GroupedMinistry, key: string) =>
  readyMadeMembers(ministry.snapshot(), key, TODAY).map(({ firstName }) => firstName);
const weeks = (from: number, to: number) => Array.from({ length: to - from + 1 }, (_, i) => from + i);

/** Weekly rolls. Each student came the given numbers of weeks ago, and someone archived came to all. */
function weekly(visits: Record<string, number[]>, met = weeks(0, 24)) {
  const ministry = new GroupedMinistry();
  const seriesId = ministry.series('Wednesday').id;
  const anchor = ministry.student({ active: false });
  const students = Object.keys(visits).map((firstName) => ministry.student({ firstName }));
  for (const week of met) {
    const present = students.filter(({ firstName }) => visits[firstName]!.includes(week));
    ministry.event(TODAY - 7 * week, { seriesId, present: [anchor, ...present] });
  }
  return { ministry, students };
}

describe('Drifting', () => {
  it('holds former regulars who have missed 3 to 12 weeks', () => {
    const { ministry } = weekly({
      'Missed 2': weeks(3, 12),
      'Missed 3': weeks(4, 7),
      'Missed 12': weeks(13, 20),
      'Missed 13': weeks(14, 20),
      'Never regular': weeks(4, 6),
    });
    expect(names(ministry, 'drifting')).toEqual(['Missed 12', 'Missed 3']);
    expect(names(ministry, 'regulars')).toEqual(['Missed 2']);
  });

  it('says why, once', () => {
    const { ministry } = weekly({ Ava: [4, 5, 7, 8, 10, 11] });
    expect(readyMadeMembers(ministry.snapshot(), 'drifting', TODAY)).toMatchObject([
      { reason: 'Came 6 of 8 weeks, then missed 3' },
    ]);
  });

  it('flags nobody over a break', () => {
    const { ministry } = weekly({ Ava: weeks(5, 14) }, weeks(5, 14));
    expect(names(ministry, 'drifting')).toEqual([]);
  });

  it('flags nobody after three weeks of bare headcounts', () => {
    const { ministry } = weekly({ Ava: weeks(4, 14) }, weeks(4, 14));
    const seriesId = ministry.snapshot().series[0]!.id;
    for (const week of weeks(1, 3)) ministry.event(TODAY - 7 * week, { seriesId, guests: 80 });
    expect(names(ministry, 'drifting')).toEqual([]);
  });

  it('flags no Wednesday student in a summer when only Sundays go on', () => {
    const { ministry } = weekly({ Wednesdays: weeks(7, 16) }, weeks(7, 16));
    const seriesId = ministry.series('Sunday').id;
    const [stays, stops] = [ministry.student(), ministry.student({ firstName: 'Stopped Sundays' })];
    for (const week of weeks(1, 16))
      ministry.event(TODAY - 7 * week + 4, { seriesId, present: week >= 7 ? [stays, stops] : [stays] });
    expect(names(ministry, 'drifting')).toEqual(['Stopped Sundays']);
  });

  it('needs a follow-up until someone makes contact', () => {
    const { ministry, students } = weekly({ Ava: weeks(4, 12), Ben: weeks(4, 12) });
    ministry.contact(students[0]!, TODAY - 15);
    ministry.contact(students[1]!, TODAY - 14);
    expect(readyMadeMembers(ministry.snapshot(), 'followUp', TODAY)).toMatchObject([
      { firstName: 'Ava', reason: 'Came 8 of 8 weeks, then missed 3 · Contacted 15 days ago' },
    ]);
  });
});

it('Came once and Nobody knows them', () => {
  const { ministry, students } = weekly({ Recent: [1], Once: [2], Twice: [2, 3], 'Long ago': [13] });
  ministry.leader('Sam', [students[2]!]);
  expect(names(ministry, 'cameOnce')).toEqual(['Once']);
  expect(names(ministry, 'nobodyKnowsThem')).toEqual(['Once', 'Recent']);
});

it('New this month, Birthdays this week and Missing details', () => {
  const ministry = new GroupedMinistry();
  const ava = ministry.student({ firstName: 'Ava', addedOn: TODAY - 30, grade: 9, birthDate: '2011-10-20' });
  ministry.parent(ava, '+12025550123');
  ministry.student({ firstName: 'Ben', addedOn: TODAY - 31, grade: 9, birthDate: '2011-10-21' });
  expect(names(ministry, 'newThisMonth')).toEqual(['Ava']);
  expect(names(ministry, 'birthdaysThisWeek')).toEqual(['Ava']);
  expect(names(ministry, 'missingDetails')).toEqual(['Ben']);
});

it('knows a ready-made group by its rules, until one is changed', () => {
  const { match, rules } = READY_MADE[0]!;
  expect(readyMadeLike({ match, rules: rules.map((rule) => ({ weeks: null, ...rule })) })?.key).toBe(
    'drifting',
  );
  expect(readyMadeLike({ match: 'any', rules })).toBeUndefined();
  expect(
    readyMadeLike({ match, rules: rules.map((rule) => ({ ...rule, seriesId: 'sunday' })) }),
  ).toBeUndefined();
});

it('offers eight groups that any ministry can save, even an empty one', () => {
  const empty = new GroupedMinistry().snapshot();
  expect(readyMadeCounts(empty, TODAY).map(({ memberCount }) => memberCount)).toEqual(Array(8).fill(0));
  for (const { rules } of READY_MADE) expect(checkRules(rules, empty)).toEqual(rules);
});
