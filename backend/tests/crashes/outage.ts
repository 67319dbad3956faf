import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';
import { Phone } from '../convergence/phone';
import { everything } from '../importSupport';
import { addEvent, presentAt } from '../support';
import { type RollCall, startRollCall } from './rollCall';

/** Breaks the server's database, and gives the way to mend it. */
type Fault = (rollCall: RollCall) => Promise<() => unknown>;

/** While the fault lasts, writes get a 503 and the app's own queue keeps them. Afterwards the same process is right again. */
export async function rideOut(url: string, database: Database, fault: Fault) {
  const rollCall = await startRollCall(url);
  const admin = rollCall.adminAt(url);
  const phone = new Phone(admin.session, { serverUrl: url, trueNow: Date.now, newId: randomUUID });
  await rollCall.run([url], () => rollCall.statuses.length < 8);
  const event = await addEvent(admin, '2025-09-21');
  await everything(admin);
  const mend = await fault(rollCall);

  const zoe = { id: randomUUID(), firstName: 'Zoe', lastName: 'Park' };
  const marks = [{ personId: zoe.id, personType: 'student', present: true }];
  phone.queue.add([
    { route: 'students.create', body: zoe, label: 'Add Zoe' },
    { route: 'attendance.mark', params: { id: event.id }, body: { marks }, label: 'Mark Zoe' },
  ]);
  await phone.queue.flush();
  expect(phone.queue.state().pending).toHaveLength(2);
  // This write reads a snapshot that holds its own change, which nobody may see once it has failed.
  const { status, body } = await admin.send('groups.create', {
    body: { name: 'Never saved', type: 'managed' },
  });
  expect([status, body.code]).toEqual([503, 'unavailable']);

  await mend();
  await phone.queue.flush();
  expect(phone.queue.state().unsent).toEqual([]);
  expect(await presentAt(admin, event)).toEqual([zoe.id]);
  expect((await admin.call('groups.list')).items.map(({ name }) => name)).not.toContain('Never saved');
  await rollCall.check(url, database);
}
