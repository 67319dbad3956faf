import { CSV_TYPE } from '@ymd/core/reports/csv';
import { exportFileName } from '@ymd/core/reports/fileName';
import { currentDay } from '@/hooks/useToday';
import { shareFile } from '@/services/device/files';
import { toastFailure } from '@/stores/overlays';

export function shareCsv(title: string, content: string): Promise<void> {
  return shareFile({ name: exportFileName(title, currentDay(), 'csv'), mimeType: CSV_TYPE, content }).catch(
    toastFailure,
  );
}
