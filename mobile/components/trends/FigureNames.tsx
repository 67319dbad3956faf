import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { NamesQuery } from '@ymd/core/contract/trends';
import { NamesScreen } from '@/components/names/NamesScreen';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Text } from '@/components/ui/Text';
import { useNamesBehind } from '@/hooks/useStats';
import { useSubject } from '@/hooks/useStatsChoice';
import { formatRange } from '@/lib/figures';

const SIDES = ['came', 'stopped'] as const;

/** The students behind one figure of a range. Those who came can be flipped to those who stopped coming. */
export function FigureNames({ query, label }: { query: NamesQuery; label?: string }): ReactElement {
  const { t } = useTranslation();
  const [figure, setFigure] = useState(query.figure);
  const names = useNamesBehind({ ...query, figure });
  const subject = useSubject(query);
  const title = [label, t(`trends.figures.${figure}`)].filter(Boolean).join(': ');
  const { data } = names;
  const list = useMemo(
    () => data && { title, studentIds: data.items.map(({ id }) => id), unnamed: data.unnamed },
    [data, title],
  );

  const { weeks, from, to } = query;
  const range = from && to ? formatRange({ from, to }) : weeks && t('trends.range.last', { count: weeks });
  const side = SIDES.find((each) => each === figure);
  const hint = side && t(`trends.sideHints.${side}`);
  const header = (
    <>
      {side && (
        <Segmented
          label={t('names.which')}
          options={SIDES.map((value) => ({ value, label: t(`trends.figures.${value}`) }))}
          value={figure}
          onChange={setFigure}
        />
      )}
      <Text variant="meta" className="px-1">
        {[range, subject, hint].filter(Boolean).join(' · ')}
      </Text>
      <LastUpdated query={names} />
    </>
  );
  if (list) return <NamesScreen list={list} header={header} />;
  return (
    <Screen title={title}>
      {header}
      <QueryState query={names}>{() => null}</QueryState>
    </Screen>
  );
}
