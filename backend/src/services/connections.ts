import { randomUUID } from 'node:crypto';
import { may } from '@ymd/core/contract/access';
import { conflict, gone, notAllowed, notFound } from '@ymd/core/contract/refusal';
import type { Connection } from '@ymd/core/contract/roster';
import { stampOf, wins } from '../db/merge';
import type { Element } from '../db/sets';
import type { Store } from '../db/store';
import type { Actor, Body } from './context';
import { survivingStudent } from './references';
import { writtenOn } from './writtenOn';

type Change = Omit<Body<'connections.create'>, 'staffId'> & { staffId: string };

const shown = ({ id, staffId, studentId, since }: Connection): Connection => ({
  id,
  staffId,
  studentId,
  since,
});

function requireOwnOrEditor(actor: Actor, staffId: string): void {
  if (staffId !== actor.id && !may(actor, 'editStudents')) throw notAllowed();
}

async function held(store: Store, id: string): Promise<Element<Connection>> {
  const [connection] = await store.connections.where({ id });
  if (!connection) throw notFound('connection');
  if (!connection.present) throw gone('connection');
  return connection;
}

export async function getConnection(store: Store, id: string): Promise<Connection> {
  return shown(await held(store, id));
}

/** Connects or disconnects a pair, and gives the pair's element as it then stands. */
export async function setConnected(
  actor: Actor,
  store: Store,
  change: Change,
  present: boolean,
): Promise<Element<Connection>> {
  requireOwnOrEditor(actor, change.staffId);
  const pair = {
    staffId: (await store.staff.get(change.staffId)).id,
    studentId: await survivingStudent(store, change.studentId),
  };
  const updatedAt = change.updatedAt ?? change.createdAt;
  const since = change.since ?? writtenOn(store, updatedAt);
  await store.connections.change([{ ...pair, id: change.id ?? randomUUID(), since, present, updatedAt }]);
  return (await store.connections.where(pair))[0] as Element<Connection>;
}

export async function createConnection(
  actor: Actor,
  store: Store,
  body: Body<'connections.create'>,
): Promise<Connection> {
  if (body.id && (await store.connections.where({ id: body.id })).length > 0)
    return getConnection(store, body.id);
  const connection = await setConnected(actor, store, { ...body, staffId: body.staffId ?? actor.id }, true);
  if (!connection.present) throw conflict('superseded', 'This connection was ended after it was made');
  return shown(connection);
}

export async function updateConnection(
  actor: Actor,
  store: Store,
  id: string,
  { since, updatedAt }: Body<'connections.update'>,
): Promise<Connection> {
  const connection = await held(store, id);
  requireOwnOrEditor(actor, connection.staffId);
  const incoming = stampOf(updatedAt, store.now);
  if (since === undefined || !wins(incoming, connection.stamp)) return shown(connection);
  const changed = { ...connection, ...incoming, since };
  await store.connections.put([changed]);
  return shown(changed);
}

export async function removeConnection(actor: Actor, store: Store, id: string): Promise<void> {
  await setConnected(actor, store, shown(await held(store, id)), false);
}
