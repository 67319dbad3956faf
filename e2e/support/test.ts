import { test as base, expect, type BrowserContext, type Page } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import type { TestOptions, TestServer } from '@ymd/backend/testing/server';
import { accessibilityProblems, demoAdmin, startApp } from './app';

interface Fixtures {
  /** Set with `test.use`. */
  serverOptions: TestOptions;
  /** This test's own server. */
  server: TestServer;
  /** The admin of an empty ministry on it, who is also an API client. */
  admin: Member;
  /** The admin of the demo ministry on it, which takes a few seconds to make. */
  demo: Member;
  /** Another phone: a page that shares nothing with the first. */
  secondPage: Page;
}

async function failingOnPageErrors(context: BrowserContext, run: () => Promise<void>) {
  const errors: string[] = [];
  context.on('weberror', (failure) => errors.push(failure.error().stack ?? String(failure.error())));
  await run();
  expect(errors, 'uncaught errors in the page').toEqual([]);
}

export const test = base.extend<Fixtures>({
  serverOptions: [{}, { option: true }],
  server: async ({ serverOptions }, use) => {
    const server = await startApp(serverOptions);
    await use(server);
    await server.close();
  },
  admin: async ({ server }, use) => use(await server.signUp()),
  demo: async ({ server }, use) => use(await demoAdmin(server)),
  context: ({ context }, use) => failingOnPageErrors(context, () => use(context)),
  secondPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await failingOnPageErrors(context, async () => use(await context.newPage()));
    await context.close();
  },
});

/** Polls, so that a sheet or toast caught halfway through its animation is not held against the screen. */
export async function expectAccessible(page: Page) {
  await expect.poll(() => accessibilityProblems(page)).toEqual([]);
}

export { expect };
