import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { SwitchRow } from '../SwitchRow';
import type { FieldProps } from './FieldRow';

export function SwitchField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { control, name, label, hint } = props;
  const { field } = useController({ control, name });
  return <SwitchRow label={label} detail={hint} value={!!field.value} onChange={field.onChange} />;
}
