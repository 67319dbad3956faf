import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { runErrand } from './away';

export interface OutgoingFile {
  /** From `exportFileName`. */
  name: string;
  mimeType: string;
  content: string | Uint8Array<ArrayBuffer>;
}

const exportsFolder = (): Directory => new Directory(Paths.cache, 'exports');

/**
 * Opens the share sheet. It resolves alike when the person cancels, and perhaps before the other app
 * has read the file, so announce no success, and leave the file for `deleteExports`.
 */
export async function shareFile({ name, mimeType, content }: OutgoingFile): Promise<void> {
  const file = new File(exportsFolder(), name);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  await runErrand(() => shareAsync(file.uri, { mimeType }));
}

/** Exports name minors and are not encrypted: call this at launch and at sign-out. */
export function deleteExports(): void {
  const folder = exportsFolder();
  if (folder.exists) folder.delete();
}
