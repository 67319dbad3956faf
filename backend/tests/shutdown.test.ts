import { once } from 'node:events';
import { Agent, request } from 'node:http';
import { connect } from 'node:net';
import { buffer, json } from 'node:stream/consumers';
import Fastify from 'fastify';
import { expect, it, onTestFinished } from 'vitest';
import { Drain } from '../src/middleware/drain';
import { Client, type Member } from '../testing/client';
import { CUT_OFF, startRollCall } from './crashes/rollCall';
import { emptyPlace, ENGINE, opened, processAt } from './places';

/** A write that the server has begun to take, on a connection that its client will never close. */
async function beginWrite({ url, accessToken }: Member) {
  const agent = new Agent({ keepAlive: true });
  onTestFinished(() => agent.destroy());
  const headers = {
    authorization: `Bearer ${accessToken}`,
    'content-type': 'application/json',
    expect: '100-continue',
  };
  const writing = request(`${url}/students`, { method: 'POST', agent, headers });
  await once(writing, 'continue');
  return writing;
}

it('answers the writes in flight, turns new ones away, and exits with 0 though connections stay open', async () => {
  const place = await emptyPlace(ENGINE);
  const server = await processAt(place);
  const rollCall = await startRollCall(server.url);
  const slow = await beginWrite(rollCall.adminAt(server.url));
  // Browsers open connections before they have anything to ask.
  const silent = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  const hungUp = once(silent, 'close');

  let stopped: Promise<unknown> | undefined;
  await rollCall.run([server.url], (status) => {
    if (rollCall.statuses.length >= 30) stopped ??= server.stop('SIGTERM');
    return status !== 503 && status !== CUT_OFF;
  });
  expect(new Set(rollCall.statuses)).toEqual(new Set([200, 201, 503]));
  server.child.kill('SIGTERM');
  expect((await new Client(server.url).send('health')).body.code).toBe('unavailable');

  const [reply] = await once(slow.end('{"firstName": "Just", "lastName": "In time"}'), 'response');
  const { id } = (await json(reply)) as { id: string };
  expect([reply.statusCode, await stopped, server.errors()]).toEqual([201, 0, '']);
  await hungUp;

  const { url } = await processAt(place);
  await opened(place, (database) => rollCall.check(url, database));
  expect((await rollCall.adminAt(url).call('students.get', { params: { id } })).lastName).toBe('In time');
});

/** More than the buffers between two sockets hold. */
const LARGE = 64 * 1024 * 1024;

async function beginDownload() {
  const [app, drain] = [Fastify({ forceCloseConnections: true }), new Drain()];
  drain.install(app);
  app.get('/', async () => Buffer.alloc(LARGE));
  onTestFinished(() => app.close());
  const [reply] = await once(request(await app.listen({ port: 0, host: '127.0.0.1' })).end(), 'response');
  return { reply, stop: (graceMs: number) => drain.finish(graceMs).then(() => app.close()) };
}

it('lets a slow phone finish a download', async () => {
  const { reply, stop } = await beginDownload();
  const stopped = stop(600_000);
  expect((await buffer(reply)).length).toBe(LARGE);
  await stopped;
});

it('does not wait past its grace for a phone that has stalled', async () => {
  const { reply, stop } = await beginDownload();
  await stop(1);
  await expect(buffer(reply)).rejects.toThrow('aborted');
});
