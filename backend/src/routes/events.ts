import type { eventRoutes } from '@ymd/core/contract/events';
import { listMarks, markAttendance } from '../services/attendance';
import { addGuests, createEvent, listEvents, removeEvent, updateEvent, withCount } from '../services/events';
import { createLabel, removeLabel, renameLabel } from '../services/labels';
import { listed } from '../services/lists';
import type { Handlers } from './handler';

export const eventHandlers: Handlers<typeof eventRoutes> = {
  'series.list': async ({ store }) => listed((await store.snapshot()).series),
  'series.get': ({ store, params }) => store.series.get(params.id),
  'series.create': ({ store, body }) => createLabel(store, 'series', body),
  'series.update': ({ store, params, body }) => renameLabel(store, 'series', params.id, body),
  'series.remove': ({ store, params }) => removeLabel(store, 'series', params.id),

  'events.list': ({ store }) => listEvents(store),
  'events.get': async ({ store, params }) => withCount(store, await store.events.get(params.id)),
  'events.create': ({ store, body }) => createEvent(store, body),
  'events.update': ({ store, params, body }) => updateEvent(store, params.id, body),
  'events.remove': ({ store, params }) => removeEvent(store, params.id),
  'guests.add': ({ store, params, body }) => addGuests(store, params.id, body),

  'attendance.list': ({ store, params }) => listMarks(store, params.id),
  'attendance.mark': ({ actor, store, params, body }) => markAttendance(actor, store, params.id, body.marks),
};
