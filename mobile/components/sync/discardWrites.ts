import { t } from '@/lib/i18n';
import { type Command, dependents } from '@/services/sync/command';
import { confirm } from '@/stores/overlays';
import { account } from '@/stores/session';

/** Asks first, and says how many other writes go with these. */
export async function discardWrites(commands: readonly Command[]): Promise<void> {
  const { queue } = account();
  const held = dependents(queue.state().unsent, commands).length;
  const sure = await confirm({
    title: t('sync.attention.discardTitle', { count: commands.length }),
    message: held > 0 ? t('sync.attention.discardHeld', { count: held }) : t('sync.attention.discardHint'),
    confirmLabel: t('sync.attention.discard'),
    destructive: true,
  });
  if (sure) queue.discard(commands);
}
