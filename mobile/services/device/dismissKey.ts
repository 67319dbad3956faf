import { BackHandler } from 'react-native';

/** Only the latest handler is called, so the topmost layer closes first. Returns how to stop. */
export function onDismissKey(handler: () => void): () => void {
  const listener = BackHandler.addEventListener('hardwareBackPress', () => {
    handler();
    return true;
  });
  return () => listener.remove();
}
