import { getDocumentAsync } from 'expo-document-picker';
import type { PickedDocument } from './documents';

export async function pickDocument(): Promise<PickedDocument | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset?.file) return null;
  return {
    name: asset.name,
    size: asset.size,
    part: asset.file,
    discard: () => URL.revokeObjectURL(asset.uri),
  };
}
