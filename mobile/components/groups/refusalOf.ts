import { Refusal } from '@ymd/core/contract/refusal';

/** What the server would answer, found by running its own check on the phone. */
export function refusalOf(check: () => unknown): Refusal | null {
  try {
    check();
    return null;
  } catch (error) {
    if (error instanceof Refusal) return error;
    throw error;
  }
}
