import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

/** The browser's zone is not the ministry's, so a time shown in the wrong one is noticed. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-US',
  timezoneId: 'Asia/Tokyo',
} satisfies BrowserContextOptions;

const ON_PATH = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable', 'microsoft-edge'];
const INSTALLED = [
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  '/Applications/Microsoft Edge.app/Contents/MacOS/Microsoft Edge',
  'C:\\Program Files\\Google\\Chrome\\Application\\chrome.exe',
  'C:\\Program Files (x86)\\Microsoft\\Edge\\Application\\msedge.exe',
];

/** A Chromium on PATH, else an installed Chrome or Edge. Without one, Playwright uses its own download. */
export function installedBrowser(): string | undefined {
  const folders = (process.env.PATH ?? '').split(delimiter);
  return [...ON_PATH.flatMap((name) => folders.map((folder) => join(folder, name))), ...INSTALLED].find(
    existsSync,
  );
}

export function launchOptions(): LaunchOptions {
  return { executablePath: installedBrowser(), args: ['--disable-background-networking'] };
}
