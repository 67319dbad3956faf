import type { Readable } from 'node:stream';

/** A file as a route's answer. With a name it is saved; without, it is shown. */
export class Download {
  constructor(
    readonly contentType: string,
    readonly content: string | Buffer | Readable,
    readonly fileName?: string,
  ) {}
}
