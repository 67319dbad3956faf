import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { exportFileName } from '@ymd/core/reports/fileName';
import { t } from '@/lib/i18n';
import { shareFile } from '@/services/device/files';
import { confirm, toast } from '@/stores/overlays';
import { account } from '@/stores/session';
import { useApiMutation } from './useApiMutation';
import { currentProfile } from './useMe';
import { currentDay } from './useToday';

interface Undo {
  /** Asks first. Answers whether the import was undone. */
  undo(id: string): Promise<boolean>;
  /** The import that is being undone. */
  undoing: string | undefined;
  error: Error | null;
}

/** Undoing years of marks takes as long as importing them did. */
const UNDO_TIMEOUT_MS = 180_000;

export function useUndoImport(): Undo {
  const remove = useApiMutation('imports.remove', { timeoutMs: UNDO_TIMEOUT_MS });
  async function undo(id: string): Promise<boolean> {
    const question = {
      title: t('imports.undo.title'),
      message: t('imports.undo.message'),
      confirmLabel: t('imports.undo.confirm'),
    };
    if (!(await confirm({ ...question, destructive: true }))) return false;
    const undone = await remove.mutateAsync({ params: { id } }).then(
      () => true,
      () => false,
    );
    if (undone) toast(t('imports.undo.done'));
    return undone;
  }
  return { undo, undoing: remove.isPending ? remove.variables.params.id : undefined, error: remove.error };
}

/** Unsent writes go first, so that the export holds them. */
export function useFullExport(): UseMutationResult<void, Error, void> {
  return useMutation({
    async mutationFn() {
      const { api, queue } = account();
      await queue.flush();
      const content = (await api.download('ministry.export')) as Uint8Array<ArrayBuffer>;
      const name = exportFileName(currentProfile().ministry.name, currentDay(), 'zip');
      await shareFile({ name, mimeType: 'application/zip', content });
    },
  });
}
