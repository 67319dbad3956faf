import { z } from 'zod';
import type { Rule, Scalar } from '../contract/groups';
import { LIMITS } from '../contract/limits';
import { type Catalog, type RecordKind, recordLabel, recordLabels } from './catalog';
import { listed } from './words';

export interface NumberValue {
  kind: 'number';
  min: number;
  max: number;
  /** A singular noun, or `%`, the one unit that allows fractions. */
  unit?: string;
  /** What the editor offers with one tap. */
  usual: readonly number[];
}

/** What a rule's value may be. Validation, the sentence and the editor's pickers all follow from it. */
export type ValueKind =
  NumberValue | { kind: 'choice'; choices: ReadonlyMap<Scalar, string> } | { kind: 'record'; of: RecordKind };

export const WEEKS: NumberValue = {
  kind: 'number',
  min: 1,
  max: LIMITS.trendYears * 52,
  unit: 'week',
  usual: [1, 2, 4, 6, 8, 12, 26, 52],
};

export const DAYS: NumberValue = {
  kind: 'number',
  min: 0,
  max: LIMITS.trendYears * 365,
  unit: 'day',
  usual: [0, 7, 14, 21, 30, 60, 90, 180],
};

/** A rule's value as a list, whether or not its operator is `in`. */
export function valuesOf({ value }: Pick<Rule, 'value'>): readonly Scalar[] {
  return Array.isArray(value) ? value : [value];
}

export function numberSchema({ min, max, unit }: NumberValue): z.ZodNumber {
  const problem = `choose a ${unit === '%' ? '' : 'whole '}number from ${min} to ${max}`;
  return (unit === '%' ? z.number(problem) : z.int(problem)).min(min, problem).max(max, problem);
}

/** The schema of one value. A record must be in the catalog, so another ministry's id is refused. */
export function valueSchema(kind: ValueKind, catalog: Catalog): z.ZodType<Scalar> {
  if (kind.kind === 'number') return numberSchema(kind);
  if (kind.kind === 'choice') {
    const values = [...kind.choices.keys()];
    return z.literal(values, `choose ${listed(values.map(String), 'or')}`);
  }
  const problem = `that ${kind.of} was not found`;
  return z
    .string(problem)
    .toLowerCase()
    .refine((id) => recordLabels(catalog, kind.of).has(id), problem);
}

/** Values as a sentence says them: "3 times", "9 or 10", "Lincoln High". */
export function valueWords(kind: ValueKind, values: readonly Scalar[], catalog: Catalog): string {
  if (kind.kind === 'choice')
    return listed(
      values.map((value) => kind.choices.get(value) ?? String(value)),
      'or',
    );
  if (kind.kind === 'record')
    return listed(
      values.map((id) => recordLabel(catalog, kind.of, String(id))),
      'or',
    );
  const numbers = listed(values.map(String), 'or');
  if (!kind.unit || kind.unit === '%') return numbers + (kind.unit ?? '');
  return `${numbers} ${kind.unit}${numbers === '1' ? '' : 's'}`;
}
