import type { Group } from '@ymd/core/contract/groups';
import { sentenceOf } from '@ymd/core/groups/sentence';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import UserRoundSearch from 'lucide-react-native/icons/user-round-search';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { useCan } from '@/hooks/useMe';
import { useCatalog } from '@/hooks/useRules';

const RULES_SHOWN = 4;
const glass = { small: true, variant: 'glass', className: 'grow' } as const;

function Rules({ group: { match, rules } }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [all, setAll] = useState(false);
  const shown = all ? rules : rules.slice(0, RULES_SHOWN);
  return (
    <View className="gap-1.5 rounded-2xl bg-glass p-3">
      {rules.length > 1 && (
        <Text variant="label" tone="on-header-muted">
          {t(`groups.check.${match}`)}
        </Text>
      )}
      {shown.map((rule, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="pt-[3px]">
            <Icon as={Check} size={16} tone="gold" />
          </View>
          <Text tone="on-header" className="flex-1">
            {sentenceOf(rule, catalog)}
          </Text>
        </View>
      ))}
      {shown.length < rules.length && (
        <Button
          {...glass}
          label={t('groups.detail.moreRules', { count: rules.length - shown.length })}
          onPress={() => setAll(true)}
        />
      )}
    </View>
  );
}

/** What decides who belongs, and the ways to question or change it. */
export function GroupHero({ group }: { group: Group }): ReactElement | null {
  const { t } = useTranslation();
  const mayManage = useCan('manageGroups');
  const smart = group.type === 'smart';
  if (!smart && !mayManage) return null;
  return (
    <View className="gap-2">
      {smart && <Rules group={group} />}
      <View className="flex-row flex-wrap gap-2">
        {smart && (
          <Button
            {...glass}
            icon={UserRoundSearch}
            label={t('groups.check.title')}
            onPress={() => router.push(`/groups/${group.id}/check`)}
          />
        )}
        {mayManage && (
          <Button
            {...glass}
            icon={Pencil}
            label={t(`groups.detail.edit.${group.type}`)}
            onPress={() => router.push(`/groups/${group.id}/edit`)}
          />
        )}
      </View>
    </View>
  );
}
