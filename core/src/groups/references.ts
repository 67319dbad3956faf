import type { Rule } from '../contract/groups';
import { conflict } from '../contract/refusal';
import type { Catalog } from './catalog';
import { valuesOf } from './values';
import { listed } from './words';

interface RuledGroup {
  name: string;
  rules: readonly Rule[];
}

/** The groups whose rules name a school, series, event, group, staff member or checklist item. */
export function groupsNaming<Group extends RuledGroup>(groups: readonly Group[], id: string): Group[] {
  return groups.filter(({ rules }) =>
    rules.some((rule) => rule.seriesId === id || valuesOf(rule).includes(id)),
  );
}

/** Refuses to delete records that rules name: dropping those rules would silently widen their groups. */
export function refuseIfNamed(groups: readonly RuledGroup[], ids: readonly string[], thing: string): void {
  const naming = new Set(ids.flatMap((id) => groupsNaming(groups, id)));
  if (naming.size === 0) return;
  const names = [...naming].map(({ name }) => `“${name}”`);
  throw conflict('in_use', `The rules of ${listed(names, 'and')} use this ${thing}. Change them first`);
}

/** A group's checklists are deleted with it, so no other group's rules may name their items either. */
export function refuseIfGroupNamed({ groups, checklists }: Catalog, groupId: string): void {
  const others = groups.filter(({ id }) => id !== groupId);
  const itemIds = checklists.flatMap((checklist) =>
    checklist.groupId === groupId ? checklist.items.map(({ id }) => id) : [],
  );
  refuseIfNamed(others, [groupId], 'group');
  refuseIfNamed(others, itemIds, 'group’s checklist');
}
