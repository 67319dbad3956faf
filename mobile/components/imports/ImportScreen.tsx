import type { ImportKind } from '@ymd/core/imports/fields';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { NotAllowed } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useImportFlow } from '@/hooks/useImportFlow';
import { useCan } from '@/hooks/useMe';
import { ColumnsStep } from './ColumnsStep';
import { DoneStep } from './DoneStep';
import { FileStep } from './FileStep';
import { ReviewStep } from './ReviewStep';

export function ImportScreen(): ReactElement {
  const { t } = useTranslation();
  const params = useLocalSearchParams<{ kind?: string }>();
  const [kind, setKind] = useState<ImportKind>(params.kind === 'attendance' ? 'attendance' : 'roster');
  const flow = useImportFlow(kind);
  const { draft } = flow;
  if (!useCan('admin'))
    return (
      <Screen title={t('imports.title')}>
        <NotAllowed />
      </Screen>
    );
  if (!draft) return <FileStep {...{ kind, flow }} onKind={setKind} />;
  const { result } = draft;
  if (!result) return <ColumnsStep {...{ kind, flow, draft }} />;
  return result.id === null ? (
    <ReviewStep {...{ flow, draft, result }} />
  ) : (
    <DoneStep {...{ kind, flow, draft, result }} id={result.id} />
  );
}
