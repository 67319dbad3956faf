import { type Parent, PARENT_DEFAULTS } from '@ymd/core/contract/roster';
import type { ParentRecord } from '../db/kinds';
import type { Store } from '../db/store';
import type { Body } from './context';
import { localised } from './people';
import { survivingStudent } from './references';

export async function withStudents(store: Store, parent: ParentRecord): Promise<Parent> {
  const links = await store.parentLinks.where({ parentId: parent.id });
  return { ...parent, studentIds: links.flatMap((link) => (link.present ? link.studentId : [])).sort() };
}

export async function createParent(
  store: Store,
  { studentIds = [], ...body }: Body<'parents.create'>,
): Promise<Parent> {
  const repeated = await store.parents.madeBefore(body.id);
  if (repeated) return withStudents(store, repeated);
  const parent = await store.parents.create({ ...PARENT_DEFAULTS, ...localised(store, body) });
  const students = await store.students.survivors(studentIds, 'studentIds');
  await store.parentLinks.change(
    students.map((studentId) => ({
      parentId: parent.id,
      studentId,
      present: true,
      updatedAt: parent.updatedAt,
    })),
  );
  return withStudents(store, parent);
}

export async function updateParent(store: Store, id: string, body: Body<'parents.update'>): Promise<Parent> {
  return withStudents(store, await store.parents.update(id, localised(store, body)));
}

export async function linkParent(
  store: Store,
  link: { id: string; studentId: string },
  present: boolean,
  updatedAt?: string,
): Promise<void> {
  await store.parents.get(link.id);
  await store.parentLinks.change([
    { parentId: link.id, studentId: await survivingStudent(store, link.studentId), present, updatedAt },
  ]);
}
