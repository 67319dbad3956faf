import { type ReactElement, useState } from 'react';
import { Chip } from './Chip';
import type { Option } from './OptionList';
import { MultiOptionSheet } from './OptionSheet';

interface Props<Value> {
  label: string;
  options: readonly Option<Value>[];
  values: readonly Value[];
  onChange: (values: Value[]) => void;
}

/** A chip that opens a choice of several, and then names the first and counts the rest. */
export function FilterChip<Value>({ label, ...choice }: Props<Value>): ReactElement {
  const [open, setOpen] = useState(false);
  const [first, ...rest] = choice.options.filter(({ value }) => choice.values.includes(value));
  const shown = rest.length > 0 ? `${first?.label} +${rest.length}` : first?.label;
  return (
    <>
      <Chip
        dropdown
        label={shown ?? label}
        selected={choice.values.length > 0}
        onPress={() => setOpen(true)}
      />
      <MultiOptionSheet open={open} onClose={() => setOpen(false)} title={label} {...choice} />
    </>
  );
}
