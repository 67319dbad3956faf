import { join } from 'node:path';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import type { Member } from '@ymd/backend/testing/client';
import type * as StandIn from '@ymd/backend/testing/server';
import { act, cleanupAsync, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';
import { listKey } from '@/lib/queryKeys';
import { useQueue } from '@/stores/queue';
import { account, publicApi, signIn, useSession } from '@/stores/session';
import { restartStores } from '../fakes/memory';

const nodeRequire = process.getBuiltinModule('node:module').createRequire(__filename);
const loading: Promise<typeof StandIn> = nodeRequire('./loadStandIn.js');

configure({ asyncUtilTimeout: 45_000 });
// Real replies arrive when they will, so no test could wrap every update in act().
beforeAll(() => void Object.assign(globalThis, { IS_REACT_ACT_ENVIRONMENT: false }));

/** A new stand-in API for each test, its clock starting at noon on Wednesday 14 October 2026 in Chicago. */
export function standIn(options: StandIn.TestOptions = {}) {
  const server = {} as StandIn.TestServer;
  beforeEach(async () => {
    const { startStandIn, EXAMPLE_NOW } = await loading;
    Object.assign(server, await startStandIn({ now: EXAMPLE_NOW, ...options }));
  });
  afterEach(async () => {
    await quit();
    await server.close();
  });
  return server;
}

/** Ends the app's process. The disk and the keychain stay. */
async function quit() {
  await cleanupAsync();
  if (useSession.getState().signedIn) account().close([]);
}

/** Starts the real app from what is on the phone: signed out at first, and as it was left on a relaunch. */
export async function launch(path = '/') {
  await quit();
  restartStores();
  onlineManager.setOnline(true);
  focusManager.setFocused(true);
  renderRouter(join(__dirname, '../../app'), { initialUrl: path });
  // renderRouter turns on fake timers, under which no request would ever finish.
  await act(async () => {
    jest.runOnlyPendingTimers();
    jest.useRealTimers();
  });
}

/** Starts the app signed in. The phone and the member share one sign-in. */
export async function openAs(member: Member, path = '/') {
  await quit();
  restartStores();
  // A real sign-in's reply would have set the phone's clock.
  await publicApi(member.url).call('health');
  signIn(member.url, member.session);
  await launch(path);
}

export async function press(name: string | RegExp, role = 'button') {
  const control = await screen.findByRole(role, { name });
  await act(async () => fireEvent.press(control));
}

export async function type(label: string | RegExp, text: string) {
  const field = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(field, text));
}

/** Waits until the server has taken or refused every write that can be sent. */
export function allSent() {
  return waitFor(() => expect(useQueue.getState().pending).toEqual([]));
}

/** Waits until the phone holds the lists that it needs without a signal. */
export function prefetched() {
  return waitFor(() => expect(account().queryClient.getQueryData(listKey('moments.list'))).toBeDefined());
}
