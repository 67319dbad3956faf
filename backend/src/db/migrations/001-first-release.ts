import type { Dialect } from '../migrate';

/** Booleans are 0 or 1, instants are epoch milliseconds, and `rev` is the ministry's revision at a row's last write. */
export function firstRelease({ id, bytes, clustered }: Dialect): string[] {
  const table = (name: string, key: string, columns: string, end = ''): string =>
    `create table ${name} (
      ministry_id ${id} not null references ministries (id) on delete cascade, ${columns}, primary key (ministry_id, ${key})
    ) ${end}`;
  const byRevision = (name: string): string => `create index ${name}_by_rev on ${name} (ministry_id, rev)`;
  const record = (name: string, columns: string): string[] => [
    table(
      name,
      'id',
      `id ${id} not null, rev bigint not null, created_at bigint not null, updated_at bigint not null, stamps text not null, ${columns}`,
    ),
    byRevision(name),
  ];
  const element =
    'present smallint not null, stamp bigint not null, stamped smallint not null, rev bigint not null';
  const set = (name: string, key: string, columns: string): string[] => [
    table(name, key, `${element}, ${columns}`),
    byRevision(name),
  ];
  const refers = (column: string, parent: string, how = 'deferrable initially deferred'): string =>
    `foreign key (ministry_id, ${column}) references ${parent} (ministry_id, id) ${how}`;
  const belongs = (column: string, parent: string): string => refers(column, parent, 'on delete cascade');
  const person = 'first_name text not null, last_name text not null, phone text';

  // SQLite wants a table's columns before its keys, which `table` ends with the primary key.
  return [
    `create table secrets (name text primary key, value text not null)`,
    `create table sign_in_attempts (key text primary key, attempts integer not null, since bigint not null)`,
    `create table ministries (
      id ${id} primary key, name text not null, time_zone text not null, region text not null,
      created_at bigint not null, updated_at bigint not null, stamps text not null,
      revision bigint not null, epoch text not null, student_seats integer not null, school_seats integer not null
    )`,

    ...record(
      'staff',
      `${person}, email text not null, role text not null, permissions text not null, active smallint not null`,
    ),
    `create unique index staff_by_email on staff (email)`,
    table(
      'accounts',
      'staff_id',
      `staff_id ${id} not null, password_hash text, queue_key text not null, ${belongs('staff_id', 'staff')}`,
    ),
    table(
      'sessions',
      'id',
      `id ${id} not null, staff_id ${id} not null, token_hash text not null unique, previous_hash text unique,
      by_link smallint not null, created_at bigint not null, used_at bigint not null, ${belongs('staff_id', 'staff')}`,
    ),
    table(
      'links',
      'token_hash',
      `token_hash text not null unique, staff_id ${id} not null, expires_at bigint not null, ${belongs('staff_id', 'staff')}`,
    ),

    ...record('schools', 'seat integer not null, name text not null'),
    ...record(
      'students',
      `seat integer not null, ${person}, email text, preferred_name text, gender text not null, birth_date text, grade smallint,
      school_id ${id}, photo_key text, notes text, active smallint not null, already_attending smallint not null,
      do_not_text smallint not null, ${refers('school_id', 'schools')}`,
    ),
    table(
      'photos',
      'student_id',
      `student_id ${id} not null, key ${id} not null unique, jpeg ${bytes} not null, ${belongs('student_id', 'students')}`,
    ),
    ...record('parents', `${person}, email text, relation text, do_not_text smallint not null`),
    ...set(
      'parent_links',
      'parent_id, student_id',
      `parent_id ${id} not null, student_id ${id} not null, ${belongs('parent_id', 'parents')}, ${belongs('student_id', 'students')}`,
    ),
    ...set(
      'connections',
      'staff_id, student_id',
      `staff_id ${id} not null, student_id ${id} not null, id ${id} not null, since text not null,
      ${belongs('staff_id', 'staff')}, ${belongs('student_id', 'students')}`,
    ),

    ...record('series', 'name text not null'),
    ...record(
      'events',
      `name text not null, start_at bigint not null, end_at bigint not null, location text, note text,
      series_id ${id}, guests integer not null, ${refers('series_id', 'series')}`,
    ),
    // A mark outlives an erased student, so that past headcounts do not change: person_id is no foreign key.
    table(
      'attendance',
      'event_id, person_id',
      `event_id ${id} not null, person_id ${id} not null, ${element}, person_type text not null, marked_by ${id} not null,
      seat integer, grade smallint, school_seat integer, ${belongs('event_id', 'events')}`,
      clustered,
    ),
    table(
      'rolls',
      'event_id',
      `event_id ${id} not null, rev bigint not null, staff integer not null, students ${bytes} not null, ${belongs('event_id', 'events')}`,
    ),
    byRevision('rolls'),

    ...record('groups', 'name text not null, type text not null, match text not null, rules text not null'),
    ...set(
      'group_members',
      'group_id, student_id',
      `group_id ${id} not null, student_id ${id} not null, ${belongs('group_id', 'groups')}, ${belongs('student_id', 'students')}`,
    ),
    ...record(
      'checklists',
      `group_id ${id} not null, title text not null, items text not null, ${belongs('group_id', 'groups')}`,
    ),
    ...set(
      'ticks',
      'checklist_id, item_id, student_id',
      `checklist_id ${id} not null, item_id ${id} not null, student_id ${id} not null, updated_by ${id} not null,
      ${belongs('checklist_id', 'checklists')}, ${belongs('student_id', 'students')}`,
    ),
    ...record('layouts', 'name text not null, fields text not null'),

    ...record(
      'moments',
      `staff_id ${id} not null, student_ids text not null, type text not null, occurred_on text not null,
      body text not null, visibility text not null, ${refers('staff_id', 'staff')}`,
    ),
    ...record(
      'contacts',
      `staff_id ${id} not null, student_ids text not null, channel text not null, audience text not null,
      outcome text not null, ${refers('staff_id', 'staff')}`,
    ),
    ...record('templates', 'name text not null, body text not null'),

    ...record('promotions', 'moved text not null'),
    ...record(
      'imports',
      `staff_id ${id} not null, kind text not null, summary text not null, undo text not null`,
    ),
    ...record(
      'audit_entries',
      `staff_id ${id} not null, action text not null, subject_id ${id}, detail text not null`,
    ),

    table(
      'tombstones',
      'kind, id',
      `kind text not null, id ${id} not null, merged_into ${id}, rev bigint not null`,
      clustered,
    ),
    byRevision('tombstones'),
    table(
      'receipts',
      'staff_id, key',
      `staff_id ${id} not null, key ${id} not null, request text not null, outcome text not null, created_at bigint not null`,
      clustered,
    ),
  ];
}
