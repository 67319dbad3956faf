import type { Group } from '@ymd/core/contract/groups';
import type { Catalog } from '@ymd/core/groups/catalog';
import { readyMadeLike } from '@ymd/core/groups/readyMade';
import { summaryOf } from '@ymd/core/groups/sentence';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { IconTile } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useUnsentRules } from '@/hooks/useGroups';
import { useCramped } from '@/hooks/useTextScale';
import { lookOf } from './looks';
import { PinButton } from './PinButton';

export function GroupCard({ group, catalog }: { group: Group; catalog: Catalog }): ReactElement {
  const { t } = useTranslation();
  const cramped = useCramped();
  const { id, name, type, memberCount } = group;
  const count = useUnsentRules(id) ? t('groups.unsent') : t('groups.members', { count: memberCount });
  return (
    <Card flush className="flex-row items-center pr-2">
      <Touchable
        aria-label={`${name}, ${count}, ${t(`groups.kind.${type}`)}`}
        onPress={() => router.push(`/groups/${id}`)}
        className="flex-1 flex-row items-center gap-3 py-3.5 pl-4 pr-1"
      >
        {!cramped && <IconTile {...lookOf(group)} size={44} />}
        <View className="flex-1 gap-0.5">
          <Text variant="row" weight="bold">
            {name}
          </Text>
          <Text>
            <Text tone="strong" weight="semibold">
              {count}
            </Text>
            {` · ${t(`groups.type.${type}`)}`}
          </Text>
          {type === 'smart' && (
            <Text variant="meta" numberOfLines={2}>
              {readyMadeLike(group)?.description ?? summaryOf(group, catalog)}
            </Text>
          )}
        </View>
      </Touchable>
      {!cramped && <PinButton group={group} />}
    </Card>
  );
}
