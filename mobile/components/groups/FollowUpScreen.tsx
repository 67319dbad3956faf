import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { NamesScreen } from '@/components/names/NamesScreen';
import { LastUpdated } from '@/components/sync/LastUpdated';
import { EmptyState } from '@/components/ui/EmptyState';
import { Text } from '@/components/ui/Text';
import { WithRecord } from '@/components/ui/WithRecord';
import { useFollowUp } from '@/hooks/useFollowUp';
import { namesWithReasons } from './nameLists';

/** Unlike the names behind a number, this list is live: a student leaves it once someone has texted or called. */
export function FollowUpScreen(): ReactElement {
  const { t } = useTranslation();
  const query = useFollowUp();
  const list = useMemo(
    () => query.data && namesWithReasons(t('groups.followUp.title'), query.data.items),
    [query.data, t],
  );
  const { error, isPaused, refetch } = query;
  const nobody = { title: t('groups.followUp.nobody'), message: t('groups.followUp.nobodyHint') };
  return (
    <WithRecord query={{ data: list, error, isPaused, refetch }}>
      {(names) => (
        <NamesScreen
          list={names}
          header={
            <>
              {names.studentIds.length > 0 && (
                <Text variant="meta" className="px-1">
                  {nobody.message}
                </Text>
              )}
              <LastUpdated query={query} />
            </>
          }
          empty={<EmptyState icon={HeartHandshake} {...nobody} />}
        />
      )}
    </WithRecord>
  );
}
