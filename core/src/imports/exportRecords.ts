import type { Gathering, Snapshot } from '../attendance/snapshot';
import { type Day, isoDay } from '../calendar/days';
import type { Moment, Template } from '../contract/care';
import type { Layout } from '../contract/reports';
import type { AuditEntry } from '../contract/server';
import { groupMembers } from '../groups/members';
import { byId } from '../memo';
import { type Columns, phoneCell, type Piece, rowsOf, tableFile, yesNo } from './exportTable';
import { fullName } from './personNames';

/** What a ministry holds besides its snapshot. */
interface OtherRecords {
  staffPresent: (eventId: string) => Promise<string[]>;
  moments: readonly Moment[];
  templates: readonly Template[];
  layouts: readonly Layout[];
  auditLog: readonly (AuditEntry & { createdAt: string })[];
}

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

function* peopleFiles(snapshot: Snapshot, { moments }: OtherRecords): Generator<Piece> {
  const { students, student, staff } = peopleColumns(snapshot);
  const person: Columns<Snapshot['parents' | 'staff'][number]> = {
    'First name': ({ firstName }) => firstName,
    'Last name': ({ lastName }) => lastName,
    Phone: ({ phone }) => phoneCell(phone, snapshot),
    Email: ({ email }) => email,
    ID: ({ id }) => id,
  };
  yield* tableFile('parents.csv', snapshot.parents, {
    ...person,
    Relation: ({ relation }) => relation,
    'Do not text': ({ doNotText }) => yesNo(doNotText),
    ...students,
  });
  yield* tableFile('staff.csv', snapshot.staff, {
    ...person,
    Role: ({ role }) => role,
    Permissions: ({ permissions }) =>
      Object.entries(permissions)
        .flatMap(([name, held]) => (held ? name : []))
        .join(' '),
    Active: ({ active }) => yesNo(active),
  });
  yield* tableFile('connections.csv', snapshot.connections, {
    ...staff,
    ...student,
    Since: ({ since }) => since,
  });
  yield* tableFile('moments.csv', moments, {
    Date: ({ occurredOn }) => occurredOn,
    Type: ({ type }) => type,
    Text: ({ body }) => body,
    Visibility: ({ visibility }) => visibility,
    ...students,
    ...staff,
  });
  yield* tableFile('contacts.csv', snapshot.contacts, {
    When: ({ createdAt }) => createdAt,
    Channel: ({ channel }) => channel,
    Audience: ({ audience }) => audience,
    Outcome: ({ outcome }) => outcome,
    ...students,
    ...staff,
  });
}

function* groupFiles(snapshot: Snapshot, today: Day): Generator<Piece> {
  const { student, staff } = peopleColumns(snapshot);
  const groupName = ({ groupId }: { groupId: string }): string | undefined =>
    byId(snapshot.groups).get(groupId)?.name;
  yield* tableFile('groups.csv', snapshot.groups, {
    ...NAMED,
    Type: ({ type }) => type,
    Match: ({ match }) => match,
    Rules: ({ type, rules }) => (type === 'smart' ? JSON.stringify(rules) : null),
  });
  const members = snapshot.groups.flatMap(({ id: groupId, type, memberIds }) =>
    (type === 'smart' ? groupMembers(snapshot, groupId, today).map(({ id }) => id) : memberIds).map(
      (studentId) => ({ groupId, studentId }),
    ),
  );
  yield* tableFile('group-members.csv', members, {
    Group: groupName,
    'Group ID': ({ groupId }) => groupId,
    ...student,
  });
  const items = snapshot.checklists.flatMap(({ groupId, title, items }) =>
    items.map((item) => ({ ...item, groupId, title })),
  );
  const item: Columns<(typeof items)[number]> = {
    Group: groupName,
    Checklist: ({ title }) => title,
    Item: ({ text }) => text,
    'Item ID': ({ id }) => id,
  };
  yield* tableFile('checklists.csv', items, item);
  const ticks = snapshot.ticks.flatMap((tick) => {
    const ticked = byId(items).get(tick.itemId);
    return ticked && tick.done ? { ...ticked, ...tick, staffId: tick.updatedBy } : [];
  });
  yield* tableFile('checklist-ticks.csv', ticks, {
    ...item,
    ...student,
    When: ({ updatedAt }) => updatedAt,
    ...staff,
  });
}

async function* staffPresentFile(snapshot: Snapshot, { staffPresent }: OtherRecords): AsyncGenerator<Piece> {
  const name = 'staff-present.csv';
  const columns: Columns<{ event: Gathering; date: string; staffId: string }> = {
    Date: ({ date }) => date,
    'Event name': ({ event }) => event.name,
    'Event ID': ({ event }) => event.id,
    ...peopleColumns(snapshot).staff,
  };
  yield* tableFile(name, [], columns);
  for (const event of snapshot.gatherings) {
    if (event.roll.staff === 0) continue;
    const date = isoDay(event.day);
    const marks = (await staffPresent(event.id)).map((staffId) => ({ event, date, staffId }));
    yield [name, rowsOf(marks, columns)];
  }
}

/** The files of the full export other than the two that can be imported. */
export async function* recordFiles(
  snapshot: Snapshot,
  today: Day,
  others: OtherRecords,
): AsyncGenerator<Piece> {
  const { staff } = peopleColumns(snapshot);
  yield* tableFile('ministry.csv', [snapshot.ministry], {
    ...NAMED,
    'Time zone': ({ timeZone }) => timeZone,
    Region: ({ region }) => region,
  });
  yield* tableFile('schools.csv', snapshot.schools, NAMED);
  yield* tableFile('series.csv', snapshot.series, NAMED);
  yield* tableFile('events.csv', snapshot.gatherings, {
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
  });
  yield* staffPresentFile(snapshot, others);
  yield* peopleFiles(snapshot, others);
  yield* groupFiles(snapshot, today);
  yield* tableFile('text-templates.csv', others.templates, { ...NAMED, Text: ({ body }) => body });
  yield* tableFile('report-layouts.csv', others.layouts, {
    ...NAMED,
    Columns: ({ fields }) => fields.join(' '),
  });
  yield* tableFile('activity-log.csv', others.auditLog, {
    When: ({ createdAt }) => createdAt,
    Action: ({ action }) => action,
    ...staff,
    'Subject ID': ({ subjectId }) => subjectId,
    Detail: ({ detail }) => JSON.stringify(detail),
  });
}
