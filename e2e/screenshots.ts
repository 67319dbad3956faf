// Draws screens with the demo ministry, light and dark, and lists what axe finds on each.
//   npx tsx e2e/screenshots.ts [--width 390] [--height 844] [--out DIR] PATH...
// :student, :parent, :event, :group and :staff in a path become ids, and "PATH > Name" then taps what has that name.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium, type Page } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import { accessibilityProblems, demoAdmin, openAs, startApp } from './support/app';
import { launchOptions, PHONE } from './support/browser';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    width: { type: 'string', default: String(PHONE.viewport.width) },
    height: { type: 'string', default: String(PHONE.viewport.height) },
    out: { type: 'string', default: 'test-results/screenshots' },
  },
});

async function exampleIds(admin: Member): Promise<Record<string, string | undefined>> {
  const { items: students } = await admin.call('students.list');
  return {
    student: students.find(({ active, phone, birthDate }) => active && phone && birthDate)?.id,
    parent: (await admin.call('parents.list')).items[0]?.id,
    event: (await admin.call('events.list')).items
      .sort((a, b) => b.startAt.localeCompare(a.startAt))
      .find(({ studentsPresent }) => studentsPresent > 0)?.id,
    group: (await admin.call('groups.list')).items[0]?.id,
    staff: admin.staff.id,
  };
}

async function settle(page: Page): Promise<void> {
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(700);
}

const app = await startApp();
const browser = await chromium.launch(launchOptions());
try {
  const admin = await demoAdmin(app);
  const ids = await exampleIds(admin);
  const viewport = { width: Number(values.width), height: Number(values.height) };
  const page = await (await browser.newContext({ ...PHONE, viewport })).newPage();
  page.on('pageerror', (error) => console.error(error));
  page.setDefaultTimeout(15_000);

  for (const screen of positionals) {
    const [path = '/', ...taps] = screen.split(' > ');
    await openAs(
      page,
      admin,
      path.replace(/:([a-z]+)/g, (name, kind) => ids[kind] ?? name),
    );
    for (const name of taps) {
      const control = page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true }));
      await control.filter({ visible: true }).last().click();
    }
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({ colorScheme });
      await settle(page);
      const file = join(values.out, `${screen.match(/\w+/g)?.join('-') ?? 'home'}-${colorScheme}.png`);
      await page.screenshot({ path: file });
      console.log([file, ...(await accessibilityProblems(page))].join('\n  '));
    }
  }
} finally {
  await browser.close();
  await app.close();
}
