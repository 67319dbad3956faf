import { readdirSync } from 'node:fs';
import type { Page } from '@playwright/test';
import { accessibilityProblems } from './support/app';
import { findExamples, lengthenNames } from './support/examples';
import { layoutProblems, setTextSize } from './support/layout';
import { SCREENS, Tour } from './support/screens';
import { expect, test } from './support/test';
import { ANDROID_BROWSER } from './support/texts';

test.describe.configure({ mode: 'parallel', timeout: 600_000 });
test.use({ ...ANDROID_BROWSER, contextOptions: { reducedMotion: 'reduce' } });

/** What `check` finds on each screen, by route. A screen that did not show its content counts too. */
async function sweep(page: Page, tour: Tour, check: () => Promise<string[]>) {
  const found: Record<string, string[]> = {};
  const seen = new Set<string>();
  for (const [route, screen] of Object.entries(SCREENS)) {
    await tour.open(screen);
    await tour.settle();
    const text = await page.locator('body').innerText();
    const missing = route !== '+not-found' && /Nothing here|Couldn’t load|Not allowed/.test(text);
    const problems = missing || seen.has(text) ? [`did not open: ${text.slice(0, 100)}`] : await check();
    seen.add(text);
    if (problems.length > 0) found[route] = problems;
  }
  return found;
}

test('every route file has an address in the list of screens', () => {
  const routes = readdirSync(new URL('../mobile/app', import.meta.url), { recursive: true, encoding: 'utf8' })
    .filter((file) => file.endsWith('.tsx') && !file.endsWith('_layout.tsx'))
    .map((file) => file.replaceAll('\\', '/').replace('.tsx', ''));
  expect(Object.keys(SCREENS).sort()).toEqual(routes.sort());
});

test('axe finds nothing on any screen, light or dark', async ({ page, demo }) => {
  const tour = new Tour(page, demo, await findExamples(demo));
  const inTheme = async (colorScheme: 'light' | 'dark', onlyRule?: string) => {
    await page.emulateMedia({ colorScheme });
    await tour.settle();
    return accessibilityProblems(page, onlyRule);
  };
  const check = async () => [...(await inTheme('light')), ...(await inTheme('dark', 'color-contrast'))];
  expect(await sweep(page, tour, check)).toEqual({});
});

test('nothing is cut off at 320 wide, with long names and 200% text', async ({ page, demo }) => {
  const examples = await findExamples(demo);
  await lengthenNames(demo, examples);
  await page.setViewportSize({ width: 320, height: 1200 });
  await setTextSize(page, 200);
  expect(await sweep(page, new Tour(page, demo, examples), () => layoutProblems(page))).toEqual({});
});

test('the layout check notices enlarged text that does not fit', async ({ page, admin }) => {
  await setTextSize(page, 200);
  await new Tour(page, admin, {}).open('/more');
  const label = page.getByText('Parents', { exact: true });
  await expect(label).toHaveCSS('font-size', '34px');
  await label.evaluate(({ style }) => void (style.width = '60px'));
  expect(await layoutProblems(page)).toEqual(['no room for "Parents": Parents']);
  await label.evaluate(({ style }) => void (style.cssText += 'width: 200px; margin-left: 300px'));
  expect(await layoutProblems(page)).toEqual(['cut off: Parents']);
});
