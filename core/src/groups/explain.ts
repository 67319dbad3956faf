import type { Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Explanation, Verdict } from '../contract/groups';
import { notFound } from '../contract/refusal';
import { byId } from '../memo';
import { evaluationOf, judge } from './evaluation';
import { FIELDS } from './fields/table';
import { groupsUsedBy } from './nesting';
import { sentenceOf } from './sentence';

/** Why a student is or is not in a group. Nested groups come as a flat list, so a shared one is told once. */
export function explain(snapshot: Snapshot, groupId: string, studentId: string, today: Day): Explanation {
  const evaluation = evaluationOf(snapshot, today);
  const student = byId(snapshot.students).get(studentId);
  if (!student) throw notFound('student');

  const verdictOn = (id: string): Verdict => {
    const { name, type, match, rules } = evaluation.group(id);
    return {
      groupId: id,
      name,
      type,
      match,
      member: evaluation.seatsIn(id)[student.seat] === 1,
      rules: rules.map((rule) => {
        const { read, tell } = FIELDS[rule.field];
        const actual = read(evaluation, rule)(student);
        return {
          passed: judge(rule)(actual),
          actual,
          sentence: sentenceOf(rule, snapshot),
          detail: tell(evaluation, rule)(student),
          groupIds: groupsUsedBy([rule]),
        };
      }),
    };
  };

  // Iterating a Set also visits what is added on the way.
  const nestedIds = new Set(groupsUsedBy(evaluation.group(groupId).rules));
  for (const id of nestedIds)
    for (const used of groupsUsedBy(evaluation.group(id).rules)) nestedIds.add(used);
  return { ...verdictOn(groupId), archived: !student.active, nested: [...nestedIds].map(verdictOn) };
}
