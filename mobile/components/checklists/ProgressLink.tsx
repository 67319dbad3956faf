import type { Progress } from '@ymd/core/checklists/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openNames } from '@/lib/nameLinks';

interface Props {
  item: string;
  progress: Progress;
  side: keyof Progress;
  className?: string;
}

/** "3/5 done" or "2 missing". It opens those names, unless there are none. */
export function ProgressLink({ item, progress, side, className = '' }: Props): ReactElement {
  const { t } = useTranslation();
  const { done, missing } = progress;
  const studentIds = progress[side];
  const figure =
    side === 'done'
      ? t('checklists.progress', { done: done.length, total: done.length + missing.length })
      : t('checklists.missing', { count: missing.length });
  const box = `min-h-11 justify-center ${className}`;
  const tone = side === 'done' && missing.length === 0 ? 'success' : 'link';
  if (studentIds.length === 0) {
    return (
      <View className={box}>
        <Text tone="muted">{figure}</Text>
      </View>
    );
  }
  return (
    <Touchable
      aria-label={t('checklists.show', { item, figure })}
      onPress={() => openNames({ title: t(`checklists.${side}List`, { item }), studentIds })}
      className={box}
    >
      <Text weight="semibold" tone={tone}>
        {figure}
      </Text>
    </Touchable>
  );
}
