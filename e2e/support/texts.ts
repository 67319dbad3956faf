import { devices, type Page } from '@playwright/test';

/** For `test.use`: the app offers `sms:` links only in a phone's browser. */
export const ANDROID_BROWSER = { userAgent: devices['Pixel 7'].userAgent };

/** Collects the `sms:` links that the page follows. This browser has no app to open them with. */
export async function watchTexts(page: Page) {
  const texts: { to: string[]; body: string }[] = [];
  await page.exposeFunction('followedTextLink', (link: string) => {
    const { pathname, searchParams } = new URL(link.replaceAll('+', '%2B'));
    const to = searchParams.get('addresses') ?? decodeURIComponent(pathname);
    texts.push({ to: to.split(','), body: searchParams.get('body') ?? '' });
  });
  await page.addInitScript(`navigation.addEventListener('navigate', (event) => {
    if (!event.destination.url.startsWith('sms:')) return;
    event.preventDefault();
    followedTextLink(event.destination.url);
  })`);
  return texts;
}
