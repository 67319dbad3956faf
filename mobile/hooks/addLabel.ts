import { LIMITS } from '@ymd/core/contract/limits';
import { attempt } from '@/stores/attempt';

/** A school or a series: a record that is only a name. */
export interface Label {
  id: string;
  name: string;
}

export interface LabelWrites {
  create(body: { name: string }): string;
  update(id: string, changes: { name: string }): void;
  remove(id: string): void;
}

/** Adds what was typed into a picker. Answers with its id, or null when the device could not store it. */
export function addLabel(writes: LabelWrites, name: string): string | null {
  let id: string | null = null;
  attempt(() => (id = writes.create({ name: name.slice(0, LIMITS.nameLength) })));
  return id;
}
