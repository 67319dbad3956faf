import { isoDay, parseDay } from '@ymd/core/calendar/days';
import type { ImportResult } from '@ymd/core/contract/imports';
import { LIMITS } from '@ymd/core/contract/limits';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { useUndoImport } from '@/hooks/useImports';
import { useStatsChoice } from '@/hooks/useStatsChoice';
import { Additions, Problems } from './Outcome';
import { StepBar } from './StepBar';
import type { StepProps } from './stepProps';

interface Props extends StepProps {
  id: string;
  result: ImportResult;
}

export function DoneStep({ id, kind, flow, draft, result }: Props): ReactElement {
  const { t } = useTranslation();
  const { undo, undoing, error } = useUndoImport();
  const stats = useStatsChoice();
  // Stats opens on recent weeks, where an old history would seem to be missing.
  const seeTrends = (): void => {
    if (result.span) {
      const { from, to } = result.span;
      const earliest = isoDay(parseDay(to) - LIMITS.trendYears * 365);
      stats.choose({
        range: { from: from > earliest ? from : earliest, to },
        seriesId: undefined,
        groupId: undefined,
      });
    }
    router.dismissTo('/stats');
  };
  return (
    <Screen
      title={t('imports.done.title')}
      subtitle={draft.document.name}
      bottomBar={
        <StepBar error={error}>
          <Button
            label={t(kind === 'roster' ? 'imports.done.seeStudents' : 'imports.done.seeStats')}
            onPress={kind === 'roster' ? () => router.dismissTo('/students') : seeTrends}
            className="grow"
          />
        </StepBar>
      }
    >
      <Additions result={result} />
      <Problems result={result} />
      <Button variant="secondary" label={t('imports.done.another')} onPress={flow.stepBack} />
      <Button
        variant="destructive"
        label={t('imports.undo.confirm')}
        loading={undoing !== undefined}
        onPress={async () => (await undo(id)) && flow.stepBack()}
      />
    </Screen>
  );
}
