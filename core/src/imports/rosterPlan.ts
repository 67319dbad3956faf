import type { SeatedStudent } from '../attendance/snapshot';
import { ageOn } from '../calendar/birthdays';
import { parseDay } from '../calendar/days';
import { instantAt } from '../calendar/zones';
import { STUDENT_DEFAULTS } from '../contract/roster';
import { ERA } from '../contract/values';
import { notAParent } from './households';
import { matchStudents, mergeRepeats } from './namesakes';
import { append } from './pairing';
import type { ParentRow } from './parentRows';
import { fullName, nameKey } from './personNames';
import {
  blanksFilled,
  emptyPlan,
  type ImportPlan,
  namedRecords,
  type NewParent,
  type NewStudent,
  type PlanContext,
} from './plan';
import { AGES, type RosterFile, type StudentRow } from './rosterRows';

interface RosterChoices {
  /** Rows that are someone new, although their name matches. */
  split?: readonly number[];
  leaveOutByAge?: boolean;
}

/** Points out the children whom no grade vouches for and whose age does not fit, and drops them if asked. */
function checkAges(
  { students, findings }: RosterFile,
  plan: ImportPlan,
  { today }: PlanContext,
  leaveOut?: boolean,
): StudentRow[] {
  return students.filter((student) => {
    if (student.birthDate === null || student.grade !== null || !student.active) return true;
    const age = ageOn(student.birthDate, today);
    if (age >= AGES.youngest && age <= AGES.oldest) return true;
    plan.outOfAge.push({ row: student.row, name: fullName(student), age });
    if (leaveOut)
      findings.passedOver.push({
        row: student.row,
        message: `${fullName(student)} is aged ${age}`,
        leftOut: true,
      });
    return !leaveOut;
  });
}

function detailsOf(row: StudentRow): Partial<NewStudent> {
  const { preferredName, birthDate, grade, phone, email, notes, doNotText } = row;
  return {
    preferredName,
    gender: row.gender ?? 'unspecified',
    birthDate,
    grade,
    phone,
    email,
    notes,
    doNotText,
  };
}

/** One record for each parent: the same name with the same phone, email, household or child is the same person. */
async function planParents(
  children: Map<ParentRow, string[]>,
  plan: ImportPlan,
  context: PlanContext,
): Promise<void> {
  const keysOf = (parent: Omit<ParentRow, 'row' | 'household'>, others: (string | null)[]): string[] =>
    [parent.phone, parent.email, ...others].filter(Boolean).map((detail) => `${nameKey(parent)}\n${detail}`);
  const known = new Map<string, NewParent>();
  const linked = new Set<string>();
  for (const parent of context.snapshot.parents) {
    for (const key of keysOf(parent, parent.studentIds)) known.set(key, parent);
    for (const studentId of parent.studentIds) linked.add(parent.id + studentId);
  }
  const added = new Set<NewParent>();
  for (const [{ row, household, ...details }, studentIds] of children) {
    await context.pause();
    const keys = keysOf(details, [...studentIds, household && `household ${household}`]);
    let parent = keys.map((key) => known.get(key)).find(Boolean);
    if (!parent) added.add((parent = { id: context.newId(), ...details }));
    const earlier = plan.fills.parents.get(parent.id);
    const fill = blanksFilled({ ...parent, ...earlier }, details);
    if (added.has(parent)) Object.assign(parent, fill);
    else if (Object.keys(fill).length > 0) plan.fills.parents.set(parent.id, { ...earlier, ...fill });
    for (const key of keys) if (!known.has(key)) known.set(key, parent);
    for (const studentId of studentIds) {
      if (!linked.has(parent.id + studentId)) plan.links.push({ parentId: parent.id, studentId });
      linked.add(parent.id + studentId);
    }
  }
  plan.parents = [...added];
}

export async function planRoster(
  file: RosterFile,
  context: PlanContext,
  choices: RosterChoices = {},
): Promise<ImportPlan> {
  const { findings } = file;
  const { snapshot, newId } = context;
  const plan = emptyPlan();
  const split = new Set(choices.split);
  const rows = mergeRepeats(checkAges(file, plan, context, choices.leaveOutByAge), split, plan, findings);
  const matches = await matchStudents(
    rows.filter(({ row }) => !split.has(row)),
    context,
  );
  const schoolNamed = namedRecords(snapshot.schools, plan.schools, newId);

  const add = (row: StudentRow): string => {
    const { firstName, lastName, active, alreadyAttending, addedOn } = row;
    const schoolId = row.school === null ? null : schoolNamed(row.school);
    const student: NewStudent = {
      ...STUDENT_DEFAULTS,
      ...detailsOf(row),
      id: newId(),
      firstName,
      lastName,
      schoolId,
      active,
      alreadyAttending,
    };
    if (addedOn && parseDay(addedOn) < context.today)
      student.createdAt = new Date(
        Math.max(ERA.from, instantAt(parseDay(addedOn), '12:00', snapshot.ministry.timeZone)),
      ).toISOString();
    plan.students.push(student);
    plan.added.push({ row: row.row, name: fullName(row) });
    return student.id;
  };
  const fillIn = (row: StudentRow, student: SeatedStudent): string => {
    const schoolId = row.school === null || student.schoolId !== null ? null : schoolNamed(row.school);
    const fill = blanksFilled(student, { ...detailsOf(row), schoolId });
    if (Object.keys(fill).length > 0) plan.fills.students.set(student.id, fill);
    if (row.active && !student.active)
      findings.problems.push({
        row: row.row,
        message: `${fullName(row)} is archived here, and stays archived`,
        leftOut: false,
      });
    plan.matchedStudents++;
    return student.id;
  };

  const children = new Map<ParentRow, string[]>();
  for (const row of rows) {
    await context.pause();
    const match = matches.get(row);
    if (match === null) {
      findings.leaveOut(
        row.row,
        `more than one student is called ${fullName(row)}. Add a birth date or a phone to say which`,
      );
      continue;
    }
    if (match && !match.proven) plan.nameMatches.push({ row: row.row, name: fullName(row), sameAsRow: null });
    const studentId = match ? fillIn(row, match.known) : add(row);
    if (row.sourceId && row.sourceId !== studentId && !context.sourceIds.has(studentId))
      plan.sourceIds.set(studentId, row.sourceId);
    for (const parent of row.parents) append(children, parent, studentId);
  }
  for (const adult of file.adults)
    if (!children.has(adult))
      findings.passedOver.push({ row: adult.row, message: notAParent(adult), leftOut: true });
  await planParents(children, plan, context);
  return plan;
}
