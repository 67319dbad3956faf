import type { Route } from '@ymd/core/contract/route';
import { routes } from '@ymd/core/contract/routes';
import Fastify from 'fastify';
import { describe, expect, it } from 'vitest';
import { bindRoutes } from '../src/middleware/dispatch';
import { startStandIn } from '../testing/server';
import { addStudent, useServer } from './support';

const api = useServer();

describe('starting', () => {
  const route: Route = { method: 'GET', path: '/ping', summary: 'Ping', access: 'staff' };
  const handlers = { ping: async () => undefined };
  const bind = (ping: Route, given: Partial<typeof handlers>) => () =>
    bindRoutes(Fastify(), api.server, { ping }, given);

  it('refuses a route without a handler', () => {
    expect(bind(route, handlers)).not.toThrow();
    expect(bind(route, {})).toThrow('Route ping has no handler');
  });

  it.each([undefined, 'everyone'])('refuses a route whose access is %s', (access) => {
    expect(bind({ ...route, access } as Route, handlers)).toThrow('Route ping has no access rule');
  });
});

describe('a conditional read', () => {
  it('answers 304 until the data changes', async () => {
    const admin = await api.signUp();
    const headers = { 'if-none-match': String((await admin.send('students.list')).headers.etag) };
    const same = await admin.send('students.list', { headers });
    expect([same.status, same.bytes.length]).toEqual([304, 0]);
    await addStudent(admin);
    const changed = await admin.send('students.list', { headers });
    expect([changed.status, changed.body.items.length]).toEqual([200, 1]);
    expect((await api.anonymous.send('students.list', { headers })).status).toBe(401);
  });

  it('does not let someone keep moments after losing the permission', async () => {
    const admin = await api.signUp();
    const leader = await admin.invite({ permissions: { viewMoments: true } });
    const studentIds = [(await addStudent(admin)).id];
    await admin.call('moments.create', { body: { studentIds, body: 'Talked', visibility: 'staff' } });
    const headers = { 'if-none-match': String((await leader.send('moments.list')).headers.etag) };
    await admin.call('staff.update', {
      params: { id: leader.staff.id },
      body: { permissions: { viewMoments: false } },
    });
    expect(await leader.send('moments.list', { headers })).toMatchObject({
      status: 200,
      body: { items: [] },
    });
  });
});

it('describes every route, and no other, at /openapi.json', async () => {
  const { body } = await api.anonymous.raw<{ paths: object }>('GET', '/openapi.json');
  const described = Object.entries(body.paths).flatMap(([path, methods]) =>
    Object.entries<{ operationId: string }>(methods).map(
      ([method, { operationId }]) => `${operationId} ${method.toUpperCase()} ${path}`,
    ),
  );
  const served = Object.entries(routes).map(
    ([name, { method, path }]) => `${name} ${method} ${path.replace(/:(\w+)/g, '{$1}')}`,
  );
  expect(described.sort()).toEqual(served.sort());
});

describe('security headers', () => {
  it.each(['/health', '/students', '/link', '/app', '/nowhere'])('are on %s', async (path) => {
    const { headers } = await api.anonymous.raw('GET', path, undefined, { origin: 'https://example.org' });
    expect(headers).toMatchObject({ 'x-content-type-options': 'nosniff', 'referrer-policy': 'no-referrer' });
    expect(String(headers['content-security-policy']).split(';')).toEqual(
      expect.arrayContaining([
        "default-src 'self'",
        "connect-src 'self' data: blob:",
        "frame-ancestors 'none'",
      ]),
    );
    expect(headers).not.toHaveProperty('access-control-allow-origin');
  });

  it('keep records and downloads out of caches', async () => {
    const admin = await api.signUp();
    for (const route of ['students.list', 'ministry.export'] as const)
      expect((await admin.send(route)).headers['cache-control']).toBe('no-store');
  });

  it('insist on HTTPS only where the public address has it', async () => {
    const secure = await startStandIn({ env: { PUBLIC_URL: 'https://youth.example.org' } });
    const { headers } = await secure.anonymous.send('health').finally(() => secure.close());
    expect(headers['strict-transport-security']).toMatch(/^max-age=\d+$/);
    expect((await api.anonymous.send('health')).headers).not.toHaveProperty('strict-transport-security');
  });
});
