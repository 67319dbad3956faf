import type { ImportKind } from '@ymd/core/imports/fields';
import type { Draft, ImportFlow } from '@/hooks/useImportFlow';

/** What every step is given once a file has been chosen. */
export interface StepProps {
  kind: ImportKind;
  flow: ImportFlow;
  draft: Draft;
}
