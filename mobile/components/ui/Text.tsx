import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';
import type { ColorName, fonts } from '@/constants/theme';

const WEIGHTS: Record<keyof typeof fonts, string> = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const VARIANTS = {
  title: { size: 'text-[32px] leading-[38px] tracking-[-0.6px]', weight: 'bold', tone: 'strong' },
  heading: { size: 'text-[22px] leading-[28px] tracking-[-0.3px]', weight: 'bold', tone: 'strong' },
  cardTitle: { size: 'text-[18px] leading-[24px] tracking-[-0.2px]', weight: 'bold', tone: 'strong' },
  row: { size: 'text-[17px] leading-[22px] tracking-[-0.2px]', weight: 'normal', tone: 'strong' },
  body: { size: 'text-[15px] leading-[22px]', weight: 'normal', tone: 'body' },
  meta: { size: 'text-[13px] leading-[18px]', weight: 'normal', tone: 'muted' },
  label: { size: 'text-[13px] leading-[18px] uppercase tracking-[0.6px]', weight: 'semibold', tone: 'muted' },
  tiny: { size: 'text-[11px] leading-[14px]', weight: 'medium', tone: 'muted' },
} as const;

interface Props extends TextProps {
  variant?: keyof typeof VARIANTS;
  /** Set colour and weight here: a class would compete with the variant's own. */
  tone?: ColorName;
  weight?: keyof typeof WEIGHTS;
}

export function Text({ variant = 'body', tone, weight, className = '', ...rest }: Props): ReactElement {
  const base = VARIANTS[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      className={`${base.size} ${WEIGHTS[weight ?? base.weight]} text-${tone ?? base.tone} ${className}`}
      {...rest}
    />
  );
}
