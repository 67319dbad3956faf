import type { KeptPhoto } from './photoFiles';

/** A blob's address dies with its tab, so the picture itself goes into the queued write. */
export async function keepPhoto(uri: string): Promise<KeptPhoto> {
  const blob = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });
}

export function discardPicked(uri: string): void {
  URL.revokeObjectURL(uri);
}

export function keptPhotoUri(photo: KeptPhoto): string {
  return photo;
}

export function photoPart(photo: KeptPhoto): Blob {
  const bytes = Uint8Array.from(atob(photo.slice(photo.indexOf(',') + 1)), (char) => char.charCodeAt(0));
  return new Blob([bytes], { type: 'image/jpeg' });
}

/** The picture goes when its queued write does. */
export function discardPhoto(): void {}

/** The server forbids a browser to store photos, so the tab's memory is all that holds them. */
export async function forgetShownPhotos(): Promise<void> {}
