import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { PHOTO_PIXELS, PHOTO_QUALITY } from '@ymd/core/contract/photos';
import { runErrand } from './away';
import { discardPicked, type KeptPhoto, keepPhoto } from './photoFiles';

export type PhotoSource = 'camera' | 'library';
export type PickedPhoto = { photo: KeptPhoto } | 'cancelled' | 'denied';

/** The picker's own crop is not always square, and a browser has none. */
async function squareJpeg(uri: string): Promise<string> {
  // The decoded image is upright, whereas the picker can report the sensor's width and height.
  const { width, height } = await ImageManipulator.manipulate(uri).renderAsync();
  const side = Math.min(width, height);
  const square = await ImageManipulator.manipulate(uri)
    .crop({
      originX: Math.floor((width - side) / 2),
      originY: Math.floor((height - side) / 2),
      width: side,
      height: side,
    })
    .resize({ width: Math.min(side, PHOTO_PIXELS) })
    .renderAsync();
  return (await square.saveAsync({ format: SaveFormat.JPEG, compress: PHOTO_QUALITY })).uri;
}

async function keepPicked({ assets }: ImagePickerResult): Promise<PickedPhoto> {
  const asset = assets?.[0];
  if (!asset) return 'cancelled';
  return { photo: await keepPhoto(await squareJpeg(asset.uri).finally(() => discardPicked(asset.uri))) };
}

/** Rejects when the chosen file cannot be read as a picture. The system's library picker needs no permission. */
export function pickPhoto(source: PhotoSource): Promise<PickedPhoto> {
  return runErrand(async () => {
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) return 'denied';
    const launch = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    return keepPicked(await launch({ mediaTypes: 'images', allowsEditing: true, aspect: [1, 1] }));
  });
}

/** The picture that was being taken when Android closed the app, if the picker kept it. It is handed over once. */
export async function recoverPhoto(): Promise<PickedPhoto> {
  const result = await getPendingResultAsync();
  return result && 'assets' in result ? keepPicked(result) : 'cancelled';
}
