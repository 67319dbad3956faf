import type { Page } from '@playwright/test';
import type { Member, Request } from '@ymd/backend/testing/client';

export function addStudent(
  member: Member,
  name: string,
  fields: Partial<Request<'students.create'>['body']> = {},
) {
  const [firstName = '', lastName = ''] = name.split(' ');
  return member.call('students.create', { body: { firstName, lastName, ...fields } });
}

export const button = (page: Page, name: string | RegExp) => page.getByRole('button', { name, exact: true });
export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

/** Answers the open dialog or sheet, and waits for it to go. */
export async function answer(page: Page, name: string, role: 'button' | 'radio' = 'button') {
  const dialog = page.getByRole('dialog');
  await dialog.getByRole(role, { name, exact: true }).click();
  await dialog.waitFor({ state: 'hidden' });
}
