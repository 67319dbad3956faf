import { auditAction } from '@ymd/core/contract/server';
import { expect, it } from 'vitest';
import { plantMinistry, textOf } from './accessMinistry';
import { ACCESS, type Sample } from './accessTable';
import { useServer } from './support';

const api = useServer();
const NAME = 'Zebulonia';
const asCsv = (route: string, part: 'query' | 'body'): Sample => {
  const [, sample] = ACCESS[route];
  return { ...sample, [part]: { ...sample[part], format: 'csv' } };
};

const LOGGED: [route: string, action: string, subject: string | null, detail: object, sample?: Sample][] = [
  ['ministry.export', 'export', null, {}],
  ['reports.ofGroup', 'report', 'group', { rows: 1, printed: false }, asCsv('reports.ofGroup', 'query')],
  ['reports.ofNames', 'report', null, { rows: 1, printed: false }, asCsv('reports.ofNames', 'body')],
  ['reports.logExport', 'report', 'group', { rows: 1, columns: 1 }],
  ['imports.roster', 'import', 'new', { students: 1 }],
  ['imports.attendance', 'import', 'new', { marks: 1 }],
  ['imports.remove', 'importUndone', 'import', {}],
  ['students.remove', 'erase', 'student', {}],
  ['students.merge', 'merge', 'student', {}],
  ['promotions.create', 'promotion', 'new', { archived: 0 }],
  ['promotions.remove', 'promotionUndone', 'promotion', {}],
  ['auth.invite', 'invite', 'new', { admin: false, viewMoments: false }],
  ['staff.link', 'signInLink', 'volunteer', {}],
  ['staff.update', 'permissions', 'volunteer', { admin: true }],
  ['staff.remove', 'accountDeleted', 'volunteer', {}],
];

it('has a case for each kind of entry', () =>
  expect(new Set(LOGGED.map(([, action]) => action))).toEqual(new Set(auditAction.options)));

it.each(LOGGED)(
  'logs %s as %s, with who did it and to what, and no name',
  async (route, action, subject, detail, sample) => {
    const ministry = await plantMinistry(api, NAME);
    const { admin } = ministry;
    const { body } = await ministry.send(admin, route, sample ?? ACCESS[route][1]);
    const subjectId = subject === 'new' ? (body.staff ?? body).id : subject && (await ministry.idOf(subject));
    const log = await admin.send('audit.list');
    expect(log.body.items[0]).toMatchObject({ action, staffId: admin.staff.id, subjectId, detail });
    expect(textOf(log)).not.toMatch(new RegExp(`${NAME}|Ames`));
  },
);

it('logs no refusal, no dry run and no change of a name', async () => {
  const ministry = await plantMinistry(api, NAME);
  const { admin, volunteer } = ministry;
  const before = await admin.call('audit.list');
  await volunteer.send('ministry.export');
  await admin.send('staff.update', { params: { id: admin.staff.id }, body: { role: 'staff' } });
  await admin.call('staff.update', { params: { id: volunteer.staff.id }, body: { firstName: 'Vic' } });
  await ministry.send(admin, 'imports.roster', { ...ACCESS['imports.roster'][1], query: { dryRun: true } });
  expect(await admin.call('audit.list')).toEqual(before);
});
