/** Colours drawn on the dark headers, which look the same in both themes. */
const onHeaders = {
  header: '#1A1A2E',
  gold: '#D4AF37',
  'gold-tint': 'rgba(212, 175, 55, 0.16)',
  'on-gold': '#1A1A2E',
  'on-header': '#FFFFFF',
  'on-header-muted': '#C5CAD8',
  glass: 'rgba(255, 255, 255, 0.08)',
  'glass-strong': 'rgba(255, 255, 255, 0.16)',
  scrim: 'rgba(0, 0, 0, 0.45)',
};

const light = {
  ...onHeaders,
  page: '#F2F1F1',
  card: '#FFFFFF',
  fill: '#E9E9EC',
  line: 'rgba(0, 0, 0, 0.08)',
  outline: '#858585',
  strong: '#171717',
  body: '#525252',
  muted: '#666666',
  primary: '#0F3460',
  'on-primary': '#FFFFFF',
  link: '#005CE6',
  chosen: '#EFF6FF',
  'chosen-line': '#3B82F6',
  'on-chosen': '#1D4ED8',
  success: '#147638',
  'success-tint': '#E3F6E9',
  danger: '#B91C1C',
  'danger-tint': '#FDECEC',
  accent: '#7A5C00',
  'accent-tint': '#FAF2D7',
  violet: '#6D28D9',
  'violet-tint': '#F0EAFD',
  teal: '#0F6E67',
  'teal-tint': '#DFF5F2',
  pink: '#B0175A',
  'pink-tint': '#FCE9F2',
};

export type ColorName = keyof typeof light;
export type Colors = Record<ColorName, string>;

const dark: Colors = {
  ...onHeaders,
  scrim: 'rgba(0, 0, 0, 0.65)',
  page: '#000000',
  card: '#131519',
  fill: '#25282F',
  line: 'rgba(255, 255, 255, 0.12)',
  outline: '#7A7F89',
  strong: '#F5F5F5',
  body: '#DBDBDC',
  muted: '#A3A3A3',
  primary: '#578AF4',
  'on-primary': '#0A1020',
  link: '#6B9AF7',
  chosen: '#14213D',
  'chosen-line': '#578AF4',
  'on-chosen': '#A8C4FB',
  success: '#4ADE80',
  'success-tint': '#10291A',
  danger: '#F98B8B',
  'danger-tint': '#331517',
  accent: '#E2C35C',
  'accent-tint': '#2C2510',
  violet: '#C4B0FB',
  'violet-tint': '#241A40',
  teal: '#5EDDCD',
  'teal-tint': '#0E2927',
  pink: '#F9A0C9',
  'pink-tint': '#351425',
};

/** Each name is also a class: `bg-card`, `text-muted`, `border-line`. */
export const palettes: Record<'light' | 'dark', Colors> = { light, dark };

/** A readable colour and the pale ground that goes behind it, for tiles, badges and initials. */
export const tints = {
  blue: { ink: 'on-chosen', ground: 'chosen' },
  gold: { ink: 'accent', ground: 'accent-tint' },
  green: { ink: 'success', ground: 'success-tint' },
  red: { ink: 'danger', ground: 'danger-tint' },
  violet: { ink: 'violet', ground: 'violet-tint' },
  teal: { ink: 'teal', ground: 'teal-tint' },
  pink: { ink: 'pink', ground: 'pink-tint' },
  grey: { ink: 'body', ground: 'fill' },
} as const satisfies Record<string, { ink: ColorName; ground: ColorName }>;

export type Tint = keyof typeof tints;

/** The order in which a chart gives colours to its lines. */
export const chartColors: readonly ColorName[] = [
  'link',
  'accent',
  'teal',
  'pink',
  'violet',
  'success',
  'danger',
  'body',
];

export const gradients = {
  header: [onHeaders.header, '#16213E', '#0F3460'],
  home: ['#0F0F0F', '#1A1A1A', '#252525'],
  signIn: ['#4338CA', '#6366F1', '#8B5CF6'],
} as const;

export const cardShadow = { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.08)' };

/** Phones need one family a weight, so `font-bold` picks a family. */
export const fonts = {
  normal: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const MAX_TEXT_SCALE = 2;
