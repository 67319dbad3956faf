import { create } from 'zustand';
import { NotSaved } from '@/services/sync/shelf';
import { account } from './session';

/** Bumped by each change, so that hooks read their value again. */
export const useValueChanges = create(() => 0);

/** A small JSON value of this account, kept encrypted across launches until sign-out. */
export function readValue<Value>(key: string): Value | undefined {
  const text = account().values.get(key);
  return text === undefined ? undefined : JSON.parse(text);
}

/** Undefined removes the value. Throws `NotSaved` when storage is full. */
export function writeValue(key: string, value: unknown): void {
  const { values } = account();
  try {
    if (value === undefined) values.remove(key);
    else values.set(key, JSON.stringify(value));
  } catch (error) {
    throw new NotSaved(error);
  }
  useValueChanges.setState((count) => count + 1, true);
}
