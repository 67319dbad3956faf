import { useEffect, useEffectEvent } from 'react';
import { onDismissKey } from '@/services/device/dismissKey';

/** While `open`, Android's back button and a browser's Escape key call `dismiss` and do nothing else. */
export function useDismissKey(open: boolean, dismiss: () => void): void {
  const onKey = useEffectEvent(dismiss);
  useEffect(() => (open ? onDismissKey(() => onKey()) : undefined), [open]);
}
