import Printer from 'lucide-react-native/icons/printer';
import Share from 'lucide-react-native/icons/share';
import Table from 'lucide-react-native/icons/table';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import type { LeadershipSummary } from '@ymd/core/contract/trends';
import { CSV_TYPE } from '@ymd/core/reports/csv';
import { exportFileName } from '@ymd/core/reports/fileName';
import { BottomBar } from '@/components/ui/BottomBar';
import { Button } from '@/components/ui/Button';
import { BAR_TEXT_SCALE } from '@/components/ui/TopBar';
import { useMinistry } from '@/hooks/useMe';
import { useToday } from '@/hooks/useToday';
import { shareFile } from '@/services/device/files';
import { sharePdf } from '@/services/device/print';
import { toast } from '@/stores/overlays';
import { weeklyCsv } from './summaryFigures';
import { summaryPage } from './summaryPage';

export function ShareBar({ summary }: { summary: LeadershipSummary }): ReactElement {
  const { t } = useTranslation();
  const ministry = useMinistry().name;
  const today = useToday();
  const [busy, setBusy] = useState(false);
  const share = async (sharing: () => Promise<void>): Promise<void> => {
    setBusy(true);
    await sharing().catch(() => toast(t('trends.summary.failed'), { tone: 'error' }));
    setBusy(false);
  };
  const pdf = (): Promise<void> =>
    sharePdf(
      summaryPage(summary, ministry),
      exportFileName(t('trends.summary.fileTitle', { ministry }), today, 'pdf'),
    );
  const csv = (): Promise<void> =>
    shareFile({
      name: exportFileName(t('trends.summary.csvTitle', { ministry }), today, 'csv'),
      mimeType: CSV_TYPE,
      content: weeklyCsv(summary),
    });
  const page =
    Platform.OS === 'web'
      ? { icon: Printer, label: t('trends.summary.print') }
      : { icon: Share, label: t('trends.summary.pdf') };
  return (
    <BottomBar>
      <Button
        {...page}
        maxTextScale={BAR_TEXT_SCALE}
        className="grow"
        disabled={busy}
        onPress={() => share(pdf)}
      />
      <Button
        variant="secondary"
        icon={Table}
        label={t('trends.summary.csv')}
        maxTextScale={BAR_TEXT_SCALE}
        className="grow"
        disabled={busy}
        onPress={() => share(csv)}
      />
    </BottomBar>
  );
}
