import type { StoredChecklist } from '@ymd/core/attendance/snapshot';
import { itemProgress, tickedStudents } from '@ymd/core/checklists/progress';
import type { Student } from '@ymd/core/contract/roster';
import { displayName } from '@ymd/core/people/names';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NameCell } from '@/components/table/NameCell';
import { Table, type TableColumn } from '@/components/table/Table';
import { CheckMark } from '@/components/ui/Checkbox';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { type ChecklistGrid, setTick } from '@/hooks/useChecklists';
import { attempt } from '@/stores/attempt';
import { ProgressLink } from './ProgressLink';

interface Props {
  checklist: StoredChecklist;
  grid: ChecklistGrid;
  /** The members to show. Progress always counts them all. */
  rows: readonly Student[];
}

const rowKey = ({ id }: Student): string => id;

export function TickGrid({ checklist, grid: { memberIds, ticks }, rows }: Props): ReactElement {
  const { t } = useTranslation();
  const heading = (text: string, className: string): ReactElement => (
    <Text variant="meta" weight="semibold" tone="body" numberOfLines={3} className={`py-1 ${className}`}>
      {text}
    </Text>
  );

  const names: TableColumn<Student> = {
    key: 'name',
    width: 128,
    header: heading(t('checklists.name'), 'pl-3'),
    cell: (student) => <NameCell studentId={student.id} name={displayName(student)} className="pl-3" />,
    footer: heading(t('reports.totals.title'), 'pl-3'),
  };

  const columns = checklist.items.map((item): TableColumn<Student> => {
    const ticked = tickedStudents(ticks, item.id);
    const progress = itemProgress(ticks, item.id, memberIds);
    return {
      key: item.id,
      width: 80,
      header: heading(item.text, 'text-center'),
      cell: (student) => (
        <Touchable
          role="checkbox"
          aria-label={t('checklists.box', { item: item.text, name: displayName(student) })}
          aria-checked={ticked.has(student.id)}
          onPress={() => attempt(() => setTick(checklist.id, item, student, !ticked.has(student.id)))}
          className="min-h-12 grow items-center justify-center"
        >
          <CheckMark checked={ticked.has(student.id)} />
        </Touchable>
      ),
      footer: <ProgressLink stacked item={item.text} progress={progress} />,
    };
  });

  return <Table label={checklist.title} frozen={names} columns={columns} rows={rows} rowKey={rowKey} />;
}
