import type { Student } from '@ymd/core/contract/roster';
import { useCallback, useMemo, useState } from 'react';
import { filterStudents, NO_FILTERS, type StudentFilters } from '@/lib/studentFilters';
import { useConnections } from './useConnections';
import { useGroupMembers } from './useGroups';
import type { List } from './useList';
import { useMe } from './useMe';
import { useSearch } from './useSearch';
import { useStudents } from './useStudents';

export interface StudentFinder {
  query: string;
  setQuery: (query: string) => void;
  filters: StudentFilters;
  change: (changes: Partial<StudentFilters>) => void;
  clear: () => void;
  /** Whom the filters start from: the roster, or the chosen group. */
  source: List<Student>;
  found: readonly Student[];
}

export function searchedName({ firstName, preferredName, lastName }: Student): string {
  return [preferredName, firstName, lastName].filter(Boolean).join(' ');
}

/** The ids of the students connected to the person who is signed in. */
export function useMyStudentIds(): ReadonlySet<string> {
  const { items } = useConnections();
  const { id } = useMe();
  return useMemo(
    () => new Set(items.filter(({ staffId }) => staffId === id).map(({ studentId }) => studentId)),
    [items, id],
  );
}

/** A search and filters over the roster. */
export function useStudentFinder(): StudentFinder {
  const [query, setQuery] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const roster = useStudents();
  const members = useGroupMembers(filters.groupId);
  const myIds = useMyStudentIds();
  const source = filters.groupId ? members : roster;
  const filtered = useMemo(
    () => filterStudents(source.items, filters, myIds),
    [source.items, filters, myIds],
  );
  const change = useCallback(
    (changes: Partial<StudentFilters>) => setFilters((current) => ({ ...current, ...changes })),
    [],
  );
  return {
    query,
    setQuery,
    filters,
    change,
    clear: () => {
      setQuery('');
      setFilters(NO_FILTERS);
    },
    source,
    found: useSearch(filtered, query, searchedName),
  };
}
