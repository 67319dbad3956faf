import { utcDate } from '@ymd/core/calendar/days';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup } from '@/components/ui/Menu';
import { useSeries } from '@/hooks/useSeries';
import { useToday } from '@/hooks/useToday';
import { ChoiceRow } from './ChoiceRow';
import type { StepProps } from './stepProps';

const YEARS_OFFERED = 9;
const named = (names: readonly string[]): { value: string; label: string }[] =>
  names.map((name) => ({ value: name, label: name }));

/** What the file cannot say for itself: which sheet, which series, which year. */
export function FileChoices({ kind, flow, draft }: StepProps): ReactElement {
  const { t } = useTranslation();
  const { read, choices } = draft;
  const thisYear = utcDate(useToday()).getUTCFullYear();
  const series = new Set([
    ...useSeries().items.map(({ name }) => name),
    ...(choices.seriesName ? [choices.seriesName] : []),
  ]);
  return (
    <MenuGroup>
      {read.sheets.length > 1 && (
        <ChoiceRow
          label={t('imports.columns.sheet')}
          options={named(read.sheets)}
          value={read.sheet}
          onChange={flow.pickSheet}
        />
      )}
      {kind === 'attendance' && (
        <ChoiceRow
          label={t('imports.columns.series')}
          detail={t('imports.columns.seriesHint')}
          options={[{ value: '', label: t('imports.columns.noSeries') }, ...named([...series])]}
          value={choices.seriesName ?? ''}
          onChange={(name) => flow.choose({ seriesName: name || undefined })}
          onAdd={(name) => name}
        />
      )}
      {read.needsYear && (
        <ChoiceRow
          label={t('imports.columns.firstYear')}
          detail={t('imports.columns.yearHint')}
          options={named(Array.from({ length: YEARS_OFFERED }, (_, back) => String(thisYear - back)))}
          value={choices.firstYear}
          onChange={(firstYear) => flow.choose({ firstYear })}
        />
      )}
    </MenuGroup>
  );
}
