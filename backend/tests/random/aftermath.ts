import type { Route } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import { FIELDS } from '@ymd/core/reports/fields';
import type { Member } from '../../testing/client';
import { ACCESS } from '../accessTable';

type Row = Record<string, unknown> & { id: string };

const withMethod = (method: string) =>
  Object.entries<Route>(routes).filter(([, route]) => route.method === method);

/** The records that an address such as `/students/:id/groups` can be about. */
async function recordsAt(admin: Member, path: string): Promise<Row[]> {
  return (await admin.raw<{ items?: Row[] }>('GET', path.split('/:id')[0])).body.items ?? [];
}

const QUERIES: Record<string, object[]> = {
  'stats.trends': ['grade', 'school', 'gender', 'series'].map((by) => ({ by })),
  'stats.names': [{ figure: 'came' }],
  'reports.ofGroup': ['json', 'csv'].map((format) => ({
    format,
    fields: Object.keys(FIELDS),
    from: '1900-01-01',
  })),
};

/** Reads every record through every GET route, and lists the reads that fail. */
export async function failedReads(admin: Member): Promise<string[]> {
  const students = await recordsAt(admin, '/students');
  const failed = [];
  for (const [name, { path }] of withMethod('GET')) {
    const targets = path.includes('/:id')
      ? (await recordsAt(admin, path)).flatMap(({ id }) =>
          path.includes(':studentId')
            ? students.slice(0, 1).map((student) => ({ id, studentId: student.id }))
            : { id },
        )
      : name === 'media.get'
        ? students.flatMap(({ photoKey }) => (photoKey ? { key: photoKey } : []))
        : [ACCESS[name]?.[1]?.params];
    for (const params of targets)
      for (const query of QUERIES[name] ?? [{}]) {
        const { status, body } = await admin.send(name as never, { params, query } as never);
        if (status !== 200) failed.push(`${name} answered ${status}: ${JSON.stringify(body)}`);
      }
  }
  return failed;
}

/** Saves every record again just as it was read, as a form does, and lists those that are refused. */
export async function refusedSaves(admin: Member): Promise<string[]> {
  const refused = [];
  for (const [name, { path }] of withMethod('PATCH').filter(([, { path }]) => path.endsWith('/:id')))
    for (const record of await recordsAt(admin, path)) {
      const { status, body } = await admin.send(
        name as never,
        { params: { id: record.id }, body: record } as never,
      );
      if (status !== 200) refused.push(`${name} refused its own record: ${JSON.stringify(body)}`);
    }
  return refused;
}
