import type { Values } from '@ymd/core/trends/chart';
import type { ColorName } from '@/constants/theme';

export const STROKES = {
  /** The one line that the chart is about. It is also shaded, dotted and marked "so far". */
  main: { strokeWidth: 2.5 },
  bold: { strokeWidth: 3 },
  thin: { strokeWidth: 1.5 },
  dashed: { strokeWidth: 1.5, strokeDasharray: '4 4' },
} as const;

export interface ChartLine {
  label: string;
  values: Values;
  color: ColorName;
  stroke: keyof typeof STROKES;
}

export interface ChartWeek {
  weekStart: string;
  partial: boolean;
  eventsWithoutRoll: number;
}

export interface ChartData {
  title: string;
  weeks: readonly ChartWeek[];
  lines: readonly ChartLine[];
  format: (value: number | null) => string;
  onOpenWeek: (weekStart: string) => void;
}
