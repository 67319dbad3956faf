import type { Gathering, Snapshot } from '../attendance/snapshot';
import { type Day, isoDay } from '../calendar/days';
import type { Moment, Template } from '../contract/care';
import type { Layout } from '../contract/reports';
import type { AuditEntry } from '../contract/server';
import { groupMembers } from '../groups/members';
import { byId } from '../memo';
import { type Columns, phoneCell, tableCsv, yesNo } from './exportRoster';
import { fullName } from './personNames';

/** What a ministry holds besides its snapshot. */
export interface OtherRecords {
  staffMarks: { event: Gathering; staffId: string }[];
  moments: readonly Moment[];
  templates: readonly Template[];
  layouts: readonly Layout[];
  auditLog: readonly (AuditEntry & { createdAt: string })[];
}

type File = [name: string, text: string];

/** The columns that name a record's people, with ids beside the names so that the files can be joined. */
function peopleColumns(snapshot: Snapshot): {
  students: Columns<{ studentIds: readonly string[] }>;
  student: Columns<{ studentId: string }>;
  staff: Columns<{ staffId: string }>;
} {
  const nameIn = (people: Snapshot['students' | 'staff'], id: string): string => {
    const person = byId<(typeof people)[number]>(people).get(id);
    return person ? fullName(person) : '';
  };
  return {
    students: {
      Students: ({ studentIds }) => studentIds.map((id) => nameIn(snapshot.students, id)).join(', '),
      'Student IDs': ({ studentIds }) => studentIds.join(' '),
    },
    student: {
      Student: ({ studentId }) => nameIn(snapshot.students, studentId),
      'Student ID': ({ studentId }) => studentId,
    },
    staff: {
      'Staff member': ({ staffId }) => nameIn(snapshot.staff, staffId),
      'Staff ID': ({ staffId }) => staffId,
    },
  };
}

const NAMED: Columns<{ id: string; name: string }> = { Name: ({ name }) => name, ID: ({ id }) => id };

function* peopleFiles(snapshot: Snapshot, { moments }: OtherRecords): Generator<File> {
  const { students, student, staff } = peopleColumns(snapshot);
  const person: Columns<Snapshot['parents' | 'staff'][number]> = {
    'First name': ({ firstName }) => firstName,
    'Last name': ({ lastName }) => lastName,
    Phone: ({ phone }) => phoneCell(phone, snapshot),
    Email: ({ email }) => email,
    ID: ({ id }) => id,
  };
  yield [
    'parents.csv',
    tableCsv(snapshot.parents, {
      ...person,
      Relation: ({ relation }) => relation,
      'Do not text': ({ doNotText }) => yesNo(doNotText),
      ...students,
    }),
  ];
  yield [
    'staff.csv',
    tableCsv(snapshot.staff, {
      ...person,
      Role: ({ role }) => role,
      Permissions: ({ permissions }) =>
        Object.entries(permissions)
          .flatMap(([name, held]) => (held ? name : []))
          .join(' '),
      Active: ({ active }) => yesNo(active),
    }),
  ];
  yield [
    'connections.csv',
    tableCsv(snapshot.connections, { ...staff, ...student, Since: ({ since }) => since }),
  ];
  yield [
    'moments.csv',
    tableCsv(moments, {
      Date: ({ occurredOn }) => occurredOn,
      Type: ({ type }) => type,
      Text: ({ body }) => body,
      Visibility: ({ visibility }) => visibility,
      ...students,
      ...staff,
    }),
  ];
  yield [
    'contacts.csv',
    tableCsv(snapshot.contacts, {
      When: ({ createdAt }) => createdAt,
      Channel: ({ channel }) => channel,
      Audience: ({ audience }) => audience,
      Outcome: ({ outcome }) => outcome,
      ...students,
      ...staff,
    }),
  ];
}

function* groupFiles(snapshot: Snapshot, today: Day): Generator<File> {
  const { student, staff } = peopleColumns(snapshot);
  const groupName = ({ groupId }: { groupId: string }): string | undefined =>
    byId(snapshot.groups).get(groupId)?.name;
  yield [
    'groups.csv',
    tableCsv(snapshot.groups, {
      ...NAMED,
      Type: ({ type }) => type,
      Match: ({ match }) => match,
      Rules: ({ type, rules }) => (type === 'smart' ? JSON.stringify(rules) : null),
    }),
  ];
  const members = snapshot.groups.flatMap(({ id: groupId, type, memberIds }) =>
    (type === 'smart' ? groupMembers(snapshot, groupId, today).map(({ id }) => id) : memberIds).map(
      (studentId) => ({ groupId, studentId }),
    ),
  );
  yield [
    'group-members.csv',
    tableCsv(members, { Group: groupName, 'Group ID': ({ groupId }) => groupId, ...student }),
  ];
  const items = snapshot.checklists.flatMap(({ groupId, title, items }) =>
    items.map((item) => ({ ...item, groupId, title })),
  );
  const item: Columns<(typeof items)[number]> = {
    Group: groupName,
    Checklist: ({ title }) => title,
    Item: ({ text }) => text,
    'Item ID': ({ id }) => id,
  };
  yield ['checklists.csv', tableCsv(items, item)];
  const ticks = snapshot.ticks.flatMap((tick) => {
    const ticked = byId(items).get(tick.itemId);
    return ticked && tick.done ? { ...ticked, ...tick, staffId: tick.updatedBy } : [];
  });
  yield [
    'checklist-ticks.csv',
    tableCsv(ticks, { ...item, ...student, When: ({ updatedAt }) => updatedAt, ...staff }),
  ];
}

/** The files of the full export other than the two that can be imported. */
export function* recordFiles(snapshot: Snapshot, others: OtherRecords, today: Day): Generator<File> {
  const { staff } = peopleColumns(snapshot);
  yield [
    'ministry.csv',
    tableCsv([snapshot.ministry], {
      ...NAMED,
      'Time zone': ({ timeZone }) => timeZone,
      Region: ({ region }) => region,
    }),
  ];
  yield ['schools.csv', tableCsv(snapshot.schools, NAMED)];
  yield ['series.csv', tableCsv(snapshot.series, NAMED)];
  yield [
    'events.csv',
    tableCsv(snapshot.gatherings, {
      ...NAMED,
      Date: ({ day }) => isoDay(day),
      Starts: ({ startAt }) => startAt,
      Ends: ({ endAt }) => endAt,
      Series: ({ seriesId }) => byId(snapshot.series).get(seriesId ?? '')?.name,
      Location: ({ location }) => location,
      Note: ({ note }) => note,
      'Students present': ({ roll }) => roll.seats.length,
      Guests: ({ guests }) => guests,
      'Staff present': ({ roll }) => roll.staff,
    }),
  ];
  yield [
    'staff-present.csv',
    tableCsv(others.staffMarks, {
      Date: ({ event }) => isoDay(event.day),
      'Event name': ({ event }) => event.name,
      'Event ID': ({ event }) => event.id,
      ...staff,
    }),
  ];
  yield* peopleFiles(snapshot, others);
  yield* groupFiles(snapshot, today);
  yield ['text-templates.csv', tableCsv(others.templates, { ...NAMED, Text: ({ body }) => body })];
  yield [
    'report-layouts.csv',
    tableCsv(others.layouts, { ...NAMED, Columns: ({ fields }) => fields.join(' ') }),
  ];
  yield [
    'activity-log.csv',
    tableCsv(others.auditLog, {
      When: ({ createdAt }) => createdAt,
      Action: ({ action }) => action,
      ...staff,
      'Subject ID': ({ subjectId }) => subjectId,
      Detail: ({ detail }) => JSON.stringify(detail),
    }),
  ];
}
