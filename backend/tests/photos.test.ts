import sharp from 'sharp';
import { expect, it } from 'vitest';
import { addStudent, at, useServer } from './support';

const api = useServer();
const picture = () =>
  sharp({ create: { width: 1600, height: 1200, channels: 3, background: 'teal' } })
    .withExif({ IFD0: { ImageDescription: '12 Elm Street' } })
    .jpeg()
    .toBuffer();

async function setUp() {
  const admin = await api.signUp();
  const params = { id: (await addStudent(admin, { createdAt: at('2026-10-01') })).id };
  const upload = (bytes: Buffer | string, updatedAt?: string, who = admin) =>
    who.send('photos.upload', {
      params,
      file: { name: 'photo.jpg', bytes },
      body: updatedAt ? { updatedAt } : {},
    });
  const read = (key: string, who = admin) => who.send('media.get', { params: { key } });
  return { admin, params, upload, read };
}

it('stores a photo square, at 800 px and without its metadata, for its own ministry only', async () => {
  const { upload, read } = await setUp();
  const original = await picture();
  const { photoKey } = (await upload(original)).body;
  const { bytes } = await read(photoKey);
  expect(await sharp(bytes).metadata()).toMatchObject({ format: 'jpeg', width: 800, height: 800 });
  expect([original.includes('Elm Street'), bytes.includes('Elm Street')]).toEqual([true, false]);
  const stranger = await api.signUp();
  expect([
    (await read(photoKey, stranger)).status,
    (await upload(original, undefined, stranger)).status,
  ]).toEqual([404, 404]);
});

it('refuses what is no photo, and keeps the student', async () => {
  const { admin, params, upload } = await setUp();
  const drawing = '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>';
  for (const bytes of ['', 'plain text', drawing, (await picture()).subarray(0, 2000)])
    expect(await upload(bytes)).toMatchObject({ status: 422, body: { field: 'photo' } });
  expect((await admin.call('students.get', { params })).photoKey).toBeNull();
});

it('keeps the later of two photos, and forgets a removed one', async () => {
  const { admin, params, upload, read } = await setUp();
  const { photoKey } = (await upload(await picture(), at('2026-10-13'))).body;
  expect((await upload(await picture(), at('2026-10-12'))).body).toEqual({ photoKey });
  expect((await read(photoKey)).status).toBe(200);
  await admin.call('photos.remove', { params });
  expect((await read(photoKey)).status).toBe(404);
});
