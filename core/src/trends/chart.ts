import type { TrendPoint } from '../contract/trends';

/** One value a week. Null is a week with nothing to draw. */
export type Values = readonly (number | null)[];

const SMOOTHING_WEEKS = 4;
const MOST_STEPS = 5;

/** Round ticks from zero to at least `highest`, in whole steps of 1, 2, 2.5 or 5 times a power of ten. */
export function roundTicks(highest: number): number[] {
  const rough = Math.max(1, highest / MOST_STEPS);
  const power = 10 ** Math.floor(Math.log10(rough));
  const step = [1, 2, 2.5, 5, 10]
    .map((factor) => factor * power)
    .find((size) => size >= rough && Number.isInteger(size)) as number;
  return Array.from({ length: Math.max(1, Math.ceil(highest / step)) + 1 }, (_, index) => index * step);
}

/** Each week's visits and events pooled with the three weeks before. It waits for four weeks, and skips gaps and this week. */
export function smoothedAttendance(points: readonly TrendPoint[]): Values {
  return points.map((point, index) => {
    if (index < SMOOTHING_WEEKS - 1 || point.events === 0 || point.partial) return null;
    const weeks = points.slice(index + 1 - SMOOTHING_WEEKS, index + 1);
    const total = (figure: 'visits' | 'events'): number => weeks.reduce((sum, week) => sum + week[figure], 0);
    return total('visits') / total('events');
  });
}

export interface Frame {
  left: number;
  right: number;
  top: number;
  bottom: number;
}

/** Where weeks and values fall in a frame. The screen and the printed page both draw from one. */
export class Plot {
  readonly ticks: number[];

  constructor(
    readonly frame: Frame,
    readonly weeks: number,
    lines: readonly Values[],
  ) {
    this.ticks = roundTicks(lines.flat().reduce<number>((most, value) => Math.max(most, value ?? 0), 0));
  }

  x(week: number): number {
    const { left, right } = this.frame;
    return tenths(left + (right - left) * (this.weeks > 1 ? week / (this.weeks - 1) : 0.5));
  }

  y(value: number): number {
    const { top, bottom } = this.frame;
    return tenths(bottom - ((bottom - top) * value) / (this.ticks.at(-1) as number));
  }

  /** The week nearest to a finger. */
  weekAt(x: number): number {
    const { left, right } = this.frame;
    const along = Math.min(1, Math.max(0, (x - left) / (right - left)));
    return Math.round(along * Math.max(0, this.weeks - 1));
  }

  /** An SVG path that lifts the pen at each gap. */
  line(values: Values): string {
    return runsOf(values)
      .map((run) => this.through(run, values))
      .join('');
  }

  /** The same, closed down to the axis. */
  area(values: Values): string {
    const { bottom } = this.frame;
    return runsOf(values)
      .map((run) => `${this.through(run, values)}V${bottom}H${this.x(run[0] as number)}Z`)
      .join('');
  }

  /** The weeks with a gap on both sides: a line cannot show them, so they need a dot. */
  loneWeeks(values: Values): number[] {
    return runsOf(values)
      .filter((run) => run.length === 1)
      .flat();
  }

  /** At most so many weeks to label, evenly spaced and ending with the last. */
  labelledWeeks(most: number): number[] {
    const step = Math.max(1, Math.ceil(this.weeks / most));
    return Array.from({ length: Math.ceil(this.weeks / step) }, (_, label) => this.weeks - 1 - label * step);
  }

  private through(run: readonly number[], values: Values): string {
    return `M${run.map((week) => `${this.x(week)} ${this.y(values[week] as number)}`).join('L')}`;
  }
}

export const tenths = (value: number): number => Math.round(value * 10) / 10;

/** The unbroken stretches of weeks that have a value. */
function runsOf(values: Values): number[][] {
  const runs: number[][] = [];
  values.forEach((value, week) => {
    if (value === null) return;
    if (values[week - 1] == null) runs.push([]);
    runs.at(-1)?.push(week);
  });
  return runs;
}
