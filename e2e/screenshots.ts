// Draws screens with the demo ministry, and lists what is cut off on each. LOOK.md has the options.
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { chromium } from '@playwright/test';
import { accessibilityProblems, demoAdmin, startApp } from './support/app';
import { launchOptions, PHONE } from './support/browser';
import { type Picture, saveContactSheets } from './support/contactSheet';
import { findExamples, lengthenNames } from './support/examples';
import { layoutProblems, setTextSize } from './support/layout';
import { SCREENS, Tour } from './support/screens';
import { ANDROID_BROWSER } from './support/texts';

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: {
    all: { type: 'boolean' },
    only: { type: 'string' },
    width: { type: 'string', default: String(PHONE.viewport.width) },
    height: { type: 'string', default: String(PHONE.viewport.height) },
    text: { type: 'string', default: '100' },
    long: { type: 'boolean' },
    state: { type: 'string', default: 'full' },
    theme: { type: 'string', default: 'light,dark' },
    volunteer: { type: 'boolean' },
    axe: { type: 'boolean' },
    out: { type: 'string', default: 'test-results/screenshots' },
  },
});
const { state } = values;
const STATES = ['full', 'empty', 'loading', 'failed'];
if (!STATES.includes(state)) throw new Error(`--state is one of ${STATES.join(', ')}`);
const themes = values.theme.split(',') as ('light' | 'dark')[];
const viewport = { width: Number(values.width), height: Number(values.height) };
const listed = Object.entries(SCREENS).flatMap(([route, screen]) =>
  values.all || (values.only && new RegExp(values.only).test(route)) ? screen : [],
);

const app = await startApp();
const browser = await chromium.launch(launchOptions());
try {
  const admin = state === 'empty' ? await app.signUp() : await demoAdmin(app);
  const examples = await findExamples(admin);
  if (values.long) await lengthenNames(admin, examples);
  const member = values.volunteer ? await admin.invite() : admin;

  const phone = viewport.width < 700 && ANDROID_BROWSER;
  const page = await browser.newPage({ ...PHONE, ...phone, viewport, reducedMotion: 'reduce' });
  page.on('pageerror', (error) => console.error(error));
  page.setDefaultTimeout(20_000);
  await setTextSize(page, Number(values.text));
  const unanswered = state === 'loading' || state === 'failed';
  if (unanswered)
    await page.route(/:\d+\/(?!app|health)/, (request) => (state === 'failed' ? request.abort() : undefined));

  const tour = new Tour(page, member, examples);
  const pictures: Picture[] = [];
  const screens = [...listed.filter((screen) => !(unanswered && screen.includes(' > '))), ...positionals];
  for (const screen of screens.filter((screen) => tour.canOpen(screen))) {
    if (unanswered) await tour.restart();
    await tour.open(screen).catch(({ message }) => console.error(screen, message));
    await (state === 'loading' ? page.waitForTimeout(500) : tour.settle());
    for (const colorScheme of themes) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(150);
      const path = join(values.out, `${screen.match(/\w+/g)?.join('-') ?? 'home'}-${colorScheme}.png`);
      pictures.push({ caption: screen, png: await page.screenshot({ path }) });
      const problems = [
        ...(colorScheme === themes[0] ? await layoutProblems(page) : []),
        ...(values.axe ? await accessibilityProblems(page) : []),
      ];
      if (problems.length > 0) console.log([path, ...problems].join('\n  '));
    }
  }
  console.log((await saveContactSheets(browser, pictures, viewport, join(values.out, 'sheet'))).join('\n'));
} finally {
  await browser.close();
  await app.close();
}
