import type { SeatedSchool, StoredChecklist } from '@ymd/core/attendance/snapshot';
import type { Staff } from '@ymd/core/contract/accounts';
import type { Contact, Moment, Template } from '@ymd/core/contract/care';
import type { MinistryEvent, Series } from '@ymd/core/contract/events';
import type { Group } from '@ymd/core/contract/groups';
import { LIMITS } from '@ymd/core/contract/limits';
import type { Layout } from '@ymd/core/contract/reports';
import type { Parent, Student } from '@ymd/core/contract/roster';
import type { AuditEntry } from '@ymd/core/contract/server';
import { Codec, type ColumnType } from './codec';
import type { Tally } from './tally';

export interface Stored {
  id: string;
  ministryId: string;
  createdAt: string;
  updatedAt: string;
}

/** The fields that a person edits. */
export type Fields<Item> = Omit<Item, keyof Stored | 'seat'>;

/** One kind of record, and the table that holds it. */
export interface Kind<Item> {
  table: string;
  /** The singular, for messages. */
  one: string;
  codec: Codec<Item>;
  fields: readonly string[];
  /** Fields that are won or lost together. */
  coupled?: readonly string[];
  tally?: Tally;
  /** The ministry's counter that gives each new record its seat. */
  seats?: 'student_seats' | 'school_seats';
}

function kind<Item>(
  table: string,
  one: string,
  fields: Record<keyof Fields<Item>, ColumnType>,
  options: Pick<Kind<Item>, 'coupled' | 'tally' | 'seats'> = {},
): Kind<Item> {
  const types = {
    id: 'plain',
    ministryId: 'plain',
    ...fields,
    createdAt: 'instant',
    updatedAt: 'instant',
    ...(options.seats && { seat: 'plain' }),
  };
  return {
    table,
    one,
    fields: Object.keys(fields),
    codec: new Codec(types as Record<keyof Item & string, ColumnType>),
    ...options,
  };
}

export type StudentRecord = Student & { seat: number };
export type ParentRecord = Omit<Parent, 'studentIds'>;
export type EventRecord = Omit<MinistryEvent, 'studentsPresent'>;
export type GroupRecord = Omit<Group, 'memberIds' | 'memberCount'>;
/** `moved` holds each student's grade before the promotion, by id. */
export type PromotionRecord = Stored & { moved: Record<string, number> };
/** The import services give `summary` and `undo` their shapes. */
export type ImportRecord = Stored & { staffId: string; kind: string; summary: unknown; undo: unknown };

const plain = 'plain';
const person = { firstName: plain, lastName: plain, phone: plain, email: plain } as const;

export const KINDS = {
  staff: kind<Staff>('staff', 'staff member', {
    ...person,
    role: plain,
    permissions: 'json',
    active: 'flag',
  }),
  schools: kind<SeatedSchool>('schools', 'school', { name: plain }, { seats: 'school_seats' }),
  students: kind<StudentRecord>(
    'students',
    'student',
    {
      ...person,
      preferredName: plain,
      gender: plain,
      birthDate: plain,
      grade: plain,
      schoolId: plain,
      photoKey: plain,
      notes: plain,
      active: 'flag',
      alreadyAttending: 'flag',
      doNotText: 'flag',
    },
    { seats: 'student_seats' },
  ),
  parents: kind<ParentRecord>('parents', 'parent', { ...person, relation: plain, doNotText: 'flag' }),
  series: kind<Series>('series', 'series', { name: plain }),
  events: kind<EventRecord>(
    'events',
    'event',
    {
      name: plain,
      startAt: 'instant',
      endAt: 'instant',
      location: plain,
      note: plain,
      seriesId: plain,
      guests: plain,
    },
    { coupled: ['startAt', 'endAt'], tally: { field: 'guests', most: LIMITS.guests } },
  ),
  groups: kind<GroupRecord>(
    'groups',
    'group',
    { name: plain, type: plain, match: plain, rules: 'json' },
    { coupled: ['type', 'match', 'rules'] },
  ),
  checklists: kind<StoredChecklist>('checklists', 'checklist', {
    groupId: plain,
    title: plain,
    items: 'json',
  }),
  layouts: kind<Layout>('layouts', 'layout', { name: plain, fields: 'json' }),
  moments: kind<Moment>('moments', 'moment', {
    staffId: plain,
    studentIds: 'json',
    type: plain,
    occurredOn: plain,
    body: plain,
    visibility: plain,
  }),
  contacts: kind<Contact>('contacts', 'contact', {
    staffId: plain,
    studentIds: 'json',
    channel: plain,
    audience: plain,
    outcome: plain,
  }),
  templates: kind<Template>('templates', 'template', { name: plain, body: plain }),
  promotions: kind<PromotionRecord>('promotions', 'school year', { moved: 'json' }),
  imports: kind<ImportRecord>('imports', 'import', {
    staffId: plain,
    kind: plain,
    summary: 'json',
    undo: 'json',
  }),
  auditEntries: kind<AuditEntry & Stored>('audit_entries', 'log entry', {
    staffId: plain,
    action: plain,
    subjectId: plain,
    detail: 'json',
  }),
};
