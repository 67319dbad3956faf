import type { Line } from '@ymd/core/texting/recipients';
import type { Text as OneText } from '@ymd/core/texting/texts';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { fewNames } from '@/lib/fewNames';

interface Props {
  bundles: readonly Line[][];
  write: (bundle: Line[]) => OneText;
}

/** The message as a real recipient will read it. The arrows go through the others. */
export function TextPreview({ bundles, write }: Props): ReactElement | null {
  const { t } = useTranslation();
  const [turns, setTurns] = useState(0);
  const bundle = bundles.at(turns % bundles.length);
  if (!bundle) return null;
  const { names, body } = write(bundle);
  return (
    <Card testID="text-preview">
      <View className="flex-row items-center">
        <View className="flex-1">
          <Text variant="label" role="heading">
            {t('texting.compose.preview')}
          </Text>
          <Text tone="strong" weight="medium">
            {t('texting.compose.previewTo', { names: fewNames(names) })}
          </Text>
        </View>
        {bundles.length > 1 && (
          <View className="-my-2 -mr-2 flex-row">
            <IconButton
              icon={ChevronLeft}
              variant="plain"
              label={t('texting.compose.previous')}
              onPress={() => setTurns(turns - 1)}
            />
            <IconButton
              icon={ChevronRight}
              variant="plain"
              label={t('texting.compose.next')}
              onPress={() => setTurns(turns + 1)}
            />
          </View>
        )}
      </View>
      {body === '' ? (
        <Text tone="muted">{t('texting.compose.previewEmpty')}</Text>
      ) : (
        <View className="max-w-[88%] self-end rounded-[18px] rounded-br-md bg-primary px-3.5 py-2">
          <Text tone="on-primary">{body}</Text>
        </View>
      )}
    </Card>
  );
}
