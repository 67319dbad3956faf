import type { Day } from '@ymd/core/calendar/days';
import type { Scalar } from '@ymd/core/contract/groups';
import { type Catalog, recordLabels } from '@ymd/core/groups/catalog';
import { nestingJudge } from '@ymd/core/groups/nesting';
import type { NumberValue, ValueKind } from '@ymd/core/groups/values';
import type { Option } from '@/components/ui/OptionList';

export interface Choices {
  catalog: Catalog;
  today: Day;
  /** The group being edited, if it exists already. */
  groupId?: string;
}

export const capitalised = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

/** What the editor offers as a value: never a group that would make a cycle, and the latest events first. */
export function choicesFor(
  kind: Exclude<ValueKind, NumberValue>,
  { catalog, today, groupId }: Choices,
): Option<Scalar>[] {
  if (kind.kind === 'choice')
    return [...kind.choices].map(([value, label]) => ({ value, label: capitalised(label) }));
  const options = [...recordLabels(catalog, kind.of)].map(([value, label]) => ({ value, label }));
  if (kind.of === 'group') {
    const problemWith = nestingJudge(catalog.groups, groupId);
    return options.filter(({ value }) => problemWith(value) === null);
  }
  if (kind.of !== 'event') return options;
  const past = catalog.gatherings.filter(({ day }) => day <= today).length;
  return [...options.slice(0, past).reverse(), ...options.slice(past)];
}
