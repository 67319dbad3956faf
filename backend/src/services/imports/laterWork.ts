import { bySeat, type Gathering, type Snapshot } from '@ymd/core/attendance/snapshot';
import { isoDay } from '@ymd/core/calendar/days';
import { groupsNaming } from '@ymd/core/groups/references';
import { byId } from '@ymd/core/memo';
import { displayName } from '@ymd/core/people/names';
import type { Store } from '../../db/store';
import { ADDED_KINDS, type AddedKind, FILLED_KINDS, type Trace, traceOf } from './trace';

const eventName = ({ name, day }: Gathering): string => `“${name}” on ${isoDay(day)}`;

function nameOf(snapshot: Snapshot, kind: AddedKind, id: string): string | undefined {
  if (kind === 'schools' || kind === 'series') return byId(snapshot[kind]).get(id)?.name;
  const record = byId<Gathering | Snapshot['students' | 'parents'][number]>(
    snapshot[kind === 'events' ? 'gatherings' : kind],
  ).get(id);
  return record && ('day' in record ? eventName(record) : displayName(record));
}

function* laterMarks(snapshot: Snapshot, trace: Trace, added: ReadonlySet<string>): Generator<string> {
  const students = bySeat(snapshot.students);
  const seats = new Set(snapshot.students.flatMap(({ id, seat }) => (added.has(id) ? seat : [])));
  for (const event of snapshot.gatherings) {
    const isAdded = added.has(event.id);
    const imported = new Set(trace.marks[event.id]);
    const seat = event.roll.seats.find((each) => (isAdded || seats.has(each)) && !imported.has(each));
    const student = students.get(seat ?? -1);
    if (seat !== undefined || (isAdded && event.roll.staff > 0))
      yield `${student ? displayName(student) : 'someone'} was marked present at ${eventName(event)}`;
  }
}

function* laterLinks(snapshot: Snapshot, trace: Trace, added: ReadonlySet<string>): Generator<string> {
  const imported = new Set(trace.links.map(({ parentId, studentId }) => parentId + studentId));
  for (const parent of snapshot.parents) {
    const studentId = parent.studentIds.find(
      (id) => (added.has(id) || added.has(parent.id)) && !imported.has(parent.id + id),
    );
    if (studentId) yield `${displayName(parent)} was linked to ${nameOf(snapshot, 'students', studentId)}`;
  }
  for (const event of snapshot.gatherings)
    if (added.has(event.seriesId ?? '') && !added.has(event.id))
      yield `${eventName(event)} was put in a series that it added`;
  for (const id of [...trace.added.schools, ...trace.added.series, ...trace.added.events])
    for (const group of groupsNaming(snapshot.groups, id))
      yield `the group “${group.name}” has a rule about something that it added`;
}

/** Sentences, each a thing done since an import that undoing it would take away or break. */
export async function laterWork(store: Store, importId: string, trace: Trace): Promise<string[]> {
  const snapshot = await store.snapshot();
  const added = new Set(ADDED_KINDS.flatMap((kind) => trace.added[kind]));
  const reasons = [...laterMarks(snapshot, trace, added), ...laterLinks(snapshot, trace, added)];

  const merges = (await store.auditEntries.all()).filter(({ action }) => action === 'merge');
  const uses: [studentIds: string[], what: string][] = [
    [(await store.moments.all()).flatMap(({ studentIds }) => studentIds), 'has a moment'],
    [snapshot.contacts.flatMap(({ studentIds }) => studentIds), 'was texted or called'],
    [snapshot.groups.flatMap(({ memberIds }) => memberIds), 'was added to a group'],
    [snapshot.ticks.flatMap(({ studentId, done }) => (done ? studentId : [])), 'was ticked on a checklist'],
    [snapshot.connections.map(({ studentId }) => studentId), 'was connected to a leader'],
    [merges.flatMap(({ subjectId }) => subjectId ?? []), 'was merged with another student'],
  ];
  const add = (kind: AddedKind, ids: Iterable<string>, what: string): void => {
    for (const id of new Set(ids)) {
      const name = nameOf(snapshot, kind, id);
      if (name) reasons.push(`${name} ${what}`);
    }
  };
  for (const [studentIds, what] of uses)
    add(
      'students',
      studentIds.filter((id) => added.has(id)),
      what,
    );
  for (const kind of ADDED_KINDS) {
    const edited = [...(await store.bulk.editsOf(kind, trace.added[kind]))].filter(
      ([, edits]) => Object.keys(edits).length > 0,
    );
    add(
      kind,
      edited.map(([id]) => id),
      'was edited',
    );
  }
  for (const other of await store.imports.all())
    for (const kind of other.id === importId ? [] : FILLED_KINDS)
      add(
        kind,
        Object.keys(traceOf(other).filled[kind]).filter((id) => added.has(id)),
        'was filled in by a later import',
      );

  const schoolEdits = await store.bulk.editsOf('students', Object.keys(trace.filled.students));
  const keepsSchool = (id: string): boolean => {
    const fill = trace.filled.students[id];
    return !fill?.fields.includes('schoolId') || fill.edits.schoolId !== schoolEdits.get(id)?.schoolId;
  };
  const enrolled = snapshot.students.filter(
    ({ id, schoolId }) => added.has(schoolId ?? '') && !added.has(id) && keepsSchool(id),
  );
  add(
    'students',
    enrolled.map(({ id }) => id),
    'was given a school that it added',
  );
  return [...new Set(reasons)];
}
