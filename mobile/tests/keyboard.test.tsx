import { Stack } from 'expo-router';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { useState } from 'react';
import { ScrollView, StyleSheet, TextInput } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { Button } from '@/components/ui/Button';
import { Dialog } from '@/components/ui/Dialog';
import { Frame } from '@/components/ui/Frame';
import { Input } from '@/components/ui/Input';
import { ModalRegion } from '@/components/ui/ModalRegion';
import { Screen } from '@/components/ui/Screen';
import { Sheet } from '@/components/ui/Sheet';
import { UiProviders } from '@/components/ui/UiProviders';
import { prompt, useDialog } from '@/stores/overlays';
import { BOTTOM_INSET, hideKeyboard, showKeyboard } from './fakes/keyboard';

const KEYBOARD = 336;
const INSETS = { top: 47, bottom: BOTTOM_INSET, left: 0, right: 0 };

function Page() {
  const [open, setOpen] = useState(false);
  return (
    <SafeAreaInsetsContext value={INSETS}>
      <UiProviders>
        <Screen title="Form">
          <Input label="Notes" />
          <Button label="Open" onPress={() => setOpen(true)} />
          <Sheet open={open} onClose={() => setOpen(false)} title="Parent">
            <Input label="Phone" />
          </Sheet>
        </Screen>
      </UiProviders>
    </SafeAreaInsetsContext>
  );
}

beforeEach(async () => {
  renderRouter({ _layout: () => <Stack screenOptions={{ headerShown: false }} />, index: Page });
  jest.useRealTimers();
});

afterEach(async () => {
  await hideKeyboard();
  await act(async () => useDialog.getState().open?.answer(null));
});

/** Every value of one style among a part's views. */
const styles = (part: unknown, name: string) =>
  screen
    .UNSAFE_getByType(part as never)
    .findAll(({ type }: any) => type === 'View')
    .flatMap(({ props }: any) => StyleSheet.flatten(props.style)?.[name] ?? []);

test('a page ends above the keyboard, however its height changes, and above the home bar without it', async () => {
  const gap = () => styles(Frame, 'height').at(-1);
  expect(gap()).toBe(BOTTOM_INSET);
  await showKeyboard(KEYBOARD);
  expect(gap()).toBe(KEYBOARD);
  await showKeyboard(KEYBOARD + 60);
  expect(gap()).toBe(KEYBOARD + 60);
  await hideKeyboard();
  expect(gap()).toBe(BOTTOM_INSET);
});

test('a sheet and a toast rise above the keyboard', async () => {
  await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Open' })));
  await screen.findByLabelText('Phone');
  await showKeyboard(KEYBOARD);
  expect(styles(ModalRegion, 'paddingBottom')[0]).toBe(KEYBOARD);
  expect(screen.UNSAFE_getByType(Toast).props.bottomOffset).toBeGreaterThan(KEYBOARD);
});

test('a dialog that opens over a keyboard already showing stays clear of it', async () => {
  await showKeyboard(KEYBOARD);
  await act(async () => void prompt({ title: 'Rename', label: 'Name', confirmLabel: 'Save' }));
  expect(styles(Dialog, 'paddingBottom')[0]).toBeGreaterThan(KEYBOARD);
});

test('the field being typed in is scrolled into view only when it would be hidden', () => {
  const field = { measureLayout: (_within: unknown, answer: any) => answer(0, 500, 300, 44) };
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(field as never);
  const scroll = screen.UNSAFE_getByType(ScrollView);
  const scrollTo = jest.mocked(scroll.instance.scrollTo).mockClear();
  const resize = (height: number) => fireEvent(scroll, 'layout', { nativeEvent: { layout: { height } } });

  resize(700);
  expect(scrollTo).not.toHaveBeenCalled();
  resize(400);
  expect(scrollTo.mock.calls).toEqual([[{ y: 500 + 44 + 96 - 400, animated: false }]]);
  fireEvent.scroll(scroll, { nativeEvent: { contentOffset: { y: 450 } } });
  resize(380);
  expect(scrollTo).toHaveBeenCalledTimes(1);
});
