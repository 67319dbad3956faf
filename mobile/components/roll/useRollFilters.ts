import type { Student } from '@ymd/core/contract/roster';
import { byId } from '@ymd/core/memo';
import { displayName } from '@ymd/core/people/names';
import { useMemo, useState } from 'react';
import { useGroupMembers } from '@/hooks/useGroups';
import type { List } from '@/hooks/useList';
import { type Roll, type RollPerson, typeOf } from '@/hooks/useRoll';
import { useSearch } from '@/hooks/useSearch';
import { searchedName } from '@/hooks/useStudentFinder';

interface Narrowing {
  hereOnly: boolean;
  staffOnly: boolean;
  groupId: string | null;
}

export interface RollFilters extends Narrowing {
  query: string;
  setQuery: (query: string) => void;
  narrow: (change: Partial<Narrowing>) => void;
  shown: readonly RollPerson[];
  /** The list that the students come from, for saying why there are none. */
  source: List<Student>;
}

const namesOf = (person: RollPerson): string =>
  'role' in person ? displayName(person) : searchedName(person);

export function useRollFilters({ people, here: { present }, students }: Roll): RollFilters {
  const [query, setQuery] = useState('');
  const [narrowing, setNarrowing] = useState<Narrowing>({ hereOnly: false, staffOnly: false, groupId: null });
  const { hereOnly, staffOnly, groupId } = narrowing;
  const group = useGroupMembers(groupId);
  const found = useSearch(people, query, namesOf);

  // A search looks beyond the filters: whoever stands at the door must be found, or they are added twice.
  const searching = query.trim() !== '';
  const here = hereOnly ? present : undefined;
  const members = groupId ? byId(group.items) : undefined;
  const shown = useMemo(() => {
    const fits = (person: RollPerson): boolean =>
      (!staffOnly || typeOf(person) === 'staff') &&
      (here?.has(person.id) ?? true) &&
      (members?.has(person.id) ?? true);
    return searching ? found : found.filter(fits);
  }, [found, searching, staffOnly, here, members]);

  const source = groupId && !searching ? group : students;
  return useMemo(() => {
    const narrow = (change: Partial<Narrowing>): void => setNarrowing({ ...narrowing, ...change });
    return { ...narrowing, query, setQuery, narrow, shown, source };
  }, [narrowing, query, shown, source]);
}
