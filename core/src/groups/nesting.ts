import type { Rule } from '../contract/groups';
import { LIMITS } from '../contract/limits';
import { byId } from '../memo';
import type { Catalog } from './catalog';
import { valuesOf } from './values';

type Groups = Catalog['groups'];

/** The groups that rules build on. */
export function groupsUsedBy(rules: readonly Rule[]): string[] {
  return rules.flatMap((rule) => (rule.field === 'inGroup' ? valuesOf(rule).map(String) : []));
}

/** The most steps that can be taken from an id. Saved groups have no cycles, and each is walked once. */
function longestWalk(next: (id: string) => readonly string[]): (id: string) => number {
  const known = new Map<string, number>();
  const steps = (id: string): number => {
    if (!known.has(id)) {
      known.set(id, 0);
      known.set(id, Math.max(0, ...next(id).map((other) => steps(other) + 1)));
    }
    return known.get(id) as number;
  };
  return steps;
}

/**
 * Says why a group (or a new one, without an id) may not build on another, or null if it may. The depth
 * counts the groups above too, since a change here deepens every group that uses this one.
 */
export function nestingJudge(
  groups: Groups,
  groupId: string | undefined,
): (otherId: string) => string | null {
  const users = new Map<string, string[]>();
  for (const group of groups) {
    for (const used of new Set(groupsUsedBy(group.rules)))
      users.set(used, [...(users.get(used) ?? []), group.id]);
  }
  const above = new Set<string>();
  const climb = longestWalk((id) => {
    above.add(id);
    return users.get(id) ?? [];
  });
  const levelsAbove = groupId === undefined ? 0 : climb(groupId);
  const levelsBelow = longestWalk((id) => groupsUsedBy(byId(groups).get(id)?.rules ?? []));

  return (otherId) => {
    if (otherId === groupId) return 'a group cannot use itself';
    if (above.has(otherId))
      return `“${byId(groups).get(otherId)?.name}” already uses this group, so the two would form a cycle`;
    if (levelsAbove + 1 + levelsBelow(otherId) > LIMITS.groupNesting)
      return `groups can be nested at most ${LIMITS.groupNesting} deep`;
    return null;
  };
}
