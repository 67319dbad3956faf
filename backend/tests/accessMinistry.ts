import { randomUUID } from 'node:crypto';
import { PERMISSIONS } from '@ymd/core/contract/access';
import { strFromU8, unzipSync } from 'fflate';
import sharp from 'sharp';
import type { Client, Member, Response } from '../testing/client';
import type { TestServer } from '../testing/server';
import type { Sample } from './accessTable';
import { addEvent, addStudent, mark } from './support';

const picture = await sharp({ create: { width: 8, height: 8, channels: 3, background: 'teal' } })
  .png()
  .toBuffer();

const PLACEHOLDER = /\$(\w+)/g;
export const placeholders = (part: unknown) => [
  ...new Set(Array.from(JSON.stringify(part ?? {}).matchAll(PLACEHOLDER), (match) => match[1])),
];

/** All that a reply shows, with a zip's files opened. */
export const textOf = ({ headers, bytes }: Response<unknown>) =>
  JSON.stringify(headers) +
  (headers['content-type'] === 'application/zip'
    ? Object.values(unzipSync(bytes))
        .map((file) => strFromU8(file))
        .join()
    : bytes.toString());

export type Ministry = Awaited<ReturnType<typeof plantMinistry>>;

/**
 * A ministry whose records are made when a request first names them. Each carries `word` in its text.
 * With `twin`, those that can carry their own id get the id of its record of the same kind.
 */
export async function plantMinistry(
  api: TestServer,
  word: string,
  twin?: { idOf(kind: string): Promise<string> },
) {
  const admin = await api.signUp({ lastName: word });
  const volunteer = await admin.invite({ lastName: word });
  const made = new Map([['volunteer', Promise.resolve(volunteer.staff.id)]]);
  const idOf = (kind: string): Promise<string> => {
    if (!made.has(kind)) made.set(kind, Promise.resolve(twin?.idOf(kind)).then(makers[kind]));
    return made.get(kind);
  };

  /** Sends a sample, with each placeholder filled by `source`. */
  async function send(who: Client, route: string, sample: Sample = {}, source = idOf) {
    const ids = new Map<string, string>();
    for (const kind of placeholders(sample)) ids.set(kind, await source(kind));
    const input = JSON.parse(JSON.stringify(sample).replace(PLACEHOLDER, (_, kind) => ids.get(kind)));
    if (input.file?.bytes === 'picture') input.file.bytes = picture;
    return who.send(route as never, input);
  }

  const make =
    (who: Member, route: string, sample: Sample, pick = (reply): string => reply.id) =>
    async () => {
      const { status, body } = await send(who, route, sample);
      if (status >= 300) throw new Error(`${route} answered ${status}: ${JSON.stringify(body)}`);
      return pick(body);
    };
  const add =
    (things: string, body: object, who = admin) =>
    (id?: string) =>
      make(who, `${things}.create`, { body: { ...body, id } })();
  const studentIds = ['$student'];
  const name = word;

  const makers: Record<string, (id?: string) => string | Promise<string>> = {
    admin: () => admin.staff.id,
    volunteer: async () => (await admin.invite()).staff.id,
    adminEmail: () => admin.staff.email,
    newEmail: () => `${randomUUID()}@example.org`,
    refreshToken: () => admin.session.refreshToken,
    linkToken: make(admin, 'staff.link', { params: { id: '$volunteer' } }, (reply) => reply.token),
    student: async (id) => (await addStudent(admin, { id, lastName: word, notes: word, grade: 8 })).id,
    duplicate: add('students', { firstName: 'Sammy', lastName: word }),
    photo: make(
      admin,
      'photos.upload',
      { params: { id: '$student' }, file: { name: 'photo.png', bytes: 'picture' } },
      (reply) => reply.photoKey,
    ),
    parent: add('parents', { firstName: 'Jo', lastName: word, studentIds }),
    school: add('schools', { name }),
    connection: add('connections', { studentId: '$student' }, volunteer),
    adminConnection: add('connections', { studentId: '$student' }),
    promotion: add('promotions', {}),
    series: add('series', { name }),
    event: async (id) => {
      const event = await addEvent(admin, '2026-10-07', { id, name, seriesId: await idOf('series') });
      await mark(admin, event, [{ id: await idOf('student') }]);
      return event.id;
    },
    moment: add('moments', { studentIds, body: word }, volunteer),
    sharedMoment: add('moments', { studentIds, body: word, visibility: 'staff' }),
    call: add('contacts', { studentIds, channel: 'call' }, volunteer),
    adminCall: add('contacts', { studentIds, channel: 'call' }),
    template: add('templates', { name, body: word }),
    group: add('groups', { name, type: 'managed', memberIds: studentIds }),
    smartGroup: add('groups', {
      name: `${word} by rule`,
      type: 'smart',
      rules: [{ field: 'grade', op: 'gte', value: 6 }],
    }),
    checklist: add('checklists', { groupId: '$group', title: word }),
    item: make(admin, 'checklists.get', { params: { id: '$checklist' } }, (reply) => reply.items[0].id),
    layout: add('layouts', { name, fields: ['grade'] }),
    import: make(admin, 'imports.roster', {
      file: { name: 'roster.csv', bytes: `First name,Last name\nIvy,${word}\n` },
    }),
  };

  return {
    admin,
    volunteer,
    idOf,
    send,
    /** From now on a placeholder stands for this record or, without an id, for a new one. */
    replace: (kind: string, id?: string) =>
      void (id ? made.set(kind, Promise.resolve(id)) : made.delete(kind)),
    async fill() {
      for (const kind of Object.keys(makers)) await idOf(kind);
    },
    /** Gives the volunteer exactly these permissions. */
    grant: (held: readonly string[]) =>
      admin.call('staff.update', {
        params: { id: volunteer.staff.id },
        body: {
          permissions: Object.fromEntries(PERMISSIONS.map((each) => [each, held.includes(each)])),
        },
      }),
  };
}
