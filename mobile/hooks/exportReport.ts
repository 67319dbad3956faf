import type { Report } from '@ymd/core/contract/reports';
import { isoDay } from '@ymd/core/calendar/days';
import { CSV_TYPE } from '@ymd/core/reports/csv';
import { exportFileName } from '@ymd/core/reports/fileName';
import { reportCsv } from '@ymd/core/reports/reportCsv';
import { formatDay } from '@/lib/dates';
import { t } from '@/lib/i18n';
import { printedReport } from '@/lib/printedReport';
import { shareFile } from '@/services/device/files';
import { printPage } from '@/services/device/print';
import { toast } from '@/stores/overlays';
import { save, write } from '@/stores/writes';
import { currentProfile } from './useMe';
import { currentDay } from './useToday';

export interface ExportHeading {
  title: string;
  groupId?: string;
  /** The layout and, where they matter, the dates and series. */
  about: string[];
}

/** Shares or prints exactly this report, and queues a note of it for the admins' log. */
export async function exportReport(
  format: 'csv' | 'print',
  report: Report,
  { title, groupId, about }: ExportHeading,
): Promise<void> {
  const { region } = currentProfile().ministry;
  const today = currentDay();
  const size = { rows: report.rows.length, columns: report.columns.length };
  try {
    // First, because the share sheet never says whether the file left.
    save(
      write(
        'reports.logExport',
        { body: { groupId, format, ...size } },
        t('reports.export.logged', { title }),
      ),
    );
    if (format === 'csv') {
      await shareFile({
        name: exportFileName(title, today, 'csv'),
        mimeType: CSV_TYPE,
        content: reportCsv(report, region),
      });
    } else {
      const subtitle = [...about, t('common.students', { count: size.rows }), formatDay(isoDay(today))].join(
        ' · ',
      );
      await printPage(printedReport(report, { title, subtitle }, region));
    }
  } catch {
    toast(t('reports.export.failed'), { tone: 'error' });
  }
}
