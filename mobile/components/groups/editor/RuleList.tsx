import type { Rule, RuleField, RuleSet } from '@ymd/core/contract/groups';
import { LIMITS } from '@ymd/core/contract/limits';
import type { Refusal } from '@ymd/core/contract/refusal';
import { isComplete, startRule } from '@ymd/core/groups/draft';
import { type RulePart, sentenceOf } from '@ymd/core/groups/sentence';
import Plus from 'lucide-react-native/icons/plus';
import { Fragment, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/form/FieldRow';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { openNames } from '@/lib/nameLinks';
import { toastFailure } from '@/stores/overlays';
import { account } from '@/stores/session';
import { namesWithReasons } from '../nameLists';
import type { Choices } from './choices';
import { FieldSheet } from './FieldSheet';
import { PartSheet } from './PartSheet';
import { RuleCard } from './RuleCard';

interface Props extends RuleSet {
  choices: Choices;
  /** How many students a rule lets through by itself, where that is known. */
  countOf: (rule: Rule) => number | undefined;
  problem: Refusal | null;
  onMatch: (match: RuleSet['match']) => void;
  onRules: (rules: Rule[]) => void;
}

export function RuleList({ match, rules, choices, countOf, problem, onMatch, onRules }: Props): ReactElement {
  const { t } = useTranslation();
  const [adding, setAdding] = useState(false);
  const [editing, setEditing] = useState<{ index: number; part: RulePart; open: boolean } | null>(null);
  const edited = editing && rules[editing.index];
  const problemAt = (field: string): string | undefined =>
    problem?.field === field ? problem.message : undefined;

  const add = (field: RuleField): void => {
    const rule = startRule(field);
    setAdding(false);
    onRules([...rules, rule]);
    if (!isComplete(rule)) setEditing({ index: rules.length, part: 'value', open: true });
  };
  const showNames = (rule: Rule): Promise<void> =>
    account()
      .api.call('groups.preview', { body: { rules: [rule] } })
      .then(({ items }) => openNames(namesWithReasons(sentenceOf(rule, choices.catalog), items)))
      .catch(toastFailure);

  return (
    <View className="gap-3">
      {rules.length === 0 && <Text className="px-4 py-2 text-center">{t('groups.editor.noRules')}</Text>}
      {rules.length > 1 && (
        <Segmented
          label={t('groups.editor.match')}
          options={(['all', 'any'] as const).map((value) => ({ value, label: t(`groups.editor.${value}`) }))}
          value={match}
          onChange={onMatch}
        />
      )}
      {rules.map((rule, index) => (
        <Fragment key={index}>
          {index > 0 && (
            <Text variant="label" className="-my-1.5 text-center">
              {t(`groups.editor.joiner.${match}`)}
            </Text>
          )}
          <RuleCard
            rule={rule}
            number={index + 1}
            catalog={choices.catalog}
            count={countOf(rule)}
            problem={problemAt(`rules.${index}`)}
            onEdit={(part) => setEditing({ index, part, open: true })}
            onRemove={() => onRules(rules.filter((_, at) => at !== index))}
            onShowNames={() => showNames(rule)}
          />
        </Fragment>
      ))}
      {rules.length < LIMITS.rulesPerGroup && (
        <Button
          variant={rules.length === 0 ? 'primary' : 'secondary'}
          icon={Plus}
          label={t('groups.editor.addRule')}
          onPress={() => setAdding(true)}
        />
      )}
      <FieldError message={problemAt('rules')} />

      <FieldSheet open={adding} choices={choices} onPick={add} onClose={() => setAdding(false)} />
      {editing && edited && (
        <PartSheet
          key={`${editing.index} ${editing.part}`}
          open={editing.open}
          part={editing.part}
          rule={edited}
          choices={choices}
          onChange={(rule) => onRules(rules.map((other, at) => (at === editing.index ? rule : other)))}
          onClose={() => setEditing((now) => now && { ...now, open: false })}
        />
      )}
    </View>
  );
}
