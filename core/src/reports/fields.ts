import { firstSeenOn } from '../attendance/history';
import type { SeatedStudent } from '../attendance/snapshot';
import { ageOn } from '../calendar/birthdays';
import { dayOf } from '../calendar/zones';
import type { Contact } from '../contract/care';
import { byId } from '../memo';
import { staffByStudent } from '../people/connections';
import { displayName } from '../people/names';
import { lastContacts } from '../texting/contactLog';
import { gridColumns, parentColumns } from './expand';
import type { Format, Read, ReadColumn, Scope } from './scope';

export const SECTIONS = ['about', 'contact', 'attendance', 'care'] as const;

export type Field = {
  label: string;
  section: (typeof SECTIONS)[number];
  /** Which events count: those of the chosen series, or only those of them in the range. */
  within?: 'series' | 'range';
} & ((Format & { read: Read }) | { expand: (scope: Scope) => ReadColumn[] });

const lastContact = ({ id }: SeatedStudent, { snapshot }: Scope): Contact | undefined =>
  lastContacts(snapshot.contacts).get(id);

/** Every field that a report can hold, apart from checklist items. Moments are never one. */
export const FIELDS = {
  name: { label: 'Name', section: 'about', kind: 'text', read: displayName },
  firstName: { label: 'First name', section: 'about', kind: 'text', read: (s) => s.firstName },
  lastName: { label: 'Last name', section: 'about', kind: 'text', read: (s) => s.lastName },
  preferredName: { label: 'Preferred name', section: 'about', kind: 'text', read: (s) => s.preferredName },
  gender: { label: 'Gender', section: 'about', kind: 'gender', read: (s) => s.gender },
  grade: { label: 'Grade', section: 'about', kind: 'number', read: (s) => s.grade },
  school: {
    label: 'School',
    section: 'about',
    kind: 'text',
    read: ({ schoolId }, { snapshot }) => byId(snapshot.schools).get(schoolId ?? '')?.name ?? null,
  },
  birthDate: {
    label: 'Birth date',
    section: 'about',
    kind: 'date',
    total: 'blank',
    read: (s) => s.birthDate,
  },
  age: {
    label: 'Age',
    section: 'about',
    kind: 'number',
    total: 'average',
    read: ({ birthDate }, { today }) => (birthDate === null ? null : ageOn(birthDate, today)),
  },
  notes: { label: 'Notes', section: 'about', kind: 'longText', read: (s) => s.notes },

  phone: { label: 'Phone', section: 'contact', kind: 'phone', total: 'blank', read: (s) => s.phone },
  email: { label: 'Email', section: 'contact', kind: 'email', total: 'blank', read: (s) => s.email },
  parents: { label: 'Parents', section: 'contact', expand: parentColumns(['Name', 'Phone', 'Email']) },
  parentPhones: {
    label: 'Parents, without emails',
    section: 'contact',
    expand: parentColumns(['Name', 'Phone']),
  },

  firstSeenOn: {
    label: 'First seen',
    section: 'attendance',
    kind: 'date',
    read: (student, { snapshot, today, dateOf }) => dateOf(firstSeenOn(snapshot, student, today)),
  },
  lastAttendedOn: {
    label: 'Last attended',
    section: 'attendance',
    within: 'series',
    kind: 'date',
    read: ({ seat }, { history, dateOf }) => {
      const visit = history.lastVisit(seat);
      return visit && dateOf(visit.day);
    },
  },
  timesAttended: {
    label: 'Times attended',
    section: 'attendance',
    within: 'range',
    kind: 'number',
    total: 'sum',
    read: ({ seat }, { history, range }) => history.timesAttended(seat, range),
  },
  attendanceRate: {
    label: 'Attendance rate',
    section: 'attendance',
    within: 'range',
    kind: 'percent',
    total: 'average',
    read: (student, { snapshot, today, history, range }) =>
      history.attendanceRate(student.seat, firstSeenOn(snapshot, student, today), range),
  },
  weeksMissed: {
    label: 'Weeks missed',
    section: 'attendance',
    within: 'series',
    kind: 'number',
    read: ({ seat }, { history }) => history.habit(seat)?.weeksMissed ?? null,
  },
  attendanceGrid: { label: 'Each event', section: 'attendance', within: 'range', expand: gridColumns },

  connectedStaff: {
    label: 'Connected staff',
    section: 'care',
    kind: 'text',
    total: 'blank',
    read: ({ id }, { snapshot }) => {
      const staff = (staffByStudent(snapshot.connections).get(id) ?? []).map((staffId) =>
        byId(snapshot.staff).get(staffId),
      );
      return (
        staff
          .flatMap((one) => (one?.active ? [displayName(one)] : []))
          .sort()
          .join(', ') || null
      );
    },
  },
  lastContactedOn: {
    label: 'Last contacted',
    section: 'care',
    kind: 'date',
    total: 'blank',
    read: (student, scope) => {
      const contact = lastContact(student, scope);
      return contact ? scope.dateOf(dayOf(contact.createdAt, scope.snapshot.ministry.timeZone)) : null;
    },
  },
  lastContactedBy: {
    label: 'Contacted by',
    section: 'care',
    kind: 'text',
    read: (student, scope) => {
      const staff = byId(scope.snapshot.staff).get(lastContact(student, scope)?.staffId ?? '');
      return staff ? displayName(staff) : null;
    },
  },
  cameBack: {
    label: 'Came back since',
    section: 'care',
    within: 'series',
    kind: 'tick',
    total: 'yes',
    // Instants, not days: a text at noon is answered by that evening, and a thank-you after it is not.
    read: (student, scope) => {
      const contact = lastContact(student, scope);
      if (!contact) return null;
      const visit = scope.history.lastVisit(student.seat);
      return visit !== null && Date.parse(visit.startAt) > Date.parse(contact.createdAt);
    },
  },
} satisfies Record<string, Field>;

export type FieldName = keyof typeof FIELDS;
