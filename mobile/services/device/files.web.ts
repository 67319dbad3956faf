import type { OutgoingFile } from './files';

const downloads = new Set<string>();

/** A browser has no share sheet for files, so it downloads them. */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  link.download = name;
  downloads.add(link.href);
  link.click();
}

/** Forgets the tab's own copies. What was saved to the downloads folder is beyond a page's reach. */
export function deleteExports(): void {
  for (const url of downloads) URL.revokeObjectURL(url);
  downloads.clear();
}
