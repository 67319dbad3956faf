import type { Page, Request } from '@playwright/test';
import type { Member } from '@ymd/backend/testing/client';
import { openAs, visit } from './app';
import type { Examples } from './examples';

/**
 * An address for each route file in mobile/app. `:student` and the like become the demo's ids, and
 * "ADDRESS > Name" then taps what has that name, or matches it when written /like this/.
 */
export const SCREENS: Record<string, string> = {
  '(auth)/sign-in': '/sign-in',
  '(auth)/create-ministry': '/create-ministry',
  link: '/link?token=example',
  '+not-found': '/nowhere',
  '(tabs)/index': '/',
  '(tabs)/students': '/students',
  '(tabs)/events': '/events',
  '(tabs)/groups': '/groups',
  '(tabs)/stats': '/stats',
  '(tabs)/more': '/more',
  'students/new': '/students/new',
  'students/[id]/index': '/students/:student',
  'students/[id]/edit': '/students/:student/edit',
  'students/[id]/merge': '/students/:student/merge',
  'parents/index': '/parents',
  'parents/new': '/parents/new',
  'parents/[id]': '/parents/:parent',
  schools: '/schools',
  birthdays: '/birthdays',
  'moments/index': '/moments',
  'moments/new': '/moments/new',
  'moments/[id]': '/moments/:moment',
  'events/new': '/events/new',
  'events/[id]/edit': '/events/:event/edit',
  'events/[id]/roll': '/events/:event/roll',
  'events/[id]/stats': '/events/:event/stats',
  series: '/series',
  'stats/weeks/[weekStart]': '/stats/weeks/2026-10-05',
  'stats/names': '/stats/names?figure=came&weeks=12',
  'stats/summary': '/stats/summary',
  'follow-up': '/follow-up',
  'groups/new': '/groups/new',
  'groups/[id]/index': '/groups/:group',
  'groups/[id]/edit': '/groups/:group/edit',
  'groups/[id]/check': '/groups/:group/check',
  'checklists/new': '/checklists/new?groupId=:group',
  'checklists/[id]/index': '/checklists/:checklist',
  'checklists/[id]/edit': '/checklists/:checklist/edit',
  names: '/checklists/:checklist > /^Paid: /',
  report: '/report?groupId=:group',
  compose: '/compose?groupId=:group',
  'texts/[id]': '/compose?groupId=:group > Templates > /^We miss you/ > /^Start \\d+ texts/',
  'templates/index': '/templates',
  'templates/[id]': '/templates/:template',
  'staff/index': '/staff',
  'staff/new': '/staff/new',
  'staff/[id]/index': '/staff/:staff',
  'staff/[id]/edit': '/staff/:staff/edit',
  'profile/index': '/profile',
  'profile/edit': '/profile/edit',
  'profile/password': '/profile/password',
  'profile/delete': '/profile/delete',
  'settings/index': '/settings',
  'settings/ministry': '/settings/ministry',
  'settings/school-year': '/settings/school-year',
  'settings/activity': '/settings/activity',
  import: '/import',
  export: '/export',
  attention: '/attention',
};

const SIGNED_OUT = ['/sign-in', '/create-ministry'];
const PLACEHOLDER = /:([a-z]+)/g;

/** Opens one screen after another, each written as in `SCREENS`. */
export class Tour {
  private readonly unanswered = new Set<Request>();
  private signedIn = false;

  constructor(
    private readonly page: Page,
    private readonly member: Member,
    private readonly examples: Examples,
  ) {
    page.on('request', (request) => this.unanswered.add(request));
    page.on('requestfinished', (request) => this.unanswered.delete(request));
    page.on('requestfailed', (request) => this.unanswered.delete(request));
  }

  /** False where the address names a kind of record that the ministry lacks. */
  canOpen(screen: string): boolean {
    const [address = ''] = screen.split(' > ');
    return [...address.matchAll(PLACEHOLDER)].every(([, kind = '']) => this.examples[kind] !== undefined);
  }

  /** The next screen starts the app afresh, with nothing in its cache. */
  async restart(): Promise<void> {
    await this.page.goto(`${this.member.url}/health`);
    await this.page.evaluate(() => [sessionStorage, localStorage].forEach((storage) => storage.clear()));
    this.unanswered.clear();
    this.signedIn = false;
  }

  async open(screen: string): Promise<void> {
    const { page, member } = this;
    const [address = '/', ...taps] = screen.split(' > ');
    const path = address.replace(PLACEHOLDER, (name, kind) => this.examples[kind] ?? name);
    if (SIGNED_OUT.includes(path)) {
      await this.restart();
      await visit(page, member.url, path);
    } else if (this.signedIn) {
      // As the browser's Back and Forward do, which is much quicker than loading the app again.
      await page.evaluate((url) => {
        history.pushState(null, '', url);
        dispatchEvent(new PopStateEvent('popstate'));
      }, `/app${path}`);
    } else {
      await openAs(page, member, path);
      this.signedIn = true;
    }
    await page.locator('button:visible, [role=tab]:visible').first().waitFor();

    // A tap can leave a sheet open or a form changed.
    if (taps.length > 0) this.signedIn = false;
    for (const tap of taps) {
      await this.settle();
      const name = /^\/.+\/$/.test(tap) ? new RegExp(tap.slice(1, -1)) : tap;
      const control = page.getByLabel(name, { exact: true }).or(page.getByText(name, { exact: true }));
      await control.filter({ visible: true }).last().click();
    }
  }

  /** Waits until every request is answered, and the page has stopped changing. */
  async settle(): Promise<void> {
    let [before, now] = ['', ''];
    do {
      before = now;
      now = await this.page.evaluate(async () => {
        for (let frame = 0; frame < 3; frame++) await new Promise(requestAnimationFrame);
        return document.body.innerHTML;
      });
    } while (now !== before || this.unanswered.size > 0);
  }
}
