import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GroupFilterChip } from '@/components/groups/GroupFilterChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { useSeries } from '@/hooks/useSeries';
import type { Chosen } from '@/hooks/useStatsChoice';

export function FilterChips({ choice, choose }: Chosen): ReactElement {
  const { t } = useTranslation();
  const series = useSeries().items;
  const options = series.length > 0 ? [{ id: undefined, name: t('trends.allEvents') }, ...series] : [];
  return (
    <ChipRow>
      <GroupFilterChip
        value={choice.groupId ?? null}
        onChange={(id) => choose({ groupId: id ?? undefined })}
      />
      {options.map(({ id, name }) => (
        <Chip
          key={id ?? ''}
          label={name}
          selected={choice.seriesId === id}
          onPress={() => choose({ seriesId: id })}
        />
      ))}
    </ChipRow>
  );
}
