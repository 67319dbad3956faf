import { type Student, STUDENT_DEFAULTS } from '@ymd/core/contract/roster';
import type { StudentRecord } from '../db/kinds';
import type { Changes } from '../db/records';
import type { Store } from '../db/store';
import { correctRecentMarks } from './attendance';
import type { Body } from './context';
import { type List, recordLister } from './lists';
import { localised } from './people';
import { optionalReference } from './references';

export function shownStudent({ seat, addedOn, ...student }: StudentRecord & { addedOn?: number }): Student {
  return student;
}

const roster = recordLister(shownStudent);

export async function listStudents(store: Store): List<Student> {
  return roster((await store.snapshot()).students);
}

export async function createStudent(store: Store, body: Body<'students.create'>): Promise<Student> {
  const schoolId = (await optionalReference(store.schools, body.schoolId, 'schoolId')) ?? null;
  return shownStudent(
    await store.students.create({ ...STUDENT_DEFAULTS, ...localised(store, body), schoolId }),
  );
}

export async function updateStudent(
  store: Store,
  id: string,
  changes: Changes<StudentRecord>,
): Promise<Student> {
  const schoolId = await optionalReference(store.schools, changes.schoolId, 'schoolId');
  const merged = await store.students.update(
    id,
    { ...localised(store, changes), schoolId },
    (after, before) => correctRecentMarks(store, before, after),
  );
  return shownStudent(merged);
}
