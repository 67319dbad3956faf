import type { Progress } from '@ymd/core/checklists/progress';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { openNames } from '@/lib/nameLinks';
import type { Side } from '@/stores/selections';

interface Props {
  item: string;
  progress: Progress;
  /** One figure above the other, for the foot of a narrow column. */
  stacked?: boolean;
}

/** "3/5 done" and "2 missing". It opens those who are missing, with the others one tap away. */
export function ProgressLink({ item, progress, stacked }: Props): ReactElement {
  const { t } = useTranslation();
  const { done, missing } = progress;
  const figures = {
    done: t('checklists.progress', { done: done.length, total: done.length + missing.length }),
    missing: t('checklists.missing', { count: missing.length }),
  };
  const side = (name: keyof Progress): Side => ({
    label: t(`checklists.sides.${name}`),
    title: t(`checklists.${name}List`, { item }),
    studentIds: progress[name],
  });
  const complete = missing.length === 0;
  const text = { variant: stacked ? 'meta' : 'body', weight: 'semibold' } as const;
  return (
    <Touchable
      aria-label={t('checklists.show', { item, ...figures })}
      onPress={() =>
        openNames({ ...side(complete ? 'done' : 'missing'), sides: [side('missing'), side('done')] })
      }
      className={`min-h-11 items-center ${stacked ? 'justify-center py-1' : 'flex-row flex-wrap content-center justify-between gap-x-4'}`}
    >
      <Text {...text} tone={complete ? 'success' : 'body'}>
        {figures.done}
      </Text>
      <Text {...text} tone={complete ? 'muted' : 'link'}>
        {figures.missing}
      </Text>
    </Touchable>
  );
}
