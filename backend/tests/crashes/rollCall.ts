import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import type { Database } from '../../src/db/database';
import { Member, signUp } from '../../testing/client';
import { readRows } from '../recount';
import { checkEventsAndStudents, checkTrend } from '../recountChecks';
import { addEvent, presentAt } from '../support';

/** The weeks in which these tests hold their events. */
const TERM = { from: '2025-09-01', to: '2025-09-28' };
const LEADERS = 4;

/** The status of a request that got no reply. */
export const CUT_OFF = 0;
export const statusOf = (reply: Promise<{ status: number }>) =>
  reply.then(
    ({ status }) => status,
    () => CUT_OFF,
  );

/** Adds a first-timer, marks them, gives them a grade, and un-marks every other one: write after write, without end. */
class Leader {
  /** What the server has acknowledged. No write hides an earlier one, so the loss of any would show. */
  readonly added: { id: string; lastName: string; grade: number | null; present: boolean }[] = [];
  /** The key of the write that is waiting for its answer. */
  unanswered?: string;
  private acknowledged = 0;

  constructor(private readonly eventId: string) {}

  /** Sends the next write, or the unanswered one again, as a phone does. */
  async write(member: Member) {
    const headers = { 'idempotency-key': (this.unanswered ??= randomUUID()) };
    const status = await statusOf(this.send(member, headers));
    if (status === 200 || status === 201) {
      this.unanswered = undefined;
      this.acknowledged++;
    }
    return status;
  }

  private async send(member: Member, headers: { 'idempotency-key': string }) {
    const turn = ['add', 'mark', 'grade', 'add', 'mark', 'grade', 'unmark'][this.acknowledged % 7];
    const student = this.added.at(-1)!;
    if (turn === 'add') {
      // With no id of its own, only the receipt keeps a repeat from adding a second student.
      const body = { firstName: 'Visitor', lastName: headers['idempotency-key'] };
      const reply = await member.send('students.create', { body, headers });
      if (reply.status === 201)
        this.added.push({ id: reply.body.id, lastName: body.lastName, grade: null, present: false });
      return reply;
    }
    const { id } = student;
    const change = turn === 'grade' ? { grade: 9 } : { present: turn === 'mark' };
    const marks = [{ personId: id, personType: 'student' as const, present: turn === 'mark' }];
    const reply = await (turn === 'grade'
      ? member.send('students.update', { params: { id }, body: change, headers })
      : member.send('attendance.mark', { params: { id: this.eventId }, body: { marks }, headers }));
    if (reply.status === 200) Object.assign(student, change);
    return reply;
  }
}

/** A new ministry in which several leaders take one event's roll at once. It outlives any one server. */
export async function startRollCall(url: string) {
  const { session } = await signUp(url);
  const adminAt = (address: string) => new Member(address, session);
  const event = await addEvent(adminAt(url), '2025-09-28');
  const leaders = Array.from({ length: LEADERS }, () => new Leader(event.id));
  /** The status of every write so far. */
  const statuses: number[] = [];

  /** Each leader writes to the servers in turn, for as long as `goOn` says so of their last status. */
  async function run(urls: string[], goOn: (status: number) => boolean | Promise<boolean>) {
    await Promise.all(
      leaders.map(async (leader, turn) => {
        for (let status; status === undefined || (await goOn(status));)
          statuses.push((status = await leader.write(adminAt(urls[turn++ % urls.length]))));
      }),
    );
  }

  /** Repeats what went unanswered. The server must then hold exactly what it acknowledged, in rolls that equal a recount. */
  async function check(address: string, database: Database) {
    const admin = adminAt(address);
    for (const leader of leaders)
      if (leader.unanswered) expect([200, 201]).toContain(await leader.write(admin));
    const present = await presentAt(admin, event);
    const held = (await admin.call('students.list')).items
      .filter(({ firstName }) => firstName === 'Visitor')
      .map(({ id, lastName, grade }) => ({ id, lastName, grade, present: present.includes(id) }));
    const byId = (a: { id: string }, b: { id: string }) => (a.id < b.id ? -1 : 1);
    expect(held.sort(byId)).toEqual(leaders.flatMap(({ added }) => added).sort(byId));

    const rows = await readRows({ database }, admin, new Date().toISOString());
    await checkEventsAndStudents(admin, rows);
    await checkTrend(admin, rows, TERM);
  }

  return { adminAt, event, statuses, run, check };
}

export type RollCall = Awaited<ReturnType<typeof startRollCall>>;
