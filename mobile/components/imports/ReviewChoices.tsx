import type { DateOrder, ImportResult } from '@ymd/core/contract/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { Choices, ImportFlow } from '@/hooks/useImportFlow';
import { ChoiceRow } from './ChoiceRow';
import { LongGroup } from './LongGroup';

interface Props {
  flow: ImportFlow;
  choices: Choices;
  result: ImportResult;
}

const ORDERS: DateOrder[] = ['monthFirst', 'dayFirst'];

function NameMatches({ flow, choices: { split = [] }, result }: Props): ReactElement {
  const { t } = useTranslation();
  // A row that was split is no longer a match, but must stay listed so that it can be joined again.
  const listed: { row: number; name: string; sameAsRow?: number | null }[] = [
    ...result.nameMatches,
    ...result.added.filter(({ row }) => split.includes(row)),
  ].sort((a, b) => a.row - b.row);
  const detail = (match: (typeof listed)[number]): string => {
    const { row } = match;
    if (match.sameAsRow === undefined) return t('imports.review.splitRow', { row });
    return match.sameAsRow === null
      ? t('imports.review.sameAsRoster', { row })
      : t('imports.review.sameAsRow', { row, other: match.sameAsRow });
  };
  return (
    <LongGroup
      title={t('imports.review.nameMatches')}
      footer={t('imports.review.nameMatchesHint')}
      items={listed}
    >
      {(match) => (
        <SwitchRow
          key={match.row}
          label={match.name}
          detail={detail(match)}
          disabled={flow.busy}
          value={!split.includes(match.row)}
          onChange={(same) =>
            flow.choose({ split: same ? split.filter((row) => row !== match.row) : [...split, match.row] })
          }
        />
      )}
    </LongGroup>
  );
}

/** The judgements that the import made, each with the way to overrule it. */
export function ReviewChoices(props: Props): ReactElement {
  const { t } = useTranslation();
  const { flow, choices, result } = props;
  const { dateOrder } = result;
  return (
    <>
      {dateOrder && (
        <MenuGroup
          footer={`${t(`imports.review.orderExamples.${dateOrder.order}`)} ${dateOrder.order === 'mixed' ? '' : t(`imports.review.orderFrom.${dateOrder.from}`)}`}
        >
          <ChoiceRow
            label={t('imports.review.order')}
            options={ORDERS.map((value) => ({ value, label: t(`imports.review.orders.${value}`) }))}
            value={dateOrder.order === 'mixed' ? undefined : dateOrder.order}
            onChange={(order) => flow.choose({ dateOrder: order })}
          />
        </MenuGroup>
      )}
      <NameMatches {...props} />
      <LongGroup
        title={t('imports.review.outOfAge')}
        items={result.outOfAge}
        first={3}
        lead={
          <SwitchRow
            label={t('imports.review.leaveOut')}
            disabled={flow.busy}
            value={choices.leaveOutByAge ?? false}
            onChange={(leaveOutByAge) => flow.choose({ leaveOutByAge })}
          />
        }
      >
        {({ row, name, age }) => (
          <MenuRow key={row} label={name} value={t('imports.review.aged', { row, age })} />
        )}
      </LongGroup>
    </>
  );
}
