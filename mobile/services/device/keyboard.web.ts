import type { HostInstance } from 'react-native';

// Android's browsers then shorten the page for the keyboard. Safari ignores this, and pans to the field.
const viewport = document.querySelector<HTMLMetaElement>('meta[name=viewport]');
if (viewport) viewport.content += ', interactive-widget=resizes-content';

export function keyboardHeight(): number {
  return 0;
}

export function onKeyboardHeight(): () => void {
  return () => undefined;
}

/** react-native-web gives its inputs the measuring methods, which the browser's date input lacks. */
export function focusedField(within: HostInstance): HostInstance | null {
  const field = (within as unknown as HTMLElement).querySelector('input:focus, textarea:focus');
  return field && 'measureLayout' in field ? (field as unknown as HostInstance) : null;
}
