/** Students for each staff member, rounded half up to one decimal. Null with no staff. */
export function studentsPerAdult(students: number, staff: number): number | null {
  // Whole numbers throughout: 23 / 20 is a hair under 1.15 as a float.
  return staff === 0 ? null : Math.floor((20 * students + staff) / (2 * staff)) / 10;
}

export function ratioText(students: number, staff: number): string {
  if (staff === 0) return 'no staff';
  return students === 0 ? 'no students' : `1:${studentsPerAdult(students, staff)}`;
}
