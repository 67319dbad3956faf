import { randomUUID } from 'node:crypto';
import { inFigures, LIMITS } from '@ymd/core/contract/limits';
import { PHOTO_PIXELS, PHOTO_QUALITY } from '@ymd/core/contract/photos';
import { invalid, notFound } from '@ymd/core/contract/refusal';
import type { Metadata } from 'sharp';
import type { Store } from '../db/store';
import { Download } from './download';

/** Loaded on the first upload, as it would slow every start. Its decoders for other formats are never reached. */
async function loadSharp() {
  const { default: sharp } = await import('sharp');
  // No photo is decoded twice, so its cache would only hold on to 50 MB.
  sharp.cache(false);
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({ operation: ['Jpeg', 'Png', 'Webp'].map((format) => `VipsForeignLoad${format}Buffer`) });
  return sharp;
}
let loading: ReturnType<typeof loadSharp> | undefined;

function noPhoto(): never {
  throw invalid('That file is not a photo. Use a JPEG, PNG or WebP', 'photo');
}

/** A small file can unpack to a huge picture. These limits are above any phone's ordinary photo. */
function checkSize({ width, height, isProgressive }: Metadata): void {
  const megapixels = isProgressive ? LIMITS.progressiveMegapixels : LIMITS.photoMegapixels;
  if (width * height > megapixels * 1e6)
    throw invalid(`Use a smaller photo, of at most ${megapixels} megapixels`, 'photo');
  if (Math.max(width, height) > LIMITS.photoSidePixels)
    throw invalid(
      `Use a smaller photo, of at most ${inFigures(LIMITS.photoSidePixels)} pixels a side`,
      'photo',
    );
}

/** Draws the picture afresh, upright and square, which leaves behind its metadata and with it where it was taken. */
export async function cleanPhoto(bytes: Buffer): Promise<Buffer> {
  const sharp = await (loading ??= loadSharp());
  if (bytes.length === 0) noPhoto();
  const image = sharp(bytes, { limitInputPixels: false, autoOrient: true, failOn: 'error' });
  const header = await image.metadata().catch(noPhoto);
  checkSize(header);
  const side = Math.min(header.width, header.height, PHOTO_PIXELS);
  return image
    .resize(side, side)
    .flatten({ background: 'white' })
    .jpeg({ quality: PHOTO_QUALITY * 100 })
    .toBuffer()
    .catch(noPhoto);
}

/** Null removes the photo. As with any field, a change made before the one that stands is passed over. */
export async function setPhoto(
  store: Store,
  studentId: string,
  jpeg: Buffer | null,
  updatedAt: string | undefined,
): Promise<{ photoKey: string | null }> {
  const key = randomUUID();
  const { photoKey } = await store.students.update(studentId, { photoKey: jpeg && key, updatedAt });
  if (photoKey === null) await store.photos.remove(studentId);
  else if (jpeg && photoKey === key) await store.photos.put(studentId, key, jpeg);
  return { photoKey };
}

export async function readPhoto(store: Store, key: string): Promise<Download> {
  const jpeg = await store.photos.find(key);
  if (!jpeg) throw notFound('photo');
  return new Download('image/jpeg', jpeg);
}
