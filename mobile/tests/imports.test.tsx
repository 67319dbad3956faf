import { screen, waitFor } from 'expo-router/testing-library';
import NodeForm from 'form-data';
import { files, shared } from './fakes/files';
import { openAs, press, standIn } from './support/app';

const server = standIn();

let mockPicked: { name: string; text: string; size?: number } | null = null;
const mockCopy = 'file:///cache/DocumentPicker/copy';
const mockFiles = files;

// The picker copies the chosen file into the app's cache, and gives that copy's address.
jest.mock('expo-document-picker', () => ({
  getDocumentAsync: async () => {
    if (!mockPicked) return { canceled: true, assets: null };
    const { name, text, size = text.length } = mockPicked;
    mockFiles.set(mockCopy, text);
    return {
      canceled: false,
      assets: [{ uri: mockCopy, name, size, mimeType: 'text/comma-separated-values' }],
    };
  },
}));

/** A phone reads a form's file from its address as it sends it. */
class PhoneForm extends NodeForm {
  override append(field: string, value: any) {
    if (typeof value === 'string') super.append(field, value);
    else
      super.append(field, Buffer.from(files.get(value.uri)!), {
        filename: value.name,
        contentType: value.type,
      });
  }
}
beforeAll(() => void Object.assign(globalThis, { FormData: PhoneForm }));

async function choose(picked: typeof mockPicked) {
  mockPicked = picked;
  await press('Choose a file');
}

test('a picked roster is previewed and imported, and the app’s copy of it is then deleted', async () => {
  const admin = await server.signUp();
  await openAs(admin, '/import');
  await choose(null);
  await choose({ name: 'huge.csv', text: '', size: 21 * 2 ** 20 });
  await screen.findByText(/over the limit of 20 MB/);
  expect(files.has(mockCopy)).toBe(false);

  await choose({ name: 'roster.csv', text: 'Name,Grade\nMeg Hale,9\nKit,8\n' });
  await press('Preview');
  await screen.findByText(/“Kit” needs both/);
  await press('Import');
  await screen.findByText('Imported');
  expect((await admin.call('students.list')).items).toMatchObject([{ firstName: 'Meg', grade: 9 }]);
  await press('Save problems as CSV');
  expect(shared).toMatchObject([{ mimeType: 'text/csv', content: expect.stringContaining('3,Name,') }]);

  await press('Import another file');
  await screen.findByText('1 student');
  expect(files.has(mockCopy)).toBe(false);
});

test('the export goes to the share sheet as a zip', async () => {
  await openAs(await server.signUp(), '/export');
  await press('Export');
  await waitFor(() => expect(shared).toMatchObject([{ mimeType: 'application/zip' }]));
  expect(Buffer.from(shared[0]!.content).toString('latin1')).toMatch(/^PK.*roster\.csv/s);
});
