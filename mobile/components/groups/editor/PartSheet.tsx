import type { Rule, RuleOp } from '@ymd/core/contract/groups';
import { withOp } from '@ymd/core/groups/draft';
import { FIELDS } from '@ymd/core/groups/fields/table';
import type { RulePart } from '@ymd/core/groups/sentence';
import { valuesOf, WEEKS } from '@ymd/core/groups/values';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';
import { MultiOptionSheet, OptionSheet } from '@/components/ui/OptionSheet';
import { capitalised, type Choices, choicesFor } from './choices';
import { NumberSheet } from './NumberSheet';

interface Props {
  open: boolean;
  rule: Rule;
  part: RulePart;
  choices: Choices;
  onChange: (rule: Rule) => void;
  onClose: () => void;
}

/** Changes one part of a rule, offering only what the field's entry in the table allows. */
export function PartSheet({ rule, part, choices, onChange, ...shown }: Props): ReactElement {
  const { t } = useTranslation();
  const { label, ops, value: kind, withoutSeries } = FIELDS[rule.field];
  const { catalog } = choices;
  const sheet = { ...shown, title: label };
  const several = rule.op === 'in';

  if (part === 'op')
    return (
      <OptionSheet
        {...sheet}
        options={Object.entries(ops).map(([op, words]) => ({
          value: op as RuleOp,
          label: capitalised(words),
        }))}
        value={rule.op}
        onChange={(op) => onChange(withOp(rule, op))}
      />
    );
  if (part === 'series')
    return (
      <OptionSheet<string | undefined>
        {...sheet}
        title={t('groups.editor.series')}
        options={[
          { value: undefined, label: capitalised(withoutSeries ?? t('groups.editor.anySeries')) },
          ...catalog.series.map(({ id, name }) => ({ value: id, label: name })),
        ]}
        value={rule.seriesId ?? undefined}
        onChange={(seriesId) => onChange({ ...rule, seriesId })}
      />
    );
  if (part === 'weeks')
    return (
      <NumberSheet
        {...sheet}
        title={t('groups.editor.weeks')}
        kind={WEEKS}
        catalog={catalog}
        values={rule.weeks ? [rule.weeks] : []}
        onChange={([weeks]) => onChange({ ...rule, weeks })}
      >
        <Chip
          label={t('groups.editor.ever')}
          selected={!rule.weeks}
          onPress={() => {
            onChange({ ...rule, weeks: undefined });
            shown.onClose();
          }}
        />
      </NumberSheet>
    );

  const setValue = (value: Rule['value']): void => onChange({ ...rule, value });
  if (kind.kind === 'number')
    return (
      <NumberSheet
        {...sheet}
        kind={kind}
        catalog={catalog}
        several={several}
        values={valuesOf(rule).map(Number)}
        onChange={(values) => setValue(several ? values : (values[0] ?? []))}
      />
    );
  const options = choicesFor(kind, choices);
  return several ? (
    <MultiOptionSheet {...sheet} options={options} values={valuesOf(rule)} onChange={setValue} />
  ) : (
    <OptionSheet {...sheet} options={options} value={valuesOf(rule)[0]} onChange={setValue} />
  );
}
