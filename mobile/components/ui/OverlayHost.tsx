import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { type ToastOptions, useDialog } from '@/stores/overlays';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

function Message({
  text1 = '',
  props: { tone = 'info', action },
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1]);
  return (
    <View
      role="status"
      className="mx-4 min-h-12 max-w-md flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl border border-glass-strong bg-header px-4"
    >
      <View className="shrink grow flex-row items-center gap-3">
        <Icon as={ICONS[tone]} tone="gold" />
        <Text tone="on-header" weight="medium" className="shrink py-3">
          {text1}
        </Text>
      </View>
      {action && (
        <Touchable
          className="min-h-11 min-w-11 justify-center"
          onPress={() => {
            hide();
            action.onPress();
          }}
        >
          <Text tone="gold" weight="bold">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

// The library only slides a hidden toast off the screen, where a screen reader would still find it.
const toasts = {
  message: (params: ToastConfigParams<ToastOptions>) => (params.isVisible ? <Message {...params} /> : null),
};

const ABOVE_BOTTOM_BARS = 88;

/** Draws what `confirm`, `prompt` and `toast` ask for. */
export function OverlayHost(): ReactElement {
  const dialog = useDialog((state) => state.open);
  const { bottom } = useSafeAreaInsets();
  // The library clears the keyboard only on iOS, and Android would hide a failed save behind it.
  const above = Math.max(bottom, useKeyboardHeight()) + ABOVE_BOTTOM_BARS;
  return (
    <>
      {dialog && <Dialog key={dialog.id} question={dialog.question} answer={dialog.answer} />}
      <Toast config={toasts} type="message" position="bottom" avoidKeyboard={false} bottomOffset={above} />
    </>
  );
}
