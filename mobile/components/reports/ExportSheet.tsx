import FileSpreadsheet from 'lucide-react-native/icons/file-spreadsheet';
import Printer from 'lucide-react-native/icons/printer';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Segmented } from '@/components/ui/Segmented';
import { Sheet } from '@/components/ui/Sheet';
import { type ExportHeading, exportReport } from '@/hooks/exportReport';
import type { ReportView } from '@/hooks/useReportView';

interface Props {
  open: boolean;
  onClose: () => void;
  view: ReportView;
  heading: ExportHeading;
}

export function ExportSheet({ open, onClose, view: { shown, selected }, heading }: Props): ReactElement {
  const { t } = useTranslation();
  const [onlySelected, setOnlySelected] = useState(false);
  const rows = onlySelected && selected.length > 0 ? selected : shown.rows;
  const send = (format: 'csv' | 'print') => (): Promise<void> => {
    onClose();
    return exportReport(format, { ...shown, rows }, heading);
  };
  return (
    <Sheet open={open} onClose={onClose} title={t('reports.export.title')}>
      {selected.length > 0 && (
        <Segmented
          label={t('reports.export.rows')}
          value={onlySelected}
          onChange={setOnlySelected}
          options={[
            { value: false, label: t('reports.export.all', { count: shown.rows.length }) },
            { value: true, label: t('reports.selected', { count: selected.length }) },
          ]}
        />
      )}
      <MenuGroup footer={t('reports.export.notice')}>
        <MenuRow
          icon={FileSpreadsheet}
          tint="green"
          label={t('reports.export.csv')}
          detail={t('reports.export.csvHint')}
          onPress={send('csv')}
        />
        <MenuRow
          icon={Printer}
          label={t('reports.export.print')}
          detail={t('reports.export.printHint')}
          onPress={send('print')}
        />
      </MenuGroup>
    </Sheet>
  );
}
