import { parentsByStudent } from '../attendance/snapshot';
import type { Audience } from '../contract/care';
import type { Parent, Student } from '../contract/roster';
import type { Reach, Skipped } from '../contract/texting';
import { byId, memo } from '../memo';

/** The server's snapshot, or the phone's cached lists. Both are whole, archived students included. */
export interface Directory {
  students: readonly Student[];
  parents: readonly Parent[];
}

export interface Addressing {
  studentIds: readonly string[];
  audience: Audience;
  /** Narrows "parents" to this one. */
  parentId?: string;
}

/** Someone to reach about a student: the student, or one of their parents. */
export type Person = Student | Parent;
export const isParent = (person: Person): person is Parent => 'studentIds' in person;

/** One way to reach one student. */
export interface Line {
  phone: string;
  person: Person;
  student: Student;
}

const refusalsByPhone = memo(
  (people: readonly Person[]) =>
    new Map(people.filter((one) => one.doNotText).map((one) => [one.phone, one])),
);

/** The record whose "Do not text" covers a person: their own, or any other that has the same number. */
export function whoRefused({ students, parents }: Directory, person: Person): Person | undefined {
  if (person.doNotText) return person;
  if (person.phone === null) return undefined;
  return refusalsByPhone(students).get(person.phone) ?? refusalsByPhone(parents).get(person.phone);
}

export function peopleFor(
  directory: Directory,
  student: Student,
  { audience, parentId }: Omit<Addressing, 'studentIds'>,
): readonly Person[] {
  if (audience === 'students') return [student];
  const linked = parentsByStudent(directory.parents).get(student.id) ?? [];
  const parents = parentId === undefined ? linked : linked.filter(({ id }) => id === parentId);
  return audience === 'parents' ? parents : [student, ...parents];
}

/** Each student once, in the order given. An id that is no longer on the roster is passed over. */
export function studentsNamed(directory: Directory, studentIds: readonly string[]): Student[] {
  const students = byId(directory.students);
  return [...new Set(studentIds)].map((id) => students.get(id)).filter((student) => student !== undefined);
}

export function findLines(directory: Directory, to: Addressing): { lines: Line[]; skipped: Skipped[] } {
  const lines: Line[] = [];
  const skipped: Skipped[] = [];
  for (const student of studentsNamed(directory, to.studentIds)) {
    const before = lines.length;
    let reason: Skipped['reason'] = 'noPhone';
    for (const person of peopleFor(directory, student, to)) {
      if (whoRefused(directory, person)) reason = 'doNotText';
      else if (person.phone !== null) lines.push({ phone: person.phone, person, student });
    }
    if (lines.length === before) skipped.push({ studentId: student.id, reason });
  }
  return { lines, skipped };
}

/** Each number once, with the students it reaches, and the students whom no number reaches. */
export function findRecipients(directory: Directory, to: Addressing): Reach {
  const { lines, skipped } = findLines(directory, to);
  const reached = new Map<string, string[]>();
  for (const { phone, student } of lines) {
    const studentIds = reached.get(phone);
    if (!studentIds) reached.set(phone, [student.id]);
    else if (studentIds.at(-1) !== student.id) studentIds.push(student.id);
  }
  return { recipients: Array.from(reached, ([phone, studentIds]) => ({ phone, studentIds })), skipped };
}

/** Each address once. "Do not text" says nothing about mail. */
export function findEmails(directory: Directory, to: Addressing): string[] {
  const people = studentsNamed(directory, to.studentIds).flatMap((one) => peopleFor(directory, one, to));
  return [...new Set(people.flatMap((person) => person.email ?? []))];
}
