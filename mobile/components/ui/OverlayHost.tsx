import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { type ToastOptions, useDialog } from '@/stores/overlays';
import { Dialog } from './Dialog';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = { success: CircleCheck, error: CircleAlert, info: Info };

/** A toast lies over the page, so it must leave some of it in view. */
const MOST_GROWTH = 1.5;

function Message({
  text1 = '',
  props: { tone = 'info', action },
  hide,
}: ToastConfigParams<ToastOptions>): ReactElement {
  useEffect(() => AccessibilityInfo.announceForAccessibility(text1), [text1]);
  const { width } = useWindowDimensions();
  return (
    <View
      role="status"
      style={{ maxWidth: Math.min(448, width - 32) }}
      className="min-h-12 flex-row flex-wrap items-center justify-end gap-x-3 rounded-2xl border border-glass-strong bg-header px-4"
    >
      <View className="shrink grow flex-row items-center gap-3">
        <Icon as={ICONS[tone]} tone="gold" />
        <Text tone="on-header" weight="medium" maxFontSizeMultiplier={MOST_GROWTH} className="shrink py-3">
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
          <Text tone="gold" weight="bold" maxFontSizeMultiplier={MOST_GROWTH}>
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
  const above = Math.max(bottom + ABOVE_BOTTOM_BARS, useKeyboardHeight() + 8);
  return (
    <>
      <Toast config={toasts} type="message" position="bottom" avoidKeyboard={false} bottomOffset={above} />
      {dialog && <Dialog key={dialog.id} question={dialog.question} answer={dialog.answer} />}
    </>
  );
}
