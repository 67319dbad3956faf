import { dayOf, instantAt } from '../../calendar/zones';
import { tickedStudents } from '../../checklists/progress';
import { byId } from '../../memo';
import { staffByStudent } from '../../people/connections';
import { lastContacts } from '../../texting/contactLog';
import { recordLabel } from '../catalog';
import { DAYS, valuesOf } from '../values';
import { daysAgo, listed } from '../words';
import { type FieldDefinition, reading, type Scene } from './definition';

function leadersOf({ snapshot }: Scene, studentId: string): readonly string[] {
  return staffByStudent(snapshot.connections).get(studentId) ?? [];
}

function activeLeadersOf(scene: Scene, studentId: string): readonly string[] {
  return leadersOf(scene, studentId).filter((id) => byId(scene.snapshot.staff).get(id)?.active);
}

function connectionWords({ snapshot }: Scene, staffIds: readonly string[]): string {
  const names = staffIds.map((id) => recordLabel(snapshot, 'staff member', id));
  return names.length === 0 ? 'Not connected to a leader' : `Connected to ${listed(names, 'and')}`;
}

export const CARE_FIELDS = {
  contactedLastNDays: {
    label: 'Contacted',
    hint: 'Texted or called lately, by anyone on the team',
    topic: 'care',
    ops: { eq: 'Contacted', neq: 'Not contacted' },
    value: DAYS,
    initial: { op: 'neq', value: 14 },
    sentence: '{op} in the last {value}',
    asks: true,
    read: ({ snapshot, today }, rule) => {
      const latest = lastContacts(snapshot.contacts);
      const midnight = instantAt(today - Number(rule.value), '00:00', snapshot.ministry.timeZone);
      const since = new Date(midnight).toISOString();
      return ({ id }) => (latest.get(id)?.createdAt ?? '') >= since;
    },
    tell:
      ({ snapshot, today }) =>
      ({ id }) => {
        const contact = lastContacts(snapshot.contacts).get(id);
        if (!contact) return 'Never contacted';
        return `Contacted ${daysAgo(today - dayOf(contact.createdAt, snapshot.ministry.timeZone))}`;
      },
  },
  hasConnection: {
    label: 'Has a leader',
    hint: 'Connected to any active staff member',
    topic: 'care',
    ops: { eq: 'Is', neq: 'Is not' },
    value: {
      kind: 'choice',
      choices: new Map([
        [true, 'connected to a leader'],
        [false, 'without a leader'],
      ]),
    },
    initial: { op: 'eq', value: false },
    sentence: '{op} {value}',
    read: (scene) => (student) => activeLeadersOf(scene, student.id).length > 0,
    tell: (scene) => (student) => connectionWords(scene, activeLeadersOf(scene, student.id)),
  },
  connectedTo: {
    label: 'One leader’s students',
    hint: 'Connected to a staff member you choose',
    topic: 'care',
    ops: { eq: 'Connected to', neq: 'Not connected to', in: 'Connected to any of' },
    value: { kind: 'record', of: 'staff member' },
    initial: { op: 'eq' },
    sentence: '{op} {value}',
    asks: true,
    read: (scene, rule) => {
      const named = new Set(valuesOf(rule));
      return (student) => leadersOf(scene, student.id).some((id) => named.has(id));
    },
    tell: (scene) => (student) => connectionWords(scene, leadersOf(scene, student.id)),
  },
  inGroup: {
    label: 'Another group',
    hint: 'In, or not in, a smart or managed group',
    topic: 'care',
    ops: { eq: 'Is in', neq: 'Is not in', in: 'Is in any of' },
    value: { kind: 'record', of: 'group' },
    initial: { op: 'eq' },
    sentence: '{op} {value}',
    asks: true,
    read: (scene, rule) => {
      const groups = valuesOf(rule).map((id) => scene.seatsIn(String(id)));
      return ({ seat }) => groups.some((seats) => seats[seat] === 1);
    },
    tell: (scene, rule) => {
      const named = valuesOf(rule).map(String);
      const labels = (ids: string[]): string[] => ids.map((id) => recordLabel(scene.snapshot, 'group', id));
      return ({ seat }) => {
        const theirs = named.filter((id) => scene.seatsIn(id)[seat] === 1);
        return theirs.length > 0
          ? `In ${listed(labels(theirs), 'and')}`
          : `Not in ${listed(labels(named), 'or')}`;
      };
    },
  },
  checklistItem: {
    label: 'Checklist',
    hint: 'An item is ticked, or still open',
    topic: 'care',
    ops: { eq: 'is ticked', neq: 'is not ticked' },
    value: { kind: 'record', of: 'checklist item' },
    initial: { op: 'neq' },
    sentence: '{value} {op}',
    asks: true,
    ...reading(
      ({ snapshot }, rule) => {
        const ticked = tickedStudents(snapshot.ticks, String(rule.value));
        return ({ id }) => ticked.has(id);
      },
      (done, rule, { snapshot }) =>
        `${recordLabel(snapshot, 'checklist item', String(rule.value))} ${done ? 'ticked' : 'not ticked'}`,
    ),
  },
} satisfies Record<string, FieldDefinition>;
