import { type Day, schoolYearOf } from '../calendar/days';

export const FIRST_GRADE = 6;
export const LAST_GRADE = 12;
export const GRADES: readonly number[] = [6, 7, 8, 9, 10, 11, 12];

/** The grade to keep with a mark: today's, counted back for an earlier school year, and blank below the first. */
export function gradeAtTheTime(grade: number | null, eventDay: Day, today: Day): number | null {
  if (grade === null) return null;
  const then = grade - Math.max(0, schoolYearOf(today) - schoolYearOf(eventDay));
  return then < FIRST_GRADE ? null : then;
}
