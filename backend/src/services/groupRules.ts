import type { Snapshot } from '@ymd/core/attendance/snapshot';
import type { Group, Rule, Scalar } from '@ymd/core/contract/groups';
import { invalid, Refusal } from '@ymd/core/contract/refusal';
import { id as idSchema } from '@ymd/core/contract/values';
import { checkRules } from '@ymd/core/groups/check';
import { byId } from '@ymd/core/memo';
import type { Store } from '../db/store';

type Definition = Pick<Group, 'type' | 'match' | 'rules'>;

/** A group's type, match and rules as they are stored, or a 422 that names the rule at fault. */
export async function checkedDefinition(
  store: Store,
  snapshot: Snapshot,
  { id, type, match, rules }: Definition & { id?: string },
): Promise<Definition> {
  if (type === 'managed') {
    if (rules.length > 0)
      throw invalid('A managed group has no rules: its members are picked by hand', 'rules');
    return { type, match, rules };
  }
  const current: Rule[] = [];
  for (const rule of rules) current.push(await withCurrentIds(store, snapshot, rule));
  return { type, match, rules: checkRules(current, snapshot, id) };
}

/** A school or series added offline may have become one that the server already had under that name. */
async function withCurrentIds(store: Store, snapshot: Snapshot, rule: Rule): Promise<Rule> {
  async function current<Value extends Scalar>(
    kind: 'schools' | 'series',
    id: Value,
  ): Promise<Value | string> {
    if (byId(snapshot[kind]).has(String(id)) || !idSchema.safeParse(id).success) return id;
    try {
      return (await store[kind].survivors([String(id)], 'rules'))[0] ?? id;
    } catch (error) {
      // Left as it is, so that `checkRules` refuses it by the rule's number.
      if (error instanceof Refusal) return id;
      throw error;
    }
  }

  const { field, value, seriesId } = rule;
  if (seriesId) return { ...rule, seriesId: await current('series', seriesId) };
  if (field !== 'schoolId') return rule;
  if (!Array.isArray(value)) return { ...rule, value: await current('schools', value) };
  const schools: Scalar[] = [];
  for (const id of value) {
    const school = await current('schools', id);
    schools.push(school);
    // One unknown school is enough to refuse the rule, however long the list.
    if (!byId(snapshot.schools).has(String(school).toLowerCase())) break;
  }
  return { ...rule, value: schools };
}
