/** Has the browser ask before the page is reloaded or closed. Returns how to stop. */
export function warnBeforeUnload(): () => void {
  const warn = (event: Event): void => event.preventDefault();
  window.addEventListener('beforeunload', warn);
  return () => window.removeEventListener('beforeunload', warn);
}
