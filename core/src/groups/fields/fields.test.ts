import { beforeEach, describe, expect, it } from 'vitest';
import { TODAY } from '../../../testing/example';
import { GroupedMinistry } from '../../../testing/groups';
import type { SeatedStudent } from '../../attendance/snapshot';
import { parseDay } from '../../calendar/days';
import type { Rule } from '../../contract/groups';
import { previewRules } from '../preview';

let ministry: GroupedMinistry;
beforeEach(() => {
  ministry = new GroupedMinistry();
});

const student = (firstName: string, fields: Partial<SeatedStudent> = {}) =>
  ministry.student({ firstName, ...fields });
const preview = (rule: Rule, today = TODAY) =>
  previewRules(ministry.snapshot(), { match: 'all', rules: [rule] }, today);
const who = (field: Rule['field'], op: Rule['op'], value: Rule['value'], options: Partial<Rule> = {}) =>
  preview({ field, op, value, ...options }).items.map(({ firstName }) => firstName);
const came = (daysAgo: number, present: SeatedStudent[], seriesId: string | null = null) =>
  ministry.event(TODAY - daysAgo, { present, seriesId });

describe('facts about the student', () => {
  it('grade: every operator, and a blank fails even neq', () => {
    student('Nine', { grade: 9 });
    student('Ten', { grade: 10 });
    const blank = student('Blank');
    expect(who('grade', 'eq', 9)).toEqual(['Nine']);
    expect(who('grade', 'neq', 9)).toEqual(['Ten']);
    expect(who('grade', 'gte', 10)).toEqual(['Ten']);
    expect(who('grade', 'lte', 9)).toEqual(['Nine']);
    expect(who('grade', 'in', [6, 10])).toEqual(['Ten']);
    expect(preview({ field: 'grade', op: 'neq', value: 9 }).leftOut).toEqual([
      { reason: 'no grade', studentIds: [blank.id] },
    ]);
  });

  it('age: whole years, turning on the birthday', () => {
    student('Today', { birthDate: '2012-10-14' });
    student('Tomorrow', { birthDate: '2012-10-15' });
    student('Blank');
    expect(who('age', 'gte', 14)).toEqual(['Today']);
    expect(who('age', 'lte', 13)).toEqual(['Tomorrow']);
  });

  it('age and birthday: 29 February is kept on the 28th in other years', () => {
    student('Leap', { birthDate: '2012-02-29' });
    const day = parseDay('2027-02-28');
    expect(preview({ field: 'age', op: 'eq', value: 15 }, day).count).toBe(1);
    expect(preview({ field: 'age', op: 'eq', value: 15 }, day - 1).count).toBe(0);
    expect(preview({ field: 'birthdayInDays', op: 'eq', value: 0 }, day).count).toBe(1);
  });

  it('birthdayInDays: 0 is today, and yesterday is a year away', () => {
    for (const date of ['13', '14', '20', '21']) student(date, { birthDate: `2011-10-${date}` });
    student('Blank');
    expect(who('birthdayInDays', 'lte', 6)).toEqual(['14', '20']);
    expect(who('birthdayInDays', 'eq', 364)).toEqual(['13']);
  });

  it('gender: unspecified is a real value', () => {
    student('F', { gender: 'female' });
    student('M', { gender: 'male' });
    student('U');
    expect(who('gender', 'neq', 'female')).toEqual(['M', 'U']);
    expect(who('gender', 'eq', 'unspecified')).toEqual(['U']);
    expect(who('gender', 'in', ['female', 'male'])).toEqual(['F', 'M']);
  });

  it('schoolId: no school is unknown', () => {
    const [east, west] = [ministry.school('East').id, ministry.school('West').id];
    student('E', { schoolId: east });
    student('W', { schoolId: west });
    student('Blank');
    expect(who('schoolId', 'neq', east)).toEqual(['W']);
    expect(who('schoolId', 'in', [east, west])).toEqual(['E', 'W']);
  });

  it.each([
    ['phone', { phone: '+12025550123' }],
    ['email', { email: 'ava@example.org' }],
    ['birthDate', { birthDate: '2011-01-01' }],
    ['grade', { grade: 7 }],
    ['school', { schoolId: 'east' }],
    ['photo', { photoKey: 'key' }],
  ])('missing %s', (detail, fields) => {
    student('Has', fields);
    student('Lacks');
    expect(who('missing', 'eq', detail)).toEqual(['Lacks']);
    expect(who('missing', 'neq', detail)).toEqual(['Has']);
  });

  it('missing parentPhone: one parent with a number is enough', () => {
    const reachable = student('Reachable');
    ministry.parent(reachable, null);
    ministry.parent(reachable, '+12025550123');
    ministry.parent(student('No number'), null);
    student('No parent', { phone: '+12025550124' });
    expect(who('missing', 'eq', 'parentPhone')).toEqual(['No number', 'No parent']);
  });
});

describe('attendance', () => {
  it('attendedLastNWeeks: four weeks reach 16 September, and neq includes those who never came', () => {
    ministry.event('2026-09-16', { present: [student('In')] });
    ministry.event('2026-09-15', { present: [student('Out')], time: '23:30' });
    ministry.event(TODAY, { present: [student('Tonight')], time: '23:00' });
    ministry.event(TODAY + 1, { present: [student('Marked ahead')] });
    student('Never');
    expect(who('attendedLastNWeeks', 'eq', 4)).toEqual(['In', 'Tonight']);
    expect(who('attendedLastNWeeks', 'neq', 4)).toEqual(['Marked ahead', 'Never', 'Out']);
  });

  it('lastAttendedDaysAgo: 42 days is in, and never is out', () => {
    for (const days of [29, 30, 42]) came(days, [student(String(days))]);
    student('Never');
    expect(who('lastAttendedDaysAgo', 'gte', 30)).toEqual(['30', '42']);
    expect(who('lastAttendedDaysAgo', 'neq', 30)).toEqual(['29', '42']);
  });

  it('timesAttended: none counts as 0, and five Wednesdays fit in four weeks', () => {
    const always = student('Always');
    for (const days of [0, 7, 14, 21, 28, 35]) came(days, [always]);
    came(400, [student('Once')]);
    student('None');
    expect(who('timesAttended', 'lte', 1)).toEqual(['None', 'Once']);
    expect(who('timesAttended', 'eq', 6)).toEqual(['Always']);
    expect(who('timesAttended', 'eq', 5, { weeks: 4 })).toEqual(['Always']);
    expect(who('timesAttended', 'eq', 0, { weeks: 4 })).toEqual(['None', 'Once']);
  });

  it('attendanceRate: counts from first seen, and is unknown without events', () => {
    const old = student('Old');
    const joined = student('Joined', { addedOn: TODAY - 22 });
    student('Added today', { addedOn: TODAY });
    for (const days of [50, 43, 36, 29, 8]) came(days, [old]);
    for (const days of [22, 15, 1]) came(days, [joined]);
    ministry.event(TODAY - 2, { guests: 40 });
    expect(who('attendanceRate', 'gte', 75)).toEqual(['Joined']);
    expect(who('attendanceRate', 'gte', 75.1)).toEqual([]);
    expect(who('attendanceRate', 'lte', 100)).toEqual(['Joined', 'Old']);
    expect(who('attendanceRate', 'lte', 25, { weeks: 4 })).toEqual(['Old']);
  });

  it('weeksMissed and regularWeeks: the week in progress is not missed yet', () => {
    const [steady, faded] = [student('Steady'), student('Faded')];
    student('Never');
    for (let week = 0; week < 14; week++)
      came(7 * week, week >= 4 && week !== 6 && week !== 9 ? [steady, faded] : [steady]);
    expect(who('weeksMissed', 'eq', 3)).toEqual(['Faded']);
    expect(who('weeksMissed', 'lte', 0)).toEqual(['Steady']);
    expect(who('regularWeeks', 'eq', 6)).toEqual(['Faded']);
    expect(who('regularWeeks', 'neq', 6)).toEqual(['Steady']);
  });

  it('a series makes every other event count for nothing', () => {
    const [seriesId, sunday] = [ministry.series('Wednesday').id, ministry.series('Sunday').id];
    const [both, sundays] = [student('Both'), student('Sundays')];
    const anchor = student('Anchor', { active: false });
    for (let week = 1; week <= 8; week++) {
      came(7 * week, week > 4 ? [anchor, both] : [anchor], seriesId);
      came(7 * week - 4, [both, sundays], sunday);
    }
    expect(who('attendedLastNWeeks', 'eq', 5, { seriesId })).toEqual(['Both']);
    expect(who('attendedLastNWeeks', 'eq', 4, { seriesId })).toEqual([]);
    expect(who('lastAttendedDaysAgo', 'gte', 0, { seriesId })).toEqual(['Both']);
    expect(who('timesAttended', 'eq', 4, { seriesId })).toEqual(['Both']);
    expect(who('attendanceRate', 'lte', 0, { seriesId })).toEqual(['Sundays']);
    expect(who('weeksMissed', 'eq', 4, { seriesId })).toEqual(['Both']);
    expect(who('regularWeeks', 'eq', 4, { seriesId })).toEqual(['Both']);
    expect(who('weeksMissed', 'gte', 1)).toEqual([]);
  });

  it('firstSeenDaysAgo: the earlier of added and first visit, and unknown if already attending', () => {
    student('Added 30', { addedOn: TODAY - 30 });
    came(31, [student('Came 31', { addedOn: TODAY })]);
    student('Imported', { addedOn: TODAY, alreadyAttending: true });
    expect(who('firstSeenDaysAgo', 'lte', 30)).toEqual(['Added 30']);
    expect(who('firstSeenDaysAgo', 'gte', 31)).toEqual(['Came 31']);
  });

  it('attendedEvent: only once the event’s day has come', () => {
    const went = student('Went');
    student('Stayed');
    const [past, future] = [came(3, [went]).id, came(-1, [went]).id];
    expect(who('attendedEvent', 'eq', past)).toEqual(['Went']);
    expect(who('attendedEvent', 'neq', past)).toEqual(['Stayed']);
    expect(who('attendedEvent', 'eq', future)).toEqual([]);
  });
});

describe('care', () => {
  it('contactedLastNDays: day N counts from the ministry’s midnight, and neq includes never', () => {
    ministry.contact(student('Day 15'), TODAY - 15, '23:59');
    ministry.contact(student('Day 14'), TODAY - 14, '00:00');
    student('Never');
    expect(who('contactedLastNDays', 'eq', 14)).toEqual(['Day 14']);
    expect(who('contactedLastNDays', 'neq', 14)).toEqual(['Day 15', 'Never']);
  });

  it('hasConnection counts active staff only; connectedTo also finds a former leader’s students', () => {
    const sam = ministry.leader('Sam', [student('Known')]).id;
    const former = ministry.leader('Former', [student('Left behind')], false).id;
    student('Alone');
    expect(who('hasConnection', 'eq', true)).toEqual(['Known']);
    expect(who('hasConnection', 'eq', false)).toEqual(['Alone', 'Left behind']);
    expect(who('hasConnection', 'neq', false)).toEqual(['Known']);
    expect(who('connectedTo', 'eq', former)).toEqual(['Left behind']);
    expect(who('connectedTo', 'neq', sam)).toEqual(['Alone', 'Left behind']);
    expect(who('connectedTo', 'in', [sam, former])).toEqual(['Known', 'Left behind']);
  });

  it('inGroup: neq is every other active student', () => {
    const band = ministry.managed('Band', [student('Drums'), student('Gone', { active: false })]).id;
    const seniors = ministry.smart('Seniors', [{ field: 'grade', op: 'eq', value: 12 }]).id;
    student('Senior', { grade: 12 });
    student('Other');
    expect(who('inGroup', 'eq', band)).toEqual(['Drums']);
    expect(who('inGroup', 'neq', seniors)).toEqual(['Drums', 'Other']);
    expect(who('inGroup', 'in', [band, seniors])).toEqual(['Drums', 'Senior']);
  });

  it('checklistItem: unticked again is the same as never ticked', () => {
    const slip = ministry.checklistItem('Slip', [
      [student('Ticked'), true],
      [student('Unticked'), false],
    ]);
    student('Untouched');
    expect(who('checklistItem', 'eq', slip)).toEqual(['Ticked']);
    expect(who('checklistItem', 'neq', slip)).toEqual(['Unticked', 'Untouched']);
  });
});
