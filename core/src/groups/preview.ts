import type { Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Preview, RuleSet } from '../contract/groups';
import { checkRules } from './check';
import { countSeats, Evaluation, judge } from './evaluation';
import { FIELDS } from './fields/table';
import { withReasons } from './reasons';

/** What rules would give if they were saved now, as a new group or in place of `groupId`'s. */
export function previewRules(snapshot: Snapshot, draft: RuleSet, today: Day, groupId?: string): Preview {
  // Not the shared evaluation, which would keep a column for every draft until the next write.
  const evaluation = new Evaluation(snapshot, today);
  const before = groupId === undefined ? null : evaluation.seatsIn(groupId);
  const ruleSet = { match: draft.match, rules: checkRules(draft.rules, snapshot, groupId) };
  const after = evaluation.matching(ruleSet);
  const members = evaluation.studentsAt(after);
  const onlyIn = (seats: Uint8Array, others: Uint8Array): string[] =>
    evaluation.students.filter(({ seat }) => seats[seat] && !others[seat]).map(({ id }) => id);

  return {
    count: members.length,
    total: evaluation.students.length,
    items: withReasons(evaluation, ruleSet.rules, members),
    rules: ruleSet.rules.map((rule) => ({ count: countSeats(evaluation.passing(rule)) })),
    leftOut: leftOut(evaluation, ruleSet, after),
    joining: before ? onlyIn(after, before) : [],
    leaving: before ? onlyIn(before, after) : [],
  };
}

/** Those who are out, but could be in if their unknown values were known. */
function leftOut(evaluation: Evaluation, { match, rules }: RuleSet, members: Uint8Array): Preview['leftOut'] {
  const checks = rules.map((rule) => ({
    reason: FIELDS[rule.field].unknown as string,
    actualAt: evaluation.actuals(rule),
    passes: judge(rule),
  }));
  const byReason = new Map<string, Set<string>>();
  for (const { id, seat } of evaluation.students) {
    if (members[seat]) continue;
    const failed = checks.filter(({ actualAt, passes }) => !passes(actualAt(seat)));
    const unknown = failed.filter(({ actualAt }) => actualAt(seat) === null);
    if (match === 'all' && unknown.length < failed.length) continue;
    for (const { reason } of unknown)
      byReason.set(reason, (byReason.get(reason) ?? new Set<string>()).add(id));
  }
  return [...byReason].map(([reason, ids]) => ({ reason, studentIds: [...ids] }));
}
