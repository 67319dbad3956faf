/** NetInfo listens only to `navigator.connection` where there is one, which misses going offline and back. */
export function watchNetwork(_serverUrl: string, onChange: (connected: boolean) => void): () => void {
  const report = (): void => onChange(navigator.onLine);
  const listening = new AbortController();
  for (const event of ['online', 'offline']) addEventListener(event, report, { signal: listening.signal });
  report();
  return () => listening.abort();
}
