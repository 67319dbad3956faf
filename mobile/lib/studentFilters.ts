import type { Rule } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import type { Gender } from '@ymd/core/contract/values';

/** An empty list lets everyone through. Null in a list stands for a blank grade or school. */
export interface StudentFilters {
  archived: boolean;
  grades: (number | null)[];
  schoolIds: (string | null)[];
  genders: Gender[];
  groupId: string | null;
  /** Only the students connected to the person who is signed in. */
  mine: boolean;
}

export const NO_FILTERS: StudentFilters = {
  archived: false,
  grades: [],
  schoolIds: [],
  genders: [],
  groupId: null,
  mine: false,
};

const allows = <Value>(chosen: Value[], value: Value): boolean =>
  chosen.length === 0 || chosen.includes(value);

export function filterStudents(
  students: readonly Student[],
  { archived, grades, schoolIds, genders, mine }: StudentFilters,
  myIds: ReadonlySet<string>,
): Student[] {
  return students.filter(
    (student) =>
      student.active !== archived &&
      allows(grades, student.grade) &&
      allows(schoolIds, student.schoolId) &&
      allows(genders, student.gender) &&
      (!mine || myIds.has(student.id)),
  );
}

export function isFiltered({ grades, schoolIds, genders, groupId }: StudentFilters): boolean {
  return grades.length + schoolIds.length + genders.length > 0 || groupId !== null;
}

/**
 * The smart group that shows the same students, or null when there is none: a group holds no archived
 * student, and cannot ask for "grade 9 or blank" alongside other rules.
 */
export function filtersAsRules(filters: StudentFilters, myId: string): Rule[] | null {
  const { archived, grades, schoolIds, genders, groupId, mine } = filters;
  const mixed = (chosen: unknown[]): boolean => chosen.length > 1 && chosen.includes(null);
  if (archived || mixed(grades) || mixed(schoolIds)) return null;

  const rules: Rule[] = [];
  if (grades.includes(null)) rules.push({ field: 'missing', op: 'eq', value: 'grade' });
  else if (grades.length > 0) rules.push({ field: 'grade', op: 'in', value: grades as number[] });
  if (schoolIds.includes(null)) rules.push({ field: 'missing', op: 'eq', value: 'school' });
  else if (schoolIds.length > 0) rules.push({ field: 'schoolId', op: 'in', value: schoolIds as string[] });
  if (genders.length > 0) rules.push({ field: 'gender', op: 'in', value: genders });
  if (groupId) rules.push({ field: 'inGroup', op: 'eq', value: groupId });
  if (mine) rules.push({ field: 'connectedTo', op: 'eq', value: myId });
  return rules.length > 0 ? rules : null;
}
