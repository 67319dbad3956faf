import { memo } from '@ymd/core/memo';
import { foldName } from '@ymd/core/people/names';

const sorted = memo((items: readonly { name: string }[]) =>
  [...items].sort((a, b) => foldName(a.name).localeCompare(foldName(b.name))),
);

/** The `arrange` of any list whose records have a `name`. */
export function namedInOrder<Item extends { name: string }>(items: readonly Item[]): readonly Item[] {
  return sorted(items) as Item[];
}
