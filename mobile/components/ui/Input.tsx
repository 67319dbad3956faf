import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { useTheme } from '@/hooks/useTheme';

export interface InputProps extends TextInputProps {
  label: string;
  /** Leaves out the box, for an input inside a row that draws its own. */
  bare?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, bare, className = '', ...rest }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const box = bare ? 'web:outline-none' : 'rounded-xl border border-outline bg-card px-3';
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={2}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      className={`py-2.5 font-normal text-[17px] text-strong ${rest.multiline ? 'min-h-28' : 'min-h-11'} ${box} ${className}`}
      {...rest}
    />
  );
}
