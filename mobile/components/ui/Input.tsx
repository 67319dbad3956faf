import type { ReactElement, Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';
import { MAX_TEXT_SCALE } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';
import { INPUT_TEXT_SIZE } from './Text';

interface InputProps extends TextInputProps {
  label: string;
  /** Leaves out the box, for an input inside a row that draws its own. */
  bare?: boolean;
  ref?: Ref<TextInput>;
}

export function Input({ label, bare, className = '', style, ...rest }: InputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const box = bare ? 'web:outline-none' : 'rounded-xl border border-outline bg-card px-3';
  return (
    <TextInput
      aria-label={label}
      placeholderTextColor={colors.muted}
      keyboardAppearance={scheme}
      maxFontSizeMultiplier={MAX_TEXT_SCALE}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      className={`py-2.5 font-normal text-strong ${rest.multiline ? 'max-h-52 min-h-28' : 'min-h-11'} ${box} ${className}`}
      style={[{ fontSize: INPUT_TEXT_SIZE }, style]}
      {...rest}
    />
  );
}
