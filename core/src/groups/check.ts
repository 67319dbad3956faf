import type { z } from 'zod';
import type { Rule } from '../contract/groups';
import { invalid } from '../contract/refusal';
import type { Catalog } from './catalog';
import { FIELDS, takes } from './fields/table';
import { groupsUsedBy, nestingJudge } from './nesting';
import { numberSchema, valueSchema, valuesOf, WEEKS } from './values';
import { listed } from './words';

/**
 * Returns the rules as they are stored, or refuses the first that is wrong, by its number.
 * `groupId` is the group that will hold them, if it exists already.
 */
export function checkRules(rules: readonly Rule[], catalog: Catalog, groupId?: string): Rule[] {
  if (rules.length === 0) throw invalid('Add at least one rule', 'rules');
  const nestingProblem = nestingJudge(catalog.groups, groupId);

  return rules.map((rule, index) => {
    const { field, op, weeks, seriesId } = rule;
    const definition = FIELDS[field];
    const refuse = (problem: string): never => {
      throw invalid(`Rule ${index + 1} (${definition.label}): ${problem}`, `rules.${index}`);
    };
    const parse = <Value>(schema: z.ZodType<Value>, value: unknown, about = ''): Value => {
      const result = schema.safeParse(value);
      return result.success ? result.data : refuse(about + result.error.issues[0]?.message);
    };

    if (!definition.ops[op]) refuse(`${field} takes ${listed(Object.keys(definition.ops), 'or')}, not ${op}`);
    const schema = valueSchema(definition.value, catalog);
    if (op === 'in' && !Array.isArray(rule.value)) refuse('“in” takes a list of values');
    if (op !== 'in' && Array.isArray(rule.value)) refuse(`“${op}” takes one value, not a list`);
    const values = [...new Set(valuesOf(rule).map((value) => parse(schema, value)))];
    const [first = refuse('choose at least one value')] = values;
    const checked: Rule = { field, op, value: op === 'in' ? values : first };

    if (weeks != null) {
      if (!takes(field, 'weeks')) refuse(`${field} takes no weeks`);
      checked.weeks = parse(numberSchema(WEEKS), weeks, 'for weeks, ');
    }
    if (seriesId != null) {
      if (!takes(field, 'series')) refuse(`${field} takes no series`);
      checked.seriesId = String(parse(valueSchema({ kind: 'record', of: 'series' }, catalog), seriesId));
    }
    for (const otherId of groupsUsedBy([checked])) {
      const problem = nestingProblem(otherId);
      if (problem) refuse(problem);
    }
    return checked;
  });
}
