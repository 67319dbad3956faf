import { t } from 'i18next';

/** Durable text by key. `set` has stored the value when it returns, and throws when it cannot. */
export interface Shelf {
  get(key: string): string | undefined;
  set(key: string, value: string): void;
  remove(key: string): void;
  keys(): string[];
  clear(): void;
  /** Reports changes made by another tab of a browser. Answers with the way to stop. */
  watch?(onChange: () => void): () => void;
}

/** Everything that a device keeps for one account on one server. */
export interface Shelves {
  cache: Shelf;
  queue: Shelf;
  values: Shelf;
}

/** The device could not store a change, so it was not made. */
export class NotSaved extends Error {
  constructor(cause: unknown) {
    super(t('sync.errors.notSaved'), { cause });
  }
}
