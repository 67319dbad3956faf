import { NotSaved } from '@/services/sync/shelf';
import { toast } from './overlays';

/** Runs a tap's writes, and says so when the device cannot store them. Answers whether they were saved. */
export function attempt(run: () => unknown): boolean {
  try {
    run();
    return true;
  } catch (error) {
    if (!(error instanceof NotSaved)) throw error;
    toast(error.message, { tone: 'error' });
    return false;
  }
}
