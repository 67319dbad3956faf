import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CountedEvent } from '@ymd/core/contract/trends';
import { MenuRow } from '@/components/ui/Menu';
import { formatDay } from '@/lib/dates';
import { formatFigure, formatRatio } from '@/lib/figures';
import { openEventStats } from '@/lib/statsLinks';

interface Props {
  event: CountedEvent;
  figure: 'students' | 'ratio';
  /** For a row in a sheet, which has to close first. */
  onLeave?: () => void;
}

/** An event with one of its figures, and its note, which often explains that figure. It opens the event's stats. */
export function EventRow({ event, figure, onLeave }: Props): ReactElement {
  const { t } = useTranslation();
  const facts = [
    formatDay(event.date, figure === 'ratio' ? 'medium' : 'weekday'),
    figure === 'ratio' && t('common.students', { count: event.students }),
    figure === 'students' && event.guests > 0 && t('trends.guests', { count: event.guests }),
    t('trends.staff', { count: event.staff }),
  ];
  return (
    <MenuRow
      label={event.name}
      detail={[facts.filter(Boolean).join(' · '), event.note].filter(Boolean).join('\n')}
      value={figure === 'ratio' ? formatRatio(event.ratio) : formatFigure(event.students)}
      onPress={() => {
        onLeave?.();
        openEventStats(event.id);
      }}
    />
  );
}
