import type { ReactElement } from 'react';
import { fonts } from '@/constants/theme';
import { useCramped } from '@/hooks/useTextScale';
import { useTheme } from '@/hooks/useTheme';
import { INPUT_TEXT_SIZE } from '../Text';
import type { DateTimeInputProps } from './DateTimeInput';

/** The browser's own picker, which reads and writes the same plain dates and times. */
export function DateTimeInput({ mode, label, value, onChange }: DateTimeInputProps): ReactElement {
  const { colors, scheme } = useTheme();
  const cramped = useCramped();
  return (
    <input
      type={mode}
      aria-label={label}
      // Without a limit the year takes six digits.
      max={mode === 'date' ? '9999-12-31' : undefined}
      value={value ?? ''}
      onChange={(event) => onChange(event.target.value || null)}
      style={{
        alignSelf: cramped ? 'stretch' : 'flex-end',
        maxWidth: '100%',
        minHeight: 44,
        background: 'transparent',
        color: value ? colors.strong : colors.muted,
        colorScheme: scheme,
        fontFamily: fonts.normal,
        fontSize: INPUT_TEXT_SIZE,
        outline: 'none',
      }}
    />
  );
}
