import type { Page } from '@playwright/test';

/** Taps "Choose a file" and answers the browser's picker with this text. */
export async function chooseFile(page: Page, name: string, text: string): Promise<void> {
  const [picker] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByRole('button', { name: 'Choose a file' }).click(),
  ]);
  await picker.setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(text) });
}
