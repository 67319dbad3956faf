import type { Rule, RuleSet } from '../contract/groups';
import { type Catalog, recordLabel } from './catalog';
import { FIELDS } from './fields/table';
import { valuesOf, valueWords } from './values';
import { lastWeeks } from './words';

export type RulePart = 'op' | 'value' | 'series' | 'weeks';

export interface Phrase {
  text: string;
  /** The part of the rule that these words stand for. Without it, they only join the others. */
  part?: RulePart;
}

/** A rule as a sentence, cut where the editor lets a part be tapped. */
export function phrasesOf(rule: Rule, catalog: Catalog): Phrase[] {
  const { sentence, ops, value, withoutSeries = 'any event' } = FIELDS[rule.field];
  const words: Record<RulePart, string> = {
    op: ops[rule.op] ?? rule.op,
    value: valueWords(value, valuesOf(rule), catalog),
    series: rule.seriesId ? recordLabel(catalog, 'series', rule.seriesId) : withoutSeries,
    weeks: lastWeeks(rule.weeks),
  };
  return sentence
    .split(/\{(\w+)\}/)
    .map((piece, index): Phrase =>
      index % 2 === 0 ? { text: piece.trim() } : { text: words[piece as RulePart], part: piece as RulePart },
    )
    .filter(({ text, part }) => part ?? text);
}

export function sentenceOf(rule: Rule, catalog: Catalog): string {
  return phrasesOf(rule, catalog)
    .map(({ text }) => text)
    .join(' ');
}

/** A whole group's rules on one line. */
export function summaryOf({ match, rules }: RuleSet, catalog: Catalog): string {
  return rules.map((rule) => sentenceOf(rule, catalog)).join(match === 'all' ? ' · ' : ' · or ');
}
