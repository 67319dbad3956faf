import { currentText } from '@ymd/core/texting/run';
import { useNavigation } from 'expo-router';
import CheckCheck from 'lucide-react-native/icons/check-check';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState, NotAllowed } from '@/components/ui/EmptyState';
import { QueryState } from '@/components/ui/QueryState';
import { Screen } from '@/components/ui/Screen';
import { useDirectory } from '@/hooks/useDirectory';
import { useCan } from '@/hooks/useMe';
import { useTextRuns } from '@/hooks/useTextRuns';
import { toast } from '@/stores/overlays';
import { forgetRun, savedRun } from '@/stores/textRuns';
import { RunSummary } from './RunSummary';
import { RunTurn } from './RunTurn';

export function TextRun({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const allowed = useCan('sendTexts');
  const directory = useDirectory();
  const saved = useTextRuns().find((run) => run.id === id);
  // A closed run stays in view while its screen slides away.
  const [run, setRun] = useState(saved);
  if (saved && saved !== run) setRun(saved);

  useEffect(
    () =>
      navigation.addListener('beforeRemove', () => {
        const left = savedRun(id);
        if (!left || left.attempt) return;
        if (currentText(left) && left.steps.length > 0) toast(t('texting.run.kept'), { tone: 'info' });
        else forgetRun(id);
      }),
    [navigation, id, t],
  );

  if (run && allowed) {
    const text = currentText(run);
    if (!text) return <RunSummary run={run} />;
    if (directory.data) return <RunTurn run={run} text={text} directory={directory.data} />;
  }
  const over = (
    <EmptyState icon={CheckCheck} title={t('texting.run.over')} message={t('texting.run.overHint')} />
  );
  return (
    <Screen title={run?.title ?? t('texting.compose.title')}>
      {allowed ? <QueryState query={directory}>{() => over}</QueryState> : <NotAllowed />}
    </Screen>
  );
}
