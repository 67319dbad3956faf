import type { Group } from '@ymd/core/contract/groups';
import { readyMadeLike } from '@ymd/core/groups/readyMade';
import { sentenceOf, summaryOf } from '@ymd/core/groups/sentence';
import { router } from 'expo-router';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCan } from '@/hooks/useMe';
import { useCatalog } from '@/hooks/useRules';

const glass = { small: true, variant: 'glass', className: 'grow' } as const;

/** A line or two, so that the members stay in view. A tap lists every rule. */
function Rules({ group }: { group: Group }): ReactElement {
  const { t } = useTranslation();
  const catalog = useCatalog();
  const [open, setOpen] = useState(false);
  const lines = open
    ? group.rules.map((rule) => sentenceOf(rule, catalog))
    : [readyMadeLike(group)?.description ?? summaryOf(group, catalog)];
  return (
    <Touchable
      aria-expanded={open}
      onPress={() => setOpen(!open)}
      className="min-h-11 flex-row gap-2 rounded-xl bg-glass px-3 py-2.5"
    >
      <View className="flex-1 gap-2">
        {open && lines.length > 1 && (
          <Text variant="label" tone="gold">
            {t(`groups.check.${group.match}`)}
          </Text>
        )}
        {lines.map((line, index) => (
          <Text key={index} tone="on-header" numberOfLines={open ? undefined : 2}>
            {line}
          </Text>
        ))}
      </View>
      <Icon as={open ? ChevronUp : ChevronDown} tone="on-header-muted" />
    </Touchable>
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
            label={t('groups.check.title')}
            onPress={() => router.push(`/groups/${group.id}/check`)}
          />
        )}
        {mayManage && (
          <Button
            {...glass}
            label={t(`groups.detail.edit.${group.type}`)}
            onPress={() => router.push(`/groups/${group.id}/edit`)}
          />
        )}
      </View>
    </View>
  );
}
