import type { Report, ReportRow } from '@ymd/core/contract/reports';
import { searchRows, type Sort, sortRows } from '@ymd/core/reports/view';
import { useDeferredValue, useMemo, useState } from 'react';
import { withItems } from '@/lib/reportText';
import { useChecklists } from './useChecklists';

export interface ReportView {
  /** The report as it is on screen: searched and sorted. */
  shown: Report;
  sort: Sort;
  /** Sorts by a column, or turns its order round. */
  sortBy: (key: string) => void;
  selectedIds: ReadonlySet<string>;
  /** The selected rows in the screen's order, those that the search hides included. */
  selected: ReportRow[];
  select: (rows: readonly ReportRow[], on: boolean) => void;
}

const BY_NAME: Sort = { key: 'name', descending: false };
const EMPTY: Report = { columns: [], rows: [] };

/** Searching, sorting and selecting happen on the phone, so none waits for the network. */
export function useReportView(loaded: Report | undefined, typed: string): ReportView {
  const checklists = useChecklists().items;
  const report = useMemo(
    () => (loaded ? { ...loaded, columns: withItems(loaded.columns, checklists) } : EMPTY),
    [loaded, checklists],
  );
  const search = useDeferredValue(typed);
  const [asked, setSort] = useState(BY_NAME);
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  const sort = report.columns.some(({ key }) => key === asked.key) ? asked : BY_NAME;

  const sorted = useMemo(() => ({ ...report, rows: sortRows(report.rows, sort) }), [report, sort]);
  const shown = useMemo(() => ({ ...sorted, rows: searchRows(sorted, search) }), [sorted, search]);
  const selected = useMemo(
    () => sorted.rows.filter(({ studentId }) => selectedIds.has(studentId)),
    [sorted, selectedIds],
  );

  return {
    shown,
    sort,
    sortBy: (key) => setSort({ key, descending: key === sort.key && !sort.descending }),
    selectedIds,
    selected,
    select: (rows, on) =>
      setSelectedIds((before) => {
        const after = new Set(before);
        for (const { studentId } of rows) after[on ? 'add' : 'delete'](studentId);
        return after;
      }),
  };
}
