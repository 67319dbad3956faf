import { promisify } from 'node:util';
import { constants, crc32, deflateRaw } from 'node:zlib';
import { Zip, type ZipInputFile } from 'fflate';
import { takeTurns } from '../../turns';

/** Pieces that follow each other under one name make one file. Text is compressed; bytes are taken to be so already. */
export type ZipPiece = [name: string, content: string | Buffer];

interface Block {
  name: string;
  bytes: Buffer;
  isText: boolean;
  isLast: boolean;
}

const BLOCK_BYTES = 256 * 1024;
const [STORED, DEFLATED] = [0, 8];

async function* blocks(pieces: AsyncIterable<ZipPiece>): AsyncGenerator<Block> {
  const pause = takeTurns();
  let file: Pick<Block, 'name' | 'isText'> | undefined;
  let parts: Buffer[] = [];
  let size = 0;
  const cut = (whose: NonNullable<typeof file>, isLast: boolean): Block => {
    const bytes = Buffer.concat(parts);
    [parts, size] = [[], 0];
    return { ...whose, bytes, isLast };
  };
  for await (const [name, content] of pieces) {
    if (file && (file.name !== name || size >= BLOCK_BYTES)) yield cut(file, file.name !== name);
    file = { name, isText: typeof content === 'string' };
    const bytes = Buffer.from(content);
    parts.push(bytes);
    size += bytes.length;
    await pause();
  }
  if (file) yield cut(file, true);
}

/** Node's zlib works in other threads, unlike fflate's own. Blocks that end in a flush join into one deflate stream. */
async function compressed({ bytes, isText, isLast }: Block): Promise<Buffer> {
  const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
  return isText ? promisify(deflateRaw)(bytes, { level: 2, finishFlush, chunkSize: BLOCK_BYTES }) : bytes;
}

/** Makes the zip only as fast as it is read, so that memory holds one block at a time. */
export async function* zipped(pieces: AsyncIterable<ZipPiece>, mtime: number): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  let file: ZipInputFile | undefined;
  for await (const block of blocks(pieces)) {
    if (file?.filename !== block.name)
      zip.add(
        (file = {
          filename: block.name,
          compression: block.isText ? DEFLATED : STORED,
          size: 0,
          crc: 0,
          mtime,
        }),
      );
    file.size += block.bytes.length;
    file.crc = crc32(block.bytes, file.crc);
    file.ondata?.(null, (await compressed(block)) as Buffer<ArrayBuffer>, block.isLast);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}
