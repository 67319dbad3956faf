import type { ReactElement, ReactNode } from 'react';
import type { Control, FieldPath, FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { useCramped, useTextScale } from '@/hooks/useTextScale';
import { Text } from '../Text';

export interface FieldProps<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
  label: string;
  hint?: string;
}

export function FieldError({ message }: { message?: string }): ReactElement | null {
  if (!message) return null;
  return (
    <Text role="alert" variant="meta" weight="medium" tone="danger">
      {message}
    </Text>
  );
}

interface Props {
  label: string;
  hint?: string;
  error?: string;
  /** Puts the value below the label, not beside it. */
  stacked?: boolean;
  /** The least room for the value at usual text size. A long label wraps to leave it. */
  valueWidth?: number;
  children: ReactNode;
}

/** A row of a `MenuGroup`: label on the left, value on the right, and the error underneath. */
export function FieldRow({ label, hint, error, stacked, valueWidth = 112, children }: Props): ReactElement {
  const textScale = useTextScale();
  const below = useCramped() || stacked;
  return (
    <View className="px-4 web:focus-within:bg-chosen">
      <View className={below ? 'pt-3' : 'min-h-[52px] flex-row items-center gap-x-3 py-1'}>
        <Text
          aria-hidden
          variant={below ? 'meta' : 'row'}
          tone={error ? 'danger' : 'body'}
          className="shrink"
        >
          {label}
        </Text>
        <View style={!below && { flexGrow: 1, flexBasis: valueWidth * textScale }}>{children}</View>
      </View>
      {error || hint ? (
        <View className="-mt-1 pb-2.5">
          {error ? <FieldError message={error} /> : <Text variant="meta">{hint}</Text>}
        </View>
      ) : null}
    </View>
  );
}
