const handlers: (() => void)[] = [];

// Text inputs stop key events from bubbling, so listen on the way down.
window.addEventListener('keydown', (event) => event.key === 'Escape' && handlers.at(-1)?.(), true);

export function onDismissKey(handler: () => void): () => void {
  handlers.push(handler);
  return () => void handlers.splice(handlers.indexOf(handler), 1);
}
