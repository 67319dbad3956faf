import UserPlus from 'lucide-react-native/icons/user-plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GroupFilterChip } from '@/components/groups/GroupFilterChip';
import { Chip, ChipRow } from '@/components/ui/Chip';
import { IconButton } from '@/components/ui/IconButton';
import { SearchField } from '@/components/ui/SearchField';
import type { RollFilters } from './useRollFilters';

export function RollFilterBar({ filters, onAdd }: { filters: RollFilters; onAdd: () => void }): ReactElement {
  const { t } = useTranslation();
  const { query, setQuery, hereOnly, staffOnly, groupId, narrow } = filters;
  return (
    <>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <SearchField value={query} onChange={setQuery} label={t('events.roll.search')} />
        </View>
        <IconButton icon={UserPlus} variant="gold" label={t('events.quickAdd.title')} onPress={onAdd} />
      </View>
      {query.trim() === '' && (
        <ChipRow>
          <Chip
            label={t('events.roll.hereOnly')}
            selected={hereOnly}
            onPress={() => narrow({ hereOnly: !hereOnly })}
          />
          <Chip
            label={t('events.roll.staffOnly')}
            selected={staffOnly}
            onPress={() => narrow({ staffOnly: !staffOnly, groupId: null })}
          />
          <GroupFilterChip value={groupId} onChange={(id) => narrow({ groupId: id, staffOnly: false })} />
        </ChipRow>
      )}
    </>
  );
}
