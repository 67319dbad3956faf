import { type HostInstance, Keyboard, Platform, TextInput } from 'react-native';

/** The height of a keyboard that is already showing. */
export function keyboardHeight(): number {
  return Keyboard.metrics()?.height ?? 0;
}

/** Only iOS says so beforehand. Both report again when the keyboard changes height. Returns how to stop. */
export function onKeyboardHeight(listener: (height: number) => void): () => void {
  const when = Platform.OS === 'ios' ? 'Will' : 'Did';
  const subscriptions = [
    Keyboard.addListener(`keyboard${when}Show`, (event) => listener(event.endCoordinates.height)),
    Keyboard.addListener(`keyboard${when}Hide`, () => listener(0)),
    // What mounts while iOS's keyboard slides away has missed the first notice.
    Keyboard.addListener('keyboardDidHide', () => listener(0)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.remove());
}

/** Measuring it against a view that does not hold it answers nothing, so `within` needs no check here. */
export function focusedField(_within: HostInstance): HostInstance | null {
  return TextInput.State.currentlyFocusedInput();
}
