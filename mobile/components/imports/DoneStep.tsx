import type { ImportResult } from '@ymd/core/contract/imports';
import type { ImportKind } from '@ymd/core/imports/fields';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import type { Draft, ImportFlow } from '@/hooks/useImportFlow';
import { useUndoImport } from '@/hooks/useImports';
import { Additions, Problems } from './Outcome';
import { StepBar } from './StepBar';

interface Props {
  id: string;
  kind: ImportKind;
  flow: ImportFlow;
  draft: Draft;
  result: ImportResult;
}

export function DoneStep({ id, kind, flow, draft, result }: Props): ReactElement {
  const { t } = useTranslation();
  const { undo, undoing, error } = useUndoImport();
  return (
    <Screen
      title={t('imports.done.title')}
      subtitle={draft.document.name}
      bottomBar={
        <StepBar error={error}>
          <Button
            label={t(kind === 'roster' ? 'imports.done.seeStudents' : 'imports.done.seeStats')}
            onPress={() => router.dismissTo(kind === 'roster' ? '/students' : '/stats')}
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
