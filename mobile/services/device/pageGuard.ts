export interface GuardedPage {
  isShowing: () => boolean;
  /** Called in place of the browser's own Back. */
  onBack: () => void;
}

/** On a phone every way back goes through the router, and closing the app gives no chance to ask. */
export function guardPage(_page: GuardedPage): () => void {
  return () => undefined;
}
