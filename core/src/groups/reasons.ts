import type { SeatedStudent, Snapshot } from '../attendance/snapshot';
import type { Day } from '../calendar/days';
import type { Member, Rule, StudentGroup } from '../contract/groups';
import { notFound } from '../contract/refusal';
import { byId, memo, memoById } from '../memo';
import { type Evaluation, evaluationOf, judge } from './evaluation';
import { FIELDS } from './fields/table';

/** Adds to each student the values that passed these rules, and the same in words. */
export function withReasons(
  evaluation: Evaluation,
  rules: readonly Rule[],
  students: readonly SeatedStudent[],
): Member[] {
  const checks = rules.map((rule) => ({
    field: rule.field,
    actualAt: evaluation.actuals(rule),
    passes: judge(rule),
    tell: FIELDS[rule.field].tell(evaluation, rule),
  }));
  return students.map((student) => {
    const matched: Member['matched'] = [];
    const words: string[] = [];
    for (const { field, actualAt, passes, tell } of checks) {
      const actual = actualAt(student.seat);
      if (!passes(actual)) continue;
      matched.push({ field, actual });
      const told = tell(student);
      if (!words.includes(told)) words.push(told);
    }
    const { id, firstName, lastName, preferredName } = student;
    return { id, firstName, lastName, preferredName, reason: words.join(' · ') || null, matched };
  });
}

const memberLists = memo((evaluation: Evaluation) =>
  memoById((groupId: string) => {
    const members = evaluation.studentsAt(evaluation.seatsIn(groupId));
    return withReasons(evaluation, evaluation.group(groupId).rules, members);
  }),
);

/** The same list is given until something changes, so the server encodes it once for all the phones that ask. */
export function membersWithReasons(snapshot: Snapshot, groupId: string, today: Day): Member[] {
  return memberLists(evaluationOf(snapshot, today))(groupId);
}

export function groupsOfStudent(snapshot: Snapshot, studentId: string, today: Day): StudentGroup[] {
  const student = byId(snapshot.students).get(studentId);
  if (!student) throw notFound('student');
  const evaluation = evaluationOf(snapshot, today);
  return snapshot.groups
    .filter(({ id }) => evaluation.seatsIn(id)[student.seat] === 1)
    .map(({ id, name, type, rules }) => ({
      id,
      name,
      type,
      reason: withReasons(evaluation, rules, [student])[0]?.reason ?? null,
    }));
}
