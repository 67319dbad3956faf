import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { Option } from '../OptionList';
import { OptionSheet } from '../OptionSheet';
import { type FieldProps, FieldRow } from './FieldRow';
import { ValueButton } from './ValueButton';

interface Props<Values extends FieldValues, Output, Value> extends FieldProps<Values, Output> {
  /** Include an option whose value is null to let the field be cleared. */
  options: readonly Option<Value>[];
  placeholder?: string;
  stacked?: boolean;
  onAdd?: (name: string) => Value;
}

export function SelectField<Values extends FieldValues, Output, Value>(
  props: Props<Values, Output, Value>,
): ReactElement {
  const { control, name, label, hint, options, placeholder, stacked, onAdd } = props;
  const { field, fieldState } = useController({ control, name });
  const [open, setOpen] = useState(false);
  const chosen = options.find((option) => option.value === field.value)?.label;
  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message} stacked={stacked}>
      <ValueButton
        label={label}
        value={field.value === null ? undefined : chosen}
        placeholder={placeholder ?? chosen}
        stacked={stacked}
        onPress={() => setOpen(true)}
      />
      <OptionSheet<Value>
        open={open}
        onClose={() => setOpen(false)}
        title={label}
        options={options}
        value={field.value}
        onChange={field.onChange}
        onAdd={onAdd}
      />
    </FieldRow>
  );
}
