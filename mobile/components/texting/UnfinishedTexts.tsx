import { currentText } from '@ymd/core/texting/run';
import { router } from 'expo-router';
import MessageSquareMore from 'lucide-react-native/icons/message-square-more';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuGroup, MenuRow } from '@/components/ui/Menu';
import { useCan } from '@/hooks/useMe';
import { useTextRuns } from '@/hooks/useTextRuns';

interface Props {
  /** In the composer: shows only this list's runs, which then open in its place. */
  title?: string;
}

/** The way back into texts that a call, a restart or the back button interrupted. Draws nothing without any. */
export function UnfinishedTexts({ title }: Props): ReactElement | null {
  const { t } = useTranslation();
  const runs = useTextRuns().filter(
    (run) => title === undefined || (run.title === title && run.steps.length > 0 && currentText(run)),
  );
  if (!useCan('sendTexts')) return null;
  return (
    <MenuGroup>
      {runs.map((run) => (
        <MenuRow
          key={run.id}
          icon={MessageSquareMore}
          tint="gold"
          label={t('texting.run.unfinished', { title: run.title })}
          detail={
            run.steps.length < run.texts.length
              ? t('texting.run.unfinishedAt', { at: run.steps.length + 1, total: run.texts.length })
              : t('texting.run.unconfirmed')
          }
          onPress={() => router[title === undefined ? 'push' : 'replace'](`/texts/${run.id}`)}
        />
      ))}
    </MenuGroup>
  );
}
