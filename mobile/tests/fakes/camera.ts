import { files } from './files';

/** With `closesApp`, Android ends the app while the camera is open, and holds the picture for its next launch. */
export const camera = { allowed: true, closesApp: false, held: null as object | null };
const mockCamera = camera;
const mockDisk = files;

beforeEach(() => void Object.assign(camera, { allowed: true, closesApp: false, held: null }));

// A "picture" is its size as JSON. The picker's crop is not square, as on some phones.
jest.mock('expo-image-picker', () => {
  const pick = async () => {
    mockDisk.set('file:///cache/picked', JSON.stringify({ width: 3000, height: 2000 }));
    mockDisk.set('file:///cache/ImagePicker/uncropped', '');
    const result = { canceled: false, assets: [{ uri: 'file:///cache/picked' }] };
    if (!mockCamera.closesApp) return result;
    mockCamera.held = result;
    return new Promise(() => undefined);
  };
  return {
    getPendingResultAsync: async () => {
      const { held } = mockCamera;
      mockCamera.held = null;
      return held;
    },
    requestCameraPermissionsAsync: async () => ({ granted: mockCamera.allowed }),
    launchCameraAsync: pick,
    launchImageLibraryAsync: pick,
  };
});

jest.mock('expo-image-manipulator', () => {
  const edit = (image: any): object => ({
    crop: (area: object) => edit(area),
    resize: ({ width }: any) => edit({ ...image, width, height: (image.height * width) / image.width }),
    renderAsync: async () => ({
      ...image,
      saveAsync: async (options: object) => {
        mockDisk.set('file:///cache/edited', JSON.stringify({ ...image, ...options }));
        return { uri: 'file:///cache/edited' };
      },
    }),
  });
  return {
    SaveFormat: { JPEG: 'jpeg' },
    ImageManipulator: { manipulate: (uri: string) => edit(JSON.parse(mockDisk.get(uri) as string)) },
  };
});
