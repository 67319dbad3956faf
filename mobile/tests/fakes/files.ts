import { Platform } from 'react-native';

type Content = string | Uint8Array;

const mockFiles = new Map<string, Content>();
const mockShared: { uri: string; mimeType?: string; content: Content }[] = [];
const mockPrinted: { html: string; orientation?: string }[] = [];
const mockIsIos = () => Platform.OS === 'ios';

/** The app's files by address, what the share sheet was given, and what the print window was shown. */
export const [files, shared, printed] = [mockFiles, mockShared, mockPrinted] as const;

beforeEach(() => {
  mockFiles.clear();
  mockShared.length = mockPrinted.length = 0;
});

jest.mock('expo-file-system', () => {
  class Entry {
    uri: string;
    constructor(...parts: (string | Entry)[]) {
      this.uri = parts.map((part) => (typeof part === 'string' ? part : part.uri)).join('/');
    }
    held() {
      return [...mockFiles.keys()].filter((uri) => uri === this.uri || uri.startsWith(`${this.uri}/`));
    }
    get exists() {
      return this.held().length > 0;
    }
    delete() {
      if (!this.exists) throw new Error(`${this.uri} does not exist`);
      for (const uri of this.held()) mockFiles.delete(uri);
    }
  }
  class Directory extends Entry {
    create() {}
  }
  class File extends Entry {
    create(options?: { overwrite?: boolean }) {
      if (this.exists && !options?.overwrite) throw new Error(`${this.uri} already exists`);
      this.write('');
    }
    write(content: Content) {
      mockFiles.set(this.uri, content);
    }
    async bytes() {
      return Buffer.from(mockFiles.get(this.uri)!);
    }
    async move(to: File) {
      to.write(mockFiles.get(this.uri)!);
      this.delete();
      this.uri = to.uri;
    }
  }
  return {
    Directory,
    File,
    Paths: { cache: new Directory('file:///cache'), document: new Directory('file:///documents') },
  };
});

jest.mock('expo-sharing', () => ({
  shareAsync: async (uri: string, options?: { mimeType?: string }) => {
    if (!mockFiles.has(uri)) throw new Error(`${uri} does not exist`);
    mockShared.push({ uri, mimeType: options?.mimeType, content: mockFiles.get(uri)! });
  },
}));

jest.mock('expo-print', () => ({
  Orientation: { portrait: 'portrait', landscape: 'landscape' },
  // The person looks, and closes the window without printing. Only iOS says so.
  printAsync: async (page: { html: string }) => {
    mockPrinted.push(page);
    if (mockIsIos())
      throw Object.assign(new Error('Printing did not complete'), { code: 'ERR_PRINT_INCOMPLETE' });
  },
  // The "PDF" holds its page's source, so that a test can read it.
  printToFileAsync: async ({ html }: { html: string }) => {
    const uri = `file:///cache/Print/${mockFiles.size}.pdf`;
    mockFiles.set(uri, html);
    return { uri, numberOfPages: 1 };
  },
}));
