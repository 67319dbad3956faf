import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Reach, TrendQuery } from '@ymd/core/contract/trends';
import { MenuGroup } from '@/components/ui/Menu';
import { QueryState } from '@/components/ui/QueryState';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { useReach } from '@/hooks/useStats';
import { EventRow } from './EventRow';

/** The events that were shortest of adults. Each opens its stats, which name its staff. */
export function FewestAdults({ reach, onLeave }: { reach: Reach; onLeave?: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <MenuGroup title={t('trends.reach.adultsTitle')}>
        {reach.fewestAdults.map((event) => (
          <EventRow key={event.id} event={event} figure="ratio" onLeave={onLeave} />
        ))}
      </MenuGroup>
      {reach.eventsWithoutStaff > 0 && (
        <Text variant="meta" className="px-1">
          {t('trends.reach.unstaffed', { count: reach.eventsWithoutStaff })}
        </Text>
      )}
    </>
  );
}

interface Props {
  open: boolean;
  onClose: () => void;
  query: TrendQuery;
}

/** A component of its own, so that nothing is asked for until the sheet opens. */
function Events({ query, onClose }: Omit<Props, 'open'>): ReactElement {
  const { t } = useTranslation();
  return (
    <QueryState compact query={useReach(query)}>
      {(reach) => (
        <>
          <Text className="px-1">
            {t(reach.fewestAdults.length > 0 ? 'trends.reach.ratioMeans' : 'trends.chart.noStaff')}
          </Text>
          <FewestAdults reach={reach} onLeave={onClose} />
        </>
      )}
    </QueryState>
  );
}

/** What is behind a range's staff ratio. */
export function RatioSheet({ open, onClose, query }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet open={open} onClose={onClose} title={t('trends.staffRatio')}>
      <Events query={query} onClose={onClose} />
    </Sheet>
  );
}
