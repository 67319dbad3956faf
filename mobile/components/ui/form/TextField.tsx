import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import type { TextInputProps } from 'react-native';
import { useCramped } from '@/hooks/useTextScale';
import { Input } from '../Input';
import { type FieldProps, FieldRow } from './FieldRow';

const KINDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false, autoComplete: 'off' },
  email: { inputMode: 'email', autoCapitalize: 'none', autoCorrect: false },
  phone: { inputMode: 'tel', autoComplete: 'off' },
  url: { inputMode: 'url', autoCapitalize: 'none', autoCorrect: false },
  password: { secureTextEntry: true, autoCapitalize: 'none', autoCorrect: false },
  long: { multiline: true },
  /** Holds a whole number, or null while blank. */
  number: { inputMode: 'numeric', maxLength: 6, selectTextOnFocus: true },
} satisfies Record<string, TextInputProps>;

interface Props<Values extends FieldValues, Output> extends FieldProps<Values, Output>, TextInputProps {
  kind?: keyof typeof KINDS;
  stacked?: boolean;
}

function wholeNumber(text: string): number | null {
  const digits = text.replace(/\D/g, '');
  return digits === '' ? null : Number(digits);
}

export function TextField<Values extends FieldValues, Output>(props: Props<Values, Output>): ReactElement {
  const { control, name, label, hint, kind = 'text', stacked = kind === 'long', ...input } = props;
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const cramped = useCramped();
  return (
    <FieldRow label={label} hint={hint} error={error?.message} stacked={stacked}>
      <Input
        bare
        ref={ref}
        label={label}
        aria-invalid={error !== undefined}
        value={String(value ?? '')}
        onChangeText={(text) => onChange(kind === 'number' ? wholeNumber(text) : text)}
        onBlur={onBlur}
        className={stacked || cramped ? '' : 'text-right'}
        {...KINDS[kind]}
        {...input}
      />
    </FieldRow>
  );
}
