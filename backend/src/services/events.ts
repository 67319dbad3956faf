import type { Gathering } from '@ymd/core/attendance/snapshot';
import { endsAfterStart, EVENT_DEFAULTS, eventFields, type MinistryEvent } from '@ymd/core/contract/events';
import { parseOrRefuse } from '@ymd/core/contract/refusal';
import { refuseIfNamed } from '@ymd/core/groups/references';
import type { EventRecord } from '../db/kinds';
import type { Store } from '../db/store';
import type { Body } from './context';
import { type List, recordLister } from './lists';
import { optionalReference } from './references';

const span = eventFields.pick({ startAt: true, endAt: true }).check(endsAfterStart);

const calendar = recordLister(({ day, roll, ...event }: Gathering): MinistryEvent => event);

export async function listEvents(store: Store): List<MinistryEvent> {
  return calendar((await store.snapshot()).gatherings);
}

export async function withCount(store: Store, event: EventRecord): Promise<MinistryEvent> {
  return { ...event, studentsPresent: (await store.attendance.roll(event.id)).seats.length };
}

export async function createEvent(store: Store, body: Body<'events.create'>): Promise<MinistryEvent> {
  const seriesId = (await optionalReference(store.series, body.seriesId, 'seriesId')) ?? null;
  return withCount(store, await store.events.create({ ...EVENT_DEFAULTS, ...body, seriesId }));
}

export async function updateEvent(
  store: Store,
  id: string,
  body: Body<'events.update'>,
): Promise<MinistryEvent> {
  const seriesId = await optionalReference(store.series, body.seriesId, 'seriesId');
  return withCount(
    store,
    await store.events.update(id, { ...body, seriesId }, (merged) => void parseOrRefuse(span, merged)),
  );
}

export async function addGuests(
  store: Store,
  id: string,
  { count, updatedAt }: Body<'guests.add'>,
): Promise<MinistryEvent> {
  return withCount(store, await store.events.step(id, count, updatedAt));
}

/** Its marks go with it. */
export async function removeEvent(store: Store, id: string): Promise<void> {
  refuseIfNamed((await store.snapshot()).groups, [id], 'event');
  await store.events.remove(id);
}
