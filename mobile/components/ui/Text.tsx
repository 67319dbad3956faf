import { memo, type ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import { type ColorName, type fonts, MAX_TEXT_SCALE } from '@/constants/theme';
import { addedTextScale } from '@/services/device/textScale';

const WEIGHTS: Record<keyof typeof fonts, string> = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  title: { size: 32, line: 38, letters: 'tracking-[-0.6px]', weight: 'bold', tone: 'strong' },
  heading: { size: 22, line: 28, letters: 'tracking-[-0.3px]', weight: 'bold', tone: 'strong' },
  cardTitle: { size: 18, line: 24, letters: 'tracking-[-0.2px]', weight: 'bold', tone: 'strong' },
  row: { size: 17, line: 22, letters: 'tracking-[-0.2px]', weight: 'normal', tone: 'strong' },
  body: { size: 15, line: 22, letters: '', weight: 'normal', tone: 'body' },
  meta: { size: 13, line: 18, letters: '', weight: 'normal', tone: 'muted' },
  label: { size: 13, line: 18, letters: 'uppercase tracking-[0.6px]', weight: 'semibold', tone: 'muted' },
  tiny: { size: 11, line: 14, letters: '', weight: 'medium', tone: 'muted' },
} as const;

/** Large type grows by less, as it does in the phones' own apps, or one word would not fit a line. */
const LARGEST_SIZE = 34;

/** The size of what is typed into a field. */
export const INPUT_TEXT_SIZE = VARIANTS.row.size * Math.min(addedTextScale, MAX_TEXT_SCALE);

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Set colour and weight here: a class would compete with the variant's own. */
  tone?: ColorName;
  weight?: keyof typeof WEIGHTS;
}

export const Text = memo(function Text(props: Props): ReactElement {
  const { variant = 'body', tone, weight, className = '', maxFontSizeMultiplier, style, ...rest } = props;
  const base = VARIANTS[variant];
  const most = maxFontSizeMultiplier ?? Math.min(MAX_TEXT_SCALE, Math.max(1.25, LARGEST_SIZE / base.size));
  const scale = Math.min(addedTextScale, most);
  return (
    <NativeText
      maxFontSizeMultiplier={most}
      className={`${base.letters} ${WEIGHTS[weight ?? base.weight]} text-${tone ?? base.tone} ${className}`}
      style={[{ fontSize: base.size * scale, lineHeight: base.line * scale }, style]}
      {...rest}
    />
  );
});
