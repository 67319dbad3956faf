import type { Group } from '@ymd/core/contract/groups';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StudentRow } from '@/components/students/StudentRow';
import { Badge } from '@/components/ui/Badge';
import { NothingMatches } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { ListScreen } from '@/components/ui/Screen';
import { SearchField } from '@/components/ui/SearchField';
import { useGroupMembers } from '@/hooks/useGroups';
import { useSearch } from '@/hooks/useSearch';
import { useActiveStudents, useStudents } from '@/hooks/useStudents';
import { VerdictSheet } from './VerdictSheet';

/** Why is someone in a group, or not? A search also finds archived students, as that is often the answer. */
export function CheckStudentScreen({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const everyone = useStudents();
  const active = useActiveStudents();
  const { matches } = useGroupMembers(group.id);
  const [query, setQuery] = useState('');
  const [checked, setChecked] = useState<Student | null>(null);
  const found = useSearch(everyone.items, query, displayName);
  return (
    <>
      <ListScreen
        title={t('groups.check.title')}
        subtitle={group.name}
        pinned={<SearchField label={t('groups.check.search')} value={query} onChange={setQuery} />}
        data={query.trim() ? found : active.items}
        keyExtractor={({ id }) => id}
        renderItem={({ item, last }) => (
          <StudentRow
            student={item}
            last={last}
            badge={matches.has(item.id) && <Badge tint="green" label={t('groups.check.member')} />}
            onPress={() => setChecked(item)}
          />
        )}
        empty={
          <QueryState query={everyone}>{() => <NothingMatches onClear={() => setQuery('')} />}</QueryState>
        }
      />
      <VerdictSheet groupId={group.id} student={checked} onClose={() => setChecked(null)} />
    </>
  );
}
