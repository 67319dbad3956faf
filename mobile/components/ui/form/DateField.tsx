import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { DateTimeInput, type DateTimeInputProps } from './DateTimeInput';
import { type FieldProps, FieldRow } from './FieldRow';

type Props<Values extends FieldValues, Output> = FieldProps<Values, Output> &
  Partial<Pick<DateTimeInputProps, 'mode' | 'clearable' | 'startAt'>>;

/** Holds a plain `YYYY-MM-DD` date or, with `mode="time"`, an `HH:mm` time. Null while blank. */
export function DateField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, label, hint, mode = 'date', ...input } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <FieldRow label={label} hint={hint} error={fieldState.error?.message} valueWidth={144}>
      <DateTimeInput
        mode={mode}
        label={label}
        value={field.value ?? null}
        onChange={field.onChange}
        {...input}
      />
    </FieldRow>
  );
}
