import { deepStrictEqual, equal, ok } from 'node:assert/strict';
import { setImmediate as tick } from 'node:timers/promises';
import { DAY_MS } from '@ymd/core/calendar/days';
import type { RouteName } from '@ymd/core/contract/routes';
import { type Cast, chooseDeed, SPAN, writeFor } from './deeds';
import { type Deed, EVENT_FIELDS, Model, STUDENT_FIELDS, type View } from './model';
import { FATES, Network, type Packet } from './network';
import { Phone } from './phone';
import { type Dice, dice, type World } from './world';

const MINUTE = 60_000;
const STEPS = 50;

/** One seed: three phones and an admin do random things over a bad network, and then all of it settles. */
export class Evening {
  private readonly dice: Dice;
  private readonly model = new Model();
  private readonly network: Network;
  private readonly phones: Phone[];
  private readonly cast: Cast;
  private readonly trusted = [true, true, true];
  /** By the minute in which each was done. No two share one. */
  private readonly deeds = new Map<number, Deed>();
  private readonly byCommand = new Map<string, Deed>();
  private readonly sentUnder = new Map<string, string>();
  private readonly accepted = new Set<Deed>();
  private readonly discarded = new Set<Deed>();

  constructor(
    private readonly world: World,
    private readonly seed: number,
    private readonly count: (outcome: string) => void,
  ) {
    this.dice = dice(seed);
    this.cast = { groupId: this.dice.id(), checklistId: this.dice.id(), itemId: this.dice.id() };
    this.network = new Network(world, (packet, status) => this.judge(packet, status));
    const around = { serverUrl: '', trueNow: () => world.time.now, newId: this.dice.id };
    this.phones = world.sessions.map(
      (session, at) => new Phone(session, { ...around, adapter: this.network.adapter(at) }),
    );
  }

  async run() {
    await this.setUp();
    for (let step = 0; step < STEPS; step++) {
      const { time } = this.world;
      time.now = (Math.floor(time.now / MINUTE) + (this.dice.oneIn(25) ? 20 : 1)) * MINUTE;
      await this.act(this.dice.below(3));
      await this.upkeep();
      await tick();
      while (this.network.waiting.length > 0 && !this.dice.oneIn(3)) {
        const fate = this.dice.oneIn(2) ? this.dice.pick(FATES) : 'arrives';
        this.count(fate);
        await this.network.release(this.dice.pick(this.network.waiting), fate);
      }
    }
    await this.settle();
    this.accountForEveryDeed();
    await this.compare();
    this.phones.forEach(({ session }, at) => (this.world.sessions[at] = session));
  }

  private async setUp() {
    const { world, cast } = this;
    const made = { at: world.time.now, phone: -1 };
    for (const lastName of ['One', 'Two', 'Three']) {
      const { id } = await world.call(
        'students.create',
        {},
        { id: this.dice.id(), firstName: 'Sam', lastName },
      );
      this.model.apply({ ...made, kind: 'addStudent', id, fields: { lastName } });
    }
    const { id } = await world.call('events.create', {}, { id: this.dice.id(), name: 'Gathering', ...SPAN });
    this.model.apply({ ...made, kind: 'addEvent', id, fields: { name: 'Gathering' } });
    await world.call('groups.create', {}, { id: cast.groupId, name: cast.groupId, type: 'managed' });
    const items = [{ id: cast.itemId, text: 'Slip' }];
    await world.call(
      'checklists.create',
      {},
      { id: cast.checklistId, groupId: cast.groupId, title: 'Slip', items },
    );
    for (const phone of this.phones) {
      phone.skew = this.dice.pick([0, 0, 365 * DAY_MS, -365 * DAY_MS, 7 * MINUTE]);
      this.refresh(phone);
    }
    await this.network.clear();
  }

  private async act(at: number) {
    const { dice, model, world } = this;
    const phone = this.phones[at];
    const { refused, unsent } = phone.queue.state();
    const roll = dice.below(100);
    const [student, other] = [0, 1].map(() => dice.pick([...model.students.keys()]));
    if (roll < 66) this.doSomething(at);
    else if (roll < 76) phone.retryTimer?.run();
    else if (roll < 81) phone.restart();
    else if (roll < 84) this.refresh(phone);
    else if (roll < 88) await this.trust(at, !this.trusted[at]);
    else if (roll < 91) phone.queue.retry(refused);
    else if (roll < 93 && refused[0]) {
      phone.queue.discard([dice.pick(refused)]);
      for (const each of unsent)
        if (!phone.disk.has(each.id)) this.discarded.add(this.byCommand.get(each.id)!);
    } else if (roll < 96) {
      // The true time of a write cannot be recovered once the clock has been changed twice under it.
      if (unsent.every(({ stamp }) => Date.parse(stamp) <= world.time.now)) phone.skew += 365 * DAY_MS;
    } else if (roll < 99 && student !== other) {
      await world.call('students.merge', { id: student }, { duplicateId: other });
      model.merge(other, student, world.time.now);
    } else if (student) {
      await world.call('students.remove', { id: student });
      model.erase(student);
    }
  }

  private async upkeep() {
    if (this.dice.oneIn(400)) {
      await this.world.restart();
      this.count('server restarted');
    } else if (this.dice.oneIn(8)) {
      await this.world.pruneReceipts();
      this.model.pruneReceipts();
    }
  }

  private doSomething(at: number) {
    const phone = this.phones[at];
    const [students, events] = (['students.list', 'events.list'] as const).map((list) =>
      this.own(phone.shows(list))
        .map(({ id }) => id)
        .sort(),
    );
    const deed = {
      ...chooseDeed(this.dice, this.cast, students, events),
      at: this.world.time.now,
      phone: at,
    } as Deed;
    this.deeds.set(deed.at, deed);
    phone.queue.add([{ ...writeFor(deed, this.cast), label: deed.kind }]);
    this.byCommand.set(phone.queue.state().unsent.at(-1)!.id, deed);
    this.world.time.now += 100;
  }

  private refresh(phone: Phone) {
    for (const list of ['students.list', 'events.list'] as const) phone.fetch(list).catch(() => undefined);
  }

  private async trust(at: number, on: boolean) {
    if (this.trusted[at] === on) return;
    await this.world.trust(this.phones[at].session, on);
    this.trusted[at] = on;
  }

  /** Each write that arrives must carry the true time of a deed of that phone, and get the model's answer. */
  private judge({ phone, config }: Packet, status: number) {
    if (config.method === 'get' || config.url?.startsWith('/auth')) return;
    if (status === 401) return this.count('token expired');
    const body = JSON.parse(config.data ?? 'null');
    const stamps: string[] = (body?.marks ?? body?.ticks ?? [body ?? config.params]).map(
      (each: any) => each?.updatedAt,
    );
    const minuteOf = (stamp: string) => Math.round(Date.parse(stamp) / MINUTE) * MINUTE;
    const key = String(config.headers['Idempotency-Key']);
    // Deleting a record needs no stamp.
    const deeds = stamps[0]
      ? stamps.map((stamp) => this.deeds.get(minuteOf(stamp)))
      : [this.byCommand.get(key)];
    ok(
      deeds.every((deed) => deed?.phone === phone),
      `${config.url} is stamped ${stamps}, when nothing was done`,
    );

    equal(this.sentUnder.get(key) ?? config.data, config.data, 'a key was used again for other content');
    this.sentUnder.set(key, config.data);
    const ahead = stamps.some((stamp) => Date.parse(stamp) > this.world.time.now);
    const expected = this.model.arrive(key, deeds as Deed[], this.trusted[phone], ahead);
    equal(status < 300 ? 200 : status, expected, `${config.method} ${config.url} ${config.data}`);
    this.count(`answered ${expected}`);
    if (expected === 200 || (expected === 410 && config.method === 'delete'))
      for (const deed of deeds) this.accepted.add(deed!);
  }

  private async settle() {
    await this.network.clear();
    for (const [at, phone] of this.phones.entries()) {
      await this.trust(at, true);
      // As signing in again would, for a phone whose new token expired before it was used.
      phone.restart();
      if (this.dice.oneIn(2)) phone.queue.retry(phone.queue.state().refused);
    }
    for (const phone of this.phones) void phone.queue.flush();
    await this.network.clear();
  }

  private accountForEveryDeed() {
    for (const phone of this.phones) {
      phone.restart();
      deepStrictEqual(phone.queue.state().pending, [], 'writes are stuck in a queue');
    }
    const all = [...this.deeds.values()];
    const element = (deed: Deed) => 'student' in deed && `${deed.phone} ${deed.id} ${deed.student}`;
    for (const deed of all) {
      const waiting = this.phones[deed.phone].queue
        .state()
        .unsent.find(({ id }) => this.byCommand.get(id) === deed);
      const overtaken = all.some(
        (later) =>
          later.at > deed.at && element(deed) && element(later) === element(deed) && this.accepted.has(later),
      );
      const outcome =
        (waiting && (waiting.refusal ? 'refused' : 'held')) ||
        (this.discarded.has(deed) && 'discarded') ||
        (this.accepted.has(deed) && 'applied') ||
        (overtaken && 'superseded');
      ok(outcome, `lost: ${JSON.stringify(deed)}`);
      this.count(outcome);
    }
  }

  private async compare() {
    const expected = this.model.view();
    const server = await this.viewThrough(
      async (list, id) => (await this.world.call(list, id ? { id } : {})).items,
    );
    deepStrictEqual(server, expected, 'the server differs from the model');
    for (const phone of this.phones) {
      const view = await this.viewThrough(async (list, id) => {
        await Promise.all([phone.fetch(list, id), this.network.clear()]);
        return phone.shows(list, id);
      });
      deepStrictEqual(view, expected, 'a phone differs from the model');
    }
  }

  private async viewThrough(read: (list: RouteName, id?: string) => Promise<readonly any[]>): Promise<View> {
    const { groupId, checklistId } = this.cast;
    const records = async (list: RouteName, fields: string[]) =>
      Object.fromEntries(
        this.own(await read(list)).map((item) => [
          item.id,
          Object.fromEntries(fields.map((field) => [field, item[field]])),
        ]),
      );
    const students = await records('students.list', STUDENT_FIELDS);
    const events = await records('events.list', EVENT_FIELDS);
    const sets = this.own(await read('groups.list'))[0].memberIds.map((id: string) => `${groupId} ${id}`);
    for (const { itemId, studentId, done } of await read('ticks.list', checklistId))
      if (done) sets.push(`${itemId} ${studentId}`);
    for (const id of Object.keys(events))
      for (const { personId, present } of await read('attendance.list', id))
        // An erased student's marks stay, nameless, to keep the headcount.
        if (present && this.model.survivor(personId)) sets.push(`${id} ${personId}`);
    return { students, events, sets: sets.sort() };
  }

  /** Seeds share a ministry, since signing up is slow. Each id ends with its seed. */
  private own(items: readonly any[]) {
    return items.filter(({ id }) => parseInt(id.slice(-12), 16) === this.seed);
  }
}
