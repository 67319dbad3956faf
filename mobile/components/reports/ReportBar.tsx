import MessageCircle from 'lucide-react-native/icons/message-circle';
import Share from 'lucide-react-native/icons/share';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveAsGroupButton } from '@/components/names/SaveAsGroupButton';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import type { ExportHeading } from '@/hooks/exportReport';
import { useCan } from '@/hooks/useMe';
import type { ReportView } from '@/hooks/useReportView';
import { openComposer } from '@/lib/nameLinks';
import { ExportSheet } from './ExportSheet';

interface Props {
  view: ReportView;
  heading: ExportHeading;
  /** The table still shows the last choice of columns or dates, which the heading no longer describes. */
  stale: boolean;
}

/** Text and Save act on the selected rows, or on all that are on screen when none is selected. */
export function ReportBar({ view, heading, stale }: Props): ReactElement {
  const { t } = useTranslation();
  const mayText = useCan('sendTexts');
  const [exporting, setExporting] = useState(false);
  const rows = view.selected.length > 0 ? view.selected : view.shown.rows;
  const list = { title: heading.title, studentIds: rows.map(({ studentId }) => studentId) };
  const each = { small: true, className: 'grow', maxTextScale: BAR_TEXT_SCALE, disabled: rows.length === 0 };
  return (
    <BottomBar>
      {mayText && (
        <Button
          {...each}
          icon={MessageCircle}
          label={t('reports.text', { count: rows.length })}
          onPress={() => openComposer(list)}
        />
      )}
      <Button
        {...each}
        variant="secondary"
        icon={Share}
        label={t('reports.export.title')}
        disabled={stale || view.shown.rows.length === 0}
        onPress={() => setExporting(true)}
      />
      <SaveAsGroupButton list={list} />
      <ExportSheet open={exporting} onClose={() => setExporting(false)} view={view} heading={heading} />
    </BottomBar>
  );
}
