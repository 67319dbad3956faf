import type { Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Member, ReadyMadeCount, Rule, RuleSet } from '../contract/groups';
import { notFound } from '../contract/refusal';
import { countSeats, evaluationOf } from './evaluation';
import { withReasons } from './reasons';

export interface ReadyMadeGroup extends RuleSet {
  key: string;
  name: string;
  description: string;
}

const DRIFTING: Rule[] = [
  { field: 'weeksMissed', op: 'gte', value: 3 },
  { field: 'weeksMissed', op: 'lte', value: 12 },
  { field: 'regularWeeks', op: 'gte', value: 4 },
];

/** Offered when a group is made, and never created unasked. */
export const READY_MADE: readonly ReadyMadeGroup[] = [
  {
    key: 'drifting',
    name: 'Drifting',
    description: 'Used to come most weeks, and has now missed 3 or more',
    match: 'all',
    rules: DRIFTING,
  },
  {
    key: 'followUp',
    name: 'Needs a follow-up',
    description: 'Drifting, and nobody has texted or called in 14 days',
    match: 'all',
    rules: [...DRIFTING, { field: 'contactedLastNDays', op: 'neq', value: 14 }],
  },
  {
    key: 'newThisMonth',
    name: 'New this month',
    description: 'First seen in the last 30 days',
    match: 'all',
    rules: [{ field: 'firstSeenDaysAgo', op: 'lte', value: 30 }],
  },
  {
    key: 'cameOnce',
    name: 'Came once',
    description: 'One visit, 14 to 90 days ago, and not back since',
    match: 'all',
    rules: [
      { field: 'timesAttended', op: 'eq', value: 1 },
      { field: 'lastAttendedDaysAgo', op: 'gte', value: 14 },
      { field: 'lastAttendedDaysAgo', op: 'lte', value: 90 },
    ],
  },
  {
    key: 'regulars',
    name: 'Regulars',
    description: 'Comes most weeks, and has been here lately',
    match: 'all',
    rules: [
      { field: 'regularWeeks', op: 'gte', value: 4 },
      { field: 'weeksMissed', op: 'lte', value: 2 },
    ],
  },
  {
    key: 'nobodyKnowsThem',
    name: 'Nobody knows them',
    description: 'Came in the last 4 weeks, and has no leader',
    match: 'all',
    rules: [
      { field: 'attendedLastNWeeks', op: 'eq', value: 4 },
      { field: 'hasConnection', op: 'eq', value: false },
    ],
  },
  {
    key: 'birthdaysThisWeek',
    name: 'Birthdays this week',
    description: 'Today or in the next 6 days',
    match: 'all',
    rules: [{ field: 'birthdayInDays', op: 'lte', value: 6 }],
  },
  {
    key: 'missingDetails',
    name: 'Missing details',
    description: 'No grade, no birth date or no parent phone',
    match: 'any',
    rules: [
      { field: 'missing', op: 'eq', value: 'grade' },
      { field: 'missing', op: 'eq', value: 'birthDate' },
      { field: 'missing', op: 'eq', value: 'parentPhone' },
    ],
  },
];

const signature = ({ match, rules }: RuleSet): string =>
  JSON.stringify([
    match,
    rules.map(({ field, op, value, weeks, seriesId }) => [field, op, value, weeks, seriesId]),
  ]);

const BY_SIGNATURE = new Map(READY_MADE.map((group) => [signature(group), group]));

/** The ready-made group that has exactly these rules. Its description says them better than a list does. */
export function readyMadeLike(ruleSet: RuleSet): ReadyMadeGroup | undefined {
  return BY_SIGNATURE.get(signature(ruleSet));
}

export function readyMadeCounts(snapshot: Snapshot, today: Day): ReadyMadeCount[] {
  const evaluation = evaluationOf(snapshot, today);
  return READY_MADE.map((group) => ({ ...group, memberCount: countSeats(evaluation.matching(group)) }));
}

export function readyMadeMembers(snapshot: Snapshot, key: string, today: Day): Member[] {
  const group = READY_MADE.find((candidate) => candidate.key === key);
  if (!group) throw notFound('ready-made group');
  const evaluation = evaluationOf(snapshot, today);
  return withReasons(evaluation, group.rules, evaluation.studentsAt(evaluation.matching(group)));
}
