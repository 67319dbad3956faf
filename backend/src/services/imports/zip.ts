import { Readable } from 'node:stream';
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

type Packed = Block & { packed: Buffer };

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
async function packed(block: Block): Promise<Packed> {
  const { bytes, isText, isLast } = block;
  const finishFlush = isLast ? constants.Z_FINISH : constants.Z_SYNC_FLUSH;
  const options = { level: 2, finishFlush, chunkSize: BLOCK_BYTES };
  return { ...block, packed: isText ? await promisify(deflateRaw)(bytes, options) : bytes };
}

/** Makes the zip only as fast as it is read, so that memory holds a few blocks at a time. */
export async function* zipped(pieces: AsyncIterable<ZipPiece>, mtime: number): AsyncGenerator<Uint8Array> {
  const ready: Uint8Array[] = [];
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    ready.push(bytes);
  });
  const packedBlocks: AsyncIterable<Packed> = Readable.from(blocks(pieces), { highWaterMark: 1 }).map(
    packed,
    { concurrency: 2 },
  );
  let file: ZipInputFile | undefined;
  for await (const block of packedBlocks) {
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
    file.ondata?.(null, block.packed as Buffer<ArrayBuffer>, block.isLast);
    yield* ready.splice(0);
  }
  zip.end();
  yield* ready;
}
