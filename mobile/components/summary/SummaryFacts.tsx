import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { LeadershipSummary, RangeQuery } from '@ymd/core/contract/trends';
import { weekRemark } from '@/components/charts/weekWords';
import { RatioSheet } from '@/components/trends/RatioSheet';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { Sheet } from '@/components/ui/Sheet';
import { formatDay } from '@/lib/dates';
import { openFigure, openWeek } from '@/lib/statsLinks';
import { type Fact, factsOf } from './summaryFigures';

/** The summary's single figures, each opening the students, events or weeks behind it. */
export function SummaryFacts({
  summary,
  query,
}: {
  summary: LeadershipSummary;
  query: RangeQuery;
}): ReactElement {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'ratio' | 'withoutRoll' | null>(null);
  const close = (): void => setSheet(null);
  const gaps = summary.points.filter(({ eventsWithoutRoll }) => eventsWithoutRoll > 0).reverse();
  const open = ({ behind }: Fact): void =>
    behind === 'ratio' || behind === 'withoutRoll'
      ? setSheet(behind)
      : openFigure({ ...query, figure: behind });
  return (
    <>
      <MenuGroup title={t('trends.summary.atAGlance')}>
        {factsOf(summary).map((fact) => (
          <MenuRow
            key={fact.behind}
            label={fact.label}
            value={fact.value}
            onPress={fact.behind === 'withoutRoll' && gaps.length === 0 ? undefined : () => open(fact)}
          />
        ))}
      </MenuGroup>
      <RatioSheet open={sheet === 'ratio'} onClose={close} query={query} />
      <Sheet open={sheet === 'withoutRoll'} onClose={close} title={t('trends.week.withoutRoll')}>
        <MenuGroup footer={t('trends.week.withoutRollHint')}>
          {gaps.map((week) => (
            <MenuRow
              key={week.weekStart}
              label={t('trends.weekOf', { date: formatDay(week.weekStart) })}
              detail={weekRemark(week)}
              onPress={() => {
                close();
                openWeek(week.weekStart, query);
              }}
            />
          ))}
        </MenuGroup>
      </Sheet>
    </>
  );
}
