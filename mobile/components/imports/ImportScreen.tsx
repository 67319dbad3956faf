import type { ImportKind } from '@ymd/core/imports/fields';
import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useImportFlow } from '@/hooks/useImportFlow';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { confirm } from '@/stores/overlays';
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
  // The phone's own back gesture leaves the whole import, where the bar's button goes back one step.
  useLeaveGuard(draft !== null && !draft.result?.id, () =>
    confirm({
      title: t('imports.leave.title'),
      message: t(flow.progress === null ? 'imports.leave.notYet' : 'imports.leave.running'),
      confirmLabel: t('imports.leave.confirm'),
      cancelLabel: t('imports.leave.stay'),
    }),
  );
  if (!draft) return <FileStep {...{ kind, flow }} onKind={setKind} />;
  const { result } = draft;
  if (!result) return <ColumnsStep {...{ kind, flow, draft }} />;
  return result.id === null ? (
    <ReviewStep {...{ kind, flow, draft, result }} />
  ) : (
    <DoneStep {...{ kind, flow, draft, result }} id={result.id} />
  );
}
