import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';
import type { FilePart } from '@/services/api/requests';
import { runErrand } from './away';

export interface PickedDocument {
  name: string;
  /** In bytes, where the device says. */
  size?: number;
  part: FilePart;
  /** Deletes the app's copy, which names minors and is not encrypted. */
  discard: () => void;
}

/** Null when the person cancels. Any type can be chosen, since providers disagree on a CSV's, and the server judges by content. */
export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await runErrand(() => getDocumentAsync({ copyToCacheDirectory: true }))).assets?.[0];
  if (!asset) return null;
  const { uri, name, size, mimeType } = asset;
  const discard = (): void => {
    const copy = new File(uri);
    if (copy.exists) copy.delete();
  };
  return { name, size, part: { uri, name, type: mimeType ?? 'application/octet-stream' }, discard };
}
