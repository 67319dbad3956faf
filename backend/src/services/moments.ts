import { may } from '@ymd/core/contract/access';
import type { Moment } from '@ymd/core/contract/care';
import { notFound } from '@ymd/core/contract/refusal';
import type { Store } from '../db/store';
import { requireAuthorOrAdmin, someStudents } from './authorship';
import type { Actor, Body } from './context';
import { writtenOn } from './writtenOn';

/** The one filter for every place that shows, counts or exports moments. */
function mayRead(actor: Actor, moment: Moment): boolean {
  return moment.staffId === actor.id || may(actor, moment.visibility === 'private' ? 'admin' : 'viewMoments');
}

/** A moment that someone may not read does not exist for them. */
function readable(actor: Actor, moment: Moment): Moment {
  if (!mayRead(actor, moment)) throw notFound('moment');
  return moment;
}

/** Newest first. */
export async function listMoments(
  actor: Actor,
  store: Store,
  studentId?: string,
): Promise<{ items: Moment[] }> {
  if (studentId) await store.students.get(studentId);
  const all = await (studentId ? store.moments.about(studentId) : store.moments.all());
  const moments = all.filter((moment) => mayRead(actor, moment));
  return { items: moments.reverse().sort((a, b) => b.occurredOn.localeCompare(a.occurredOn)) };
}

export async function getMoment(actor: Actor, store: Store, id: string): Promise<Moment> {
  return readable(actor, await store.moments.get(id));
}

export async function createMoment(
  actor: Actor,
  store: Store,
  body: Body<'moments.create'>,
): Promise<Moment> {
  const studentIds = await someStudents(store, body.studentIds);
  const occurredOn = writtenOn(store, body.createdAt);
  // A note about a minor is private unless its author shares it.
  const defaults = { type: 'other', visibility: 'private', occurredOn } as const;
  return readable(actor, await store.moments.create({ ...defaults, ...body, studentIds, staffId: actor.id }));
}

export async function updateMoment(
  actor: Actor,
  store: Store,
  id: string,
  body: Body<'moments.update'>,
): Promise<Moment> {
  requireAuthorOrAdmin(actor, await getMoment(actor, store, id));
  return store.moments.update(id, {
    ...body,
    studentIds: body.studentIds && (await someStudents(store, body.studentIds)),
  });
}

export async function removeMoment(actor: Actor, store: Store, id: string): Promise<void> {
  requireAuthorOrAdmin(actor, await getMoment(actor, store, id));
  await store.moments.remove(id);
}
