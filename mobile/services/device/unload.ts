/** A phone gives no chance to ask before the app is closed. */
export function warnBeforeUnload(): () => void {
  return () => undefined;
}
