import type { Rule, RuleField, RuleOp } from '../contract/groups';
import { FIELDS } from './fields/table';
import { valuesOf } from './values';

/** A new rule for the editor. Where a record must still be chosen, its value is an empty list. */
export function startRule(field: RuleField): Rule {
  return { field, value: [], ...FIELDS[field].initial };
}

export function isComplete(rule: Rule): boolean {
  return valuesOf(rule).length > 0;
}

/** The rule with another operator, keeping as much of its value as that operator takes. */
export function withOp(rule: Rule, op: RuleOp): Rule {
  const values = valuesOf(rule);
  return { ...rule, op, value: op === 'in' ? [...values] : (values[0] ?? []) };
}
