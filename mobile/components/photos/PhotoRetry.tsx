import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { retryPhoto, useUnsentPhoto } from '@/hooks/usePhotos';
import { attempt } from '@/stores/attempt';

/** Says why a student's new photo has not reached the server, and sends it again. Nothing when it has. */
export function PhotoRetry({ studentId }: { studentId: string }): ReactElement | null {
  const { t } = useTranslation();
  const upload = useUnsentPhoto(studentId);
  if (!upload) return null;
  return (
    <Notice tone="warning" message={upload.refusal?.message ?? t('photos.notSent')}>
      <Button
        small
        variant="secondary"
        icon={RefreshCw}
        label={t('photos.retry')}
        onPress={() => attempt(() => retryPhoto(upload))}
      />
    </Notice>
  );
}
