import type { GuardedPage } from './pageGuard';

/** Has the browser ask before a reload or closing, and takes over its Back button. Returns how to stop. */
export function guardPage({ isShowing, onBack }: GuardedPage): () => void {
  const { href, pathname } = location;
  const { state } = history;
  const warn = (event: Event): void => event.preventDefault();

  // The router answers Back by resetting its whole state, which asks no screen. So the step is undone first.
  const undoStep = (event: Event): void => {
    if (!isShowing() || location.pathname === pathname) return;
    event.stopImmediatePropagation();
    history.pushState(state, '', href);
    onBack();
  };

  const listening = new AbortController();
  window.addEventListener('beforeunload', warn, { signal: listening.signal });
  window.addEventListener('popstate', undoStep, { signal: listening.signal, capture: true });
  return () => listening.abort();
}
