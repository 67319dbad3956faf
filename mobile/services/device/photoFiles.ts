import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

/**
 * A photo that is waiting to be sent, as text that a queued write can hold. On a phone it is a file's
 * name and not its path, because iOS moves the app's folder at each update.
 */
export type KeptPhoto = string;

const folder = (): Directory => new Directory(Paths.document, 'unsent-photos');

/** Moves a picture out of the cache, which the system may empty before there is signal. */
export async function keepPhoto(uri: string): Promise<KeptPhoto> {
  const name = `${randomUUID()}.jpg`;
  folder().create({ idempotent: true });
  await new File(uri).move(new File(folder(), name));
  return name;
}

/** The picker leaves a full-size copy in the app's cache and, on Android, the uncropped picture beside it. */
export function discardPicked(uri: string): void {
  const copies = uri.startsWith(Paths.cache.uri) ? [new File(uri)] : [];
  for (const left of [...copies, new Directory(Paths.cache, 'ImagePicker')]) if (left.exists) left.delete();
}

export function keptPhotoUri(photo: KeptPhoto): string {
  return new File(folder(), photo).uri;
}

/** The value to append to a FormData. React Native reads the file itself from this description. */
export function photoPart(photo: KeptPhoto): Blob {
  return { uri: keptPhotoUri(photo), name: 'photo.jpg', type: 'image/jpeg' } as unknown as Blob;
}

export function discardPhoto(photo: KeptPhoto): void {
  const file = new File(folder(), photo);
  if (file.exists) file.delete();
}

/** The image cache would otherwise outlive the sign-in. */
export async function forgetShownPhotos(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
