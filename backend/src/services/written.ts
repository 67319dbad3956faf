import { createHash } from 'node:crypto';
import { takeTurns } from '../turns';

/** Text is encoded this much at a time, which keeps a long reply out of the JavaScript heap. */
const BATCH_LENGTH = 32 * 1024;

/** Encodes a long text, and lets other requests run between its pieces. */
export async function bytesOf(pieces: Iterable<string>, see?: (bytes: Buffer) => void): Promise<Buffer> {
  const pause = takeTurns();
  const batches: Buffer[] = [];
  let batch = '';
  const flush = (): void => {
    const bytes = Buffer.from(batch);
    see?.(bytes);
    batches.push(bytes);
    batch = '';
  };
  for (const piece of pieces) {
    batch += piece;
    if (batch.length >= BATCH_LENGTH) flush();
    await pause();
  }
  flush();
  return batches.length === 1 ? (batches[0] as Buffer) : Buffer.concat(batches);
}

/** A route's reply, already written as JSON. */
export class Written<Reply> {
  /** Ties the bytes to a route's reply for the type checker. */
  declare protected reply: Reply;

  private constructor(
    readonly json: Buffer,
    /** A hash of the very bytes, so it covers the viewer, the date and any restore by construction. */
    readonly etag: string,
  ) {}

  static async from<Reply>(pieces: Iterable<string>): Promise<Written<Reply>> {
    const hash = createHash('sha1');
    const json = await bytesOf(pieces, (bytes) => hash.update(bytes));
    return new Written(json, `W/"${hash.digest('base64url')}"`);
  }
}
