import { fileURLToPath } from 'node:url';
import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { seedDemo } from '@ymd/backend/demo/seed';
import { type Member, signIn } from '@ymd/backend/testing/client';
import { EXAMPLE_NOW, startServer, type TestOptions, type TestServer } from '@ymd/backend/testing/server';
import { SERVER_TIME_HEADER } from '@ymd/core/contract/server';

/** The real server on a free port and a new database, serving the browser build. Its clock starts at EXAMPLE_NOW. */
export function startApp(options: TestOptions = {}): Promise<TestServer> {
  const browserBuild = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
  return startServer({ now: EXAMPLE_NOW, browserBuild, ...options });
}

/** Playwright's own clock gives a Date that cannot be extended, which breaks the dates that carry a zone. */
const shiftedDate = (offset: number): string => `
  globalThis.Date = class extends (globalThis.RealDate ??= Date) {
    constructor(...parts) { super(...(parts.length > 0 ? parts : [Date.now()])); }
    static now() { return RealDate.now() + ${offset}; }
  };`;

/** Opens a screen, such as `/sign-in`, with the browser's clock set to the server's. */
export async function visit(page: Page, serverUrl: string, path: string): Promise<void> {
  const now = (await fetch(`${serverUrl}/health`)).headers.get(SERVER_TIME_HEADER);
  await page.addInitScript(shiftedDate(Number(now) - Date.now()));
  await page.goto(`${serverUrl}/app${path}`);
}

/** Opens a screen as someone who is signed in. The page and the member share one sign-in. */
export async function openAs(page: Page, member: Member, path = '/'): Promise<void> {
  const { staff, ministry, ...tokens } = member.session;
  await page.goto(`${member.url}/health`);
  await page.evaluate(
    (secrets) =>
      Object.entries(secrets).forEach(([key, value]) => sessionStorage.setItem(`secret.${key}`, value)),
    { server: member.url, tokens: JSON.stringify(tokens), profile: JSON.stringify({ staff, ministry }) },
  );
  await visit(page, member.url, path);
}

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];

/** What axe finds against WCAG 2.1 AA on the page as it is now, a line each. */
export async function accessibilityProblems(page: Page, onlyRule?: string): Promise<string[]> {
  // The app has no frames, which spares axe a second page for each check.
  const axe = new AxeBuilder({ page }).setLegacyMode();
  const { violations } = await (onlyRule ? axe.withRules(onlyRule) : axe.withTags(WCAG_AA)).analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
}

/** Fills a server with the demo ministry, three years up to its clock's today, and gives the admin. */
export async function demoAdmin({ server, url }: TestServer): Promise<Member> {
  const { email, password } = await seedDemo(server);
  return signIn(url, email, password);
}
