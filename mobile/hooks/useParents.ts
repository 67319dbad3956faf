import { type Parent, PARENT_DEFAULTS } from '@ymd/core/contract/roster';
import { memo } from '@ymd/core/memo';
import { byName, displayName } from '@ymd/core/people/names';
import { t } from '@/lib/i18n';
import { save, write } from '@/stores/writes';
import { nameOf } from './nameOf';
import { recordWrites } from './recordWrites';
import { findIn, type Found, type List, useList } from './useList';

const inOrder = memo((parents: readonly Parent[]) => [...parents].sort(byName));

export function useParents(): List<Parent> {
  return useList('parents.list', { arrange: inOrder });
}

export function useParent(id: string | null | undefined): Found<Parent> {
  return findIn(useParents(), id);
}

export const parentWrites = recordWrites('parents', {
  describe: displayName,
  defaults: { ...PARENT_DEFAULTS, studentIds: [] },
});

export function setParentLink(parentId: string, studentId: string, linked: boolean): void {
  const names = { parent: nameOf('parents.list', parentId), student: nameOf('students.list', studentId) };
  const label = t(linked ? 'sync.labels.link' : 'sync.labels.unlink', names);
  save(
    write(linked ? 'parentLinks.add' : 'parentLinks.remove', { params: { id: parentId, studentId } }, label),
  );
}
