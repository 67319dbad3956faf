import { toast } from '@/stores/overlays';

/** For a tap that needs the server, outside any form. */
export function toastFailure(error: Error): void {
  toast(error.message, { tone: 'error' });
}
