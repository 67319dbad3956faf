import type { Member } from '../testing/client';

type Bytes = string | Uint8Array;
const file = (bytes: Bytes) => ({ name: 'upload.csv', bytes });

export const lines = (...rows: string[]) => `${rows.join('\n')}\n`;

export const importRoster = (member: Member, bytes: Bytes, body: object = {}, dryRun?: 'true') =>
  member.call('imports.roster', { file: file(bytes), body, query: { dryRun } });

export const importHistory = (member: Member, bytes: Bytes, body: object = {}, dryRun?: 'true') =>
  member.call('imports.attendance', { file: file(bytes), body, query: { dryRun } });

export const undo = (member: Member, { id }: { id: string | null }) =>
  member.send('imports.remove', { params: { id: id as string } });

export const NOTHING = { students: 0, parents: 0, events: 0, marks: 0 };

const inOrder = <Item>(items: Item[]) =>
  items.sort((a, b) => (JSON.stringify(a) < JSON.stringify(b) ? -1 : 1));

/** The students as a person would compare them: no ids or stamps, schools by name, parents inline. */
export async function rosterOf(member: Member) {
  const schools = (await member.call('schools.list')).items;
  const parents = (await member.call('parents.list')).items;
  return inOrder(
    (await member.call('students.list')).items.map(
      ({ id, ministryId, createdAt, updatedAt, schoolId, photoKey, ...student }) => ({
        ...student,
        school: schools.find((school) => school.id === schoolId)?.name ?? null,
        parents: parents
          .filter(({ studentIds }) => studentIds.includes(id))
          .map(({ firstName, lastName, phone }) => `${firstName} ${lastName} ${phone ?? ''}`.trim())
          .sort(),
      }),
    ),
  );
}

/** Each week's attendance, from the week of `from` to the week of `to`. */
export async function weekly(member: Member, from: string, to: string) {
  return (await member.call('stats.trends', { query: { from, to } })).points.map(
    ({ attendance }) => attendance,
  );
}

/** Everything that an import can touch, to show that a refusal or an undo left it as it was. */
export async function everything(member: Member) {
  const lists = await Promise.all(
    (['students', 'parents', 'schools', 'series', 'events'] as const).map((things) =>
      member.call(`${things}.list`),
    ),
  );
  const events = (await member.call('events.list')).items;
  return {
    lists,
    marks: await Promise.all(events.map(({ id }) => member.call('attendance.list', { params: { id } }))),
  };
}
