import { AppState } from 'react-native';

/** Android's share sheet and dialler can answer before they have taken the screen. */
const HANDOVER_MS = 2000;

const openErrands = new Set<symbol>();
let handoverEndsAt = -Infinity;

/** Runs something that shows another app (texting, camera, sharing), so that coming back does not lock ours. */
export async function runErrand<Result>(
  errand: () => Promise<Result>,
  handoverMs = HANDOVER_MS,
): Promise<Result> {
  const open = Symbol();
  openErrands.add(open);
  try {
    return await errand();
  } finally {
    openErrands.delete(open);
    handoverEndsAt = Date.now() + handoverMs;
  }
}

/** When Android destroys the app's screen but keeps its process, an errand that was open never ends. */
export function forgetErrands(): void {
  openErrands.clear();
}

/**
 * Reports each return from the background with how long it lasted. `inactive` is not leaving: iOS
 * goes there for the fingerprint prompt itself.
 */
export function onReturn(listener: (absence: { ms: number; onErrand: boolean }) => void): () => void {
  let left: { at: number; onErrand: boolean } | null = null;
  const subscription = AppState.addEventListener('change', (state) => {
    const now = Date.now();
    if (state === 'background') {
      left ??= { at: now, onErrand: openErrands.size > 0 || now < handoverEndsAt };
    } else if (state === 'active' && left) {
      const { at, onErrand } = left;
      left = null;
      listener({ ms: now - at, onErrand });
    }
  });
  return () => subscription.remove();
}
