// What the server should hold, worked out from what people did and when they truly did it.
// It shares no code with the server or the app.

export type Deed = { at: number; phone: number } & (
  | {
      kind: 'addStudent' | 'editStudent' | 'addEvent' | 'editEvent';
      id: string;
      fields: Record<string, unknown>;
    }
  | { kind: 'deleteEvent'; id: string }
  | { kind: 'guests'; id: string; count: number }
  /** `id` is the event, the checklist item or the group. */
  | { kind: 'mark' | 'tick' | 'member'; id: string; student: string; on: boolean }
);

type Cell<Value> = { value: Value; at: number };
type Row = Map<string, Cell<unknown>>;

export interface View {
  students: Record<string, unknown>;
  events: Record<string, unknown>;
  /** "owner student" for each element that is on. */
  sets: string[];
}

export const STUDENT_FIELDS = ['lastName', 'preferredName', 'grade'];
export const EVENT_FIELDS = ['name', 'guests'];

const row = (fields: Record<string, unknown>, at: number): Row =>
  new Map(Object.entries(fields).map(([field, value]) => [field, { value, at }]));

export class Model {
  readonly students = new Map<string, Row>();
  readonly events = new Map<string, Row>();
  /** A deleted id, and the student who took its place, if any. */
  private readonly gone = new Map<string, string | null>();
  private readonly sets = new Map<string, Map<string, Cell<boolean>>>();
  private steps: { id: string; at: number; count: number }[] = [];
  private readonly answered = new Set<string>();
  /** Keys whose receipts may be pruned, and whether each has been. A repeat of one must still change nothing. */
  private readonly pruned = new Map<string, boolean>();

  /** One request reaches the server. Answers with the status that it should get. */
  arrive(key: string, deeds: Deed[], trusted: boolean, stampedAhead: boolean): number {
    const [deed] = deeds;
    if (!trusted && !this.isOpen(deed)) return 403;
    const seenBefore = this.answered.has(key);
    const hasReceipt = seenBefore && !this.pruned.get(key);
    if (this.gone.has(deed.id) && (!hasReceipt || 'fields' in deed || 'count' in deed)) return 410;
    if (!hasReceipt && deed.kind === 'mark' && !stampedAhead) this.pruned.set(key, false);
    if (!seenBefore) {
      if (deed.kind === 'member' && this.survivor(deed.student) === null) return 410;
      for (const each of deeds) this.apply(each);
    }
    this.answered.add(key);
    return 200;
  }

  pruneReceipts() {
    for (const key of this.pruned.keys()) this.pruned.set(key, true);
  }

  apply(deed: Deed) {
    const table = deed.kind.endsWith('Student') ? this.students : this.events;
    if ('student' in deed) {
      const student = this.survivor(deed.student);
      const set = this.set(deed.id);
      const held = student && set.get(student);
      const tieGoesToHeld = deed.kind === 'mark' && held && held.at === deed.at && held.value;
      if (student && (!held || (held.at <= deed.at && !tieGoesToHeld)))
        set.set(student, { value: deed.on, at: deed.at });
    } else if (deed.kind === 'guests') {
      if (deed.at >= table.get(deed.id)!.get('guests')!.at) this.steps.push(deed);
    } else if (deed.kind === 'deleteEvent') {
      table.delete(deed.id);
      this.sets.delete(deed.id);
      this.gone.set(deed.id, null);
    } else if (deed.kind.startsWith('add')) {
      const blanks = table === this.students ? { preferredName: null, grade: null } : { guests: 0 };
      table.set(deed.id, row({ ...blanks, ...deed.fields }, deed.at));
    } else {
      const record = table.get(deed.id)!;
      for (const [field, cell] of row(deed.fields, deed.at))
        if (record.get(field)!.at <= cell.at) record.set(field, cell);
      if ('guests' in deed.fields)
        this.steps = this.steps.filter(({ id, at }) => id !== deed.id || at > deed.at);
    }
  }

  merge(duplicate: string, into: string, at: number) {
    const survivor = this.students.get(into)!;
    for (const [field, { value }] of this.students.get(duplicate)!)
      if (survivor.get(field)!.value === null && value !== null) survivor.set(field, { value, at });
    for (const set of this.sets.values()) {
      const [moving, held] = [set.get(duplicate), set.get(into)];
      if (moving)
        set.set(into, { value: moving.value || !!held?.value, at: Math.max(moving.at, held?.at ?? 0) });
    }
    this.erase(duplicate, into);
  }

  erase(student: string, successor: string | null = null) {
    this.students.delete(student);
    this.gone.set(student, successor);
    for (const set of this.sets.values()) set.delete(student);
  }

  /** Null for an erased student. */
  survivor(student: string): string | null {
    const next = this.gone.get(student);
    return next === undefined ? student : next && this.survivor(next);
  }

  view(): View {
    const plain = (table: Map<string, Row>) =>
      Object.fromEntries(
        [...table].map(([id, cells]) => [
          id,
          Object.fromEntries([...cells].map(([field, { value }]) => [field, value])),
        ]),
      );
    const sets = [...this.sets].flatMap(([owner, set]) =>
      [...set].flatMap(([student, { value }]) => (value ? `${owner} ${student}` : [])),
    );
    const events = plain(this.events);
    for (const { id, count } of this.steps) if (events[id]) (events[id].guests as number) += count;
    return { students: plain(this.students), events, sets: sets.sort() };
  }

  /** What a volunteer without permissions may do. */
  private isOpen(deed: Deed) {
    if (deed.kind === 'addStudent') return !('preferredName' in deed.fields);
    if (deed.kind === 'editEvent') return !('name' in deed.fields);
    return ['mark', 'tick', 'guests'].includes(deed.kind);
  }

  private set(owner: string) {
    if (!this.sets.has(owner)) this.sets.set(owner, new Map());
    return this.sets.get(owner)!;
  }
}
