import type { GuardedPage } from './pageGuard';

const guards = new Set<GuardedPage & { url: URL; state: unknown }>();

// The router answers Back by resetting its whole state, which asks no screen, so the step is undone first.
// A window calls its listeners in the order they were added, so this one is added before the router starts.
window.addEventListener('popstate', (event) => {
  const guard = [...guards].find(({ isShowing }) => isShowing());
  if (!guard || guard.url.pathname === location.pathname) return;
  event.stopImmediatePropagation();
  history.pushState(guard.state, '', guard.url);
  guard.onBack();
});

/** Has the browser ask before a reload or closing, and takes over its Back button. Returns how to stop. */
export function guardPage(page: GuardedPage): () => void {
  const guard = { ...page, url: new URL(location.href), state: history.state };
  const warn = (event: Event): void => event.preventDefault();
  guards.add(guard);
  window.addEventListener('beforeunload', warn);
  return () => {
    guards.delete(guard);
    window.removeEventListener('beforeunload', warn);
  };
}
