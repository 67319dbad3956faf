import { isoDay, windowStart } from '@ymd/core/calendar/days';
import type { Rule } from '@ymd/core/contract/groups';
import type { Catalog } from '@ymd/core/groups/catalog';
import { isComplete } from '@ymd/core/groups/draft';
import { FIELDS } from '@ymd/core/groups/fields/table';
import { phrasesOf, type RulePart } from '@ymd/core/groups/sentence';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Trash from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FieldError } from '@/components/ui/form/FieldRow';
import { Icon, IconTile } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useCramped } from '@/hooks/useTextScale';
import { useToday } from '@/hooks/useToday';
import { formatDay } from '@/lib/dates';
import { TOPIC_LOOKS } from '../looks';

interface Props {
  rule: Rule;
  number: number;
  catalog: Catalog;
  /** How many students the rule lets through by itself, once the server has said. */
  count?: number;
  problem?: string;
  onEdit: (part: RulePart) => void;
  onRemove: () => void;
  onShowNames: () => Promise<void>;
}

function Sentence({ rule, number, catalog, onEdit }: Props): ReactElement[] {
  const { t } = useTranslation();
  return phrasesOf(rule, catalog).flatMap(({ text, part }, index) => {
    // Joining words are drawn one by one, so that the sentence wraps as text does.
    if (!part)
      return text.split(' ').map((word, at) => (
        <Text key={`${index} ${at}`} variant="row">
          {word}
        </Text>
      ));
    const words = part === 'value' && !isComplete(rule) ? t('groups.editor.choose') : text;
    return (
      <Touchable
        key={part}
        aria-label={t('groups.editor.change', { words, number, part: t(`groups.editor.parts.${part}`) })}
        onPress={() => onEdit(part)}
        className="min-h-11 min-w-11 max-w-full justify-center py-1"
      >
        <View className="flex-row items-center gap-1 rounded-[10px] bg-chosen py-1.5 pl-2.5 pr-2">
          <Text variant="row" weight="semibold" tone="on-chosen" className="shrink">
            {words}
          </Text>
          <Icon as={ChevronDown} size={14} tone="on-chosen" />
        </View>
      </Touchable>
    );
  });
}

export function RuleCard(props: Props): ReactElement {
  const { rule, number, count, problem, onRemove, onShowNames } = props;
  const { t } = useTranslation();
  const today = useToday();
  const cramped = useCramped();
  const [fetching, setFetching] = useState(false);
  const showNames = (): void => {
    setFetching(true);
    void onShowNames().finally(() => setFetching(false));
  };
  const { label, topic } = FIELDS[rule.field];
  const weeks = rule.field === 'attendedLastNWeeks' ? Number(rule.value) : rule.weeks;
  const since = weeks
    ? formatDay(isoDay(windowStart(today, weeks)), weeks < 26 ? 'weekday' : 'medium')
    : null;
  return (
    <Card flush className="pb-1 pl-4 pr-1 pt-1" testID={`rule-${number}`}>
      <View className="flex-row items-center gap-2">
        {!cramped && <IconTile {...TOPIC_LOOKS[topic]} size={26} />}
        <Text variant="label" role="heading" className="flex-1">
          {t('groups.editor.rule', { number, label })}
        </Text>
        <IconButton
          icon={Trash}
          variant="plain"
          label={t('groups.editor.removeRule', { number })}
          onPress={onRemove}
        />
      </View>
      <View className={`flex-row flex-wrap items-center pr-3 ${cramped ? 'gap-x-2.5' : 'gap-x-1.5'}`}>
        <Sentence {...props} />
      </View>
      <FieldError message={problem} />
      <View className="-ml-3 min-h-11 flex-row flex-wrap items-center justify-between gap-x-2 pr-3">
        {count !== undefined && (
          <Button
            small
            variant="link"
            label={t('groups.editor.passes', { count })}
            disabled={count === 0}
            loading={fetching}
            onPress={showNames}
          />
        )}
        {since && (
          <Text variant="meta" className="shrink py-2 pl-3">
            {t('groups.editor.since', { date: since })}
          </Text>
        )}
      </View>
    </Card>
  );
}
