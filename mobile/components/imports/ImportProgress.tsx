import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Text } from '@/components/ui/Text';

/** Only the upload can be measured. A full bar would then look stuck, so words take its place. */
export function ImportProgress({ sent }: { sent: number }): ReactElement {
  const { t } = useTranslation();
  const stage = t(sent < 1 ? 'imports.review.sending' : 'imports.review.saving');
  return (
    <View aria-live="polite" className="w-full gap-1.5">
      <Text weight="semibold" tone="strong">
        {stage}
      </Text>
      {sent < 1 ? (
        <ProgressBar label={stage} value={sent} total={1} />
      ) : (
        <Text variant="meta">{t('imports.review.savingHint')}</Text>
      )}
    </View>
  );
}
