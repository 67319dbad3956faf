import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
} from '@gorhom/bottom-sheet';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, type ReactNode, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDismissKey } from '@/hooks/useDismissKey';
import { useKeyboardHeight } from '@/hooks/useKeyboardHeight';
import { FieldScroll } from './FieldScroll';
import { IconButton } from './IconButton';
import { ModalRegion } from './ModalRegion';
import { Text } from './Text';
import { BAR_TEXT_SCALE } from './TopBar';

export interface SheetProps {
  open: boolean;
  onClose: () => void;
  title: string;
  /** Stays in view below the content. */
  footer?: ReactNode;
  /** As high as a sheet goes, and unpadded, for children that scroll by themselves. */
  tall?: boolean;
  children: ReactNode;
}

const HANDLE_HEIGHT = 24;
const MAX_WIDTH = 720;
const ROOMY_HEIGHT = 640;

function Backdrop(props: BottomSheetBackdropProps): ReactElement {
  return (
    <View aria-hidden pointerEvents="box-none" className="absolute inset-0">
      <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.45} />
    </View>
  );
}

function Handle(): ReactElement {
  return (
    <View className="h-6 items-center justify-center rounded-t-3xl border-t border-line bg-page dark:border-x">
      <View className="h-1 w-10 rounded-full bg-outline" />
    </View>
  );
}

/**
 * Its children are drawn at the app's root, outside the screen: they can use queries and `router`,
 * but not the screen's own context, such as its route's parameters.
 */
export function Sheet({ open, onClose, title, footer, tall, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const sheet = useRef<BottomSheetModal>(null);
  const shown = useRef(false);
  const closing = useRef(false);
  const [reopenings, setReopenings] = useState(0);
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const keyboard = useKeyboardHeight();
  const [openHeight, setOpenHeight] = useState<number>();
  useDismissKey(open, onClose);

  useEffect(() => {
    // Dismissing a sheet that is not showing stops it from ever being drawn.
    if (open === shown.current) return;
    shown.current = open;
    Keyboard.dismiss();
    closing.current ||= !open;
    if (open) sheet.current?.present();
    else sheet.current?.dismiss();
  }, [open, reopenings]);

  const onDismiss = (): void => {
    const asked = closing.current;
    closing.current = false;
    if (!shown.current) return;
    shown.current = false;
    // A sheet on its way down cannot be stopped, so one that was opened meanwhile comes up again now.
    if (asked) setReopenings((count) => count + 1);
    else onClose();
  };

  // With little room, as above a keyboard, none is spent on showing the screen behind.
  const maxHeight = (height - keyboard < ROOMY_HEIGHT ? height - top - 8 : height * 0.85) - HANDLE_HEIGHT;
  // A change of height on the way down would stop the sheet there, so a closing one keeps its last.
  const size = open ? { maxHeight, height: tall ? maxHeight : undefined } : { height: openHeight };
  return (
    <BottomSheetModal
      ref={sheet}
      onDismiss={onDismiss}
      stackBehavior="push"
      // Only the handle drags, so ordinary lists and inputs work inside. The library moves for the keyboard
      // only when an input of its own has the focus, so the padding below is the one allowance made.
      enableContentPanningGesture={false}
      enableOverDrag={false}
      animationConfigs={{ duration: 220 }}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      backdropComponent={Backdrop}
      backgroundComponent={null}
      handleComponent={Handle}
      style={{ marginHorizontal: Math.max(0, (width - MAX_WIDTH) / 2) }}
    >
      <BottomSheetView>
        <ModalRegion
          aria-label={title}
          onLayout={({ nativeEvent }) => setOpenHeight(nativeEvent.layout.height)}
          className="border-line bg-page dark:border-x"
          style={{ ...size, paddingBottom: Math.max(bottom, keyboard) }}
        >
          <View className="flex-row items-center gap-3 pb-3 pl-5 pr-4">
            <Text
              variant="heading"
              role="heading"
              className="flex-1"
              numberOfLines={2}
              maxFontSizeMultiplier={BAR_TEXT_SCALE}
            >
              {title}
            </Text>
            <IconButton icon={X} variant="filled" label={t('common.close')} onPress={onClose} />
          </View>
          {tall ? (
            <View className="flex-1">{children}</View>
          ) : (
            <FieldScroll>
              <View className="gap-3 px-4 pb-4">{children}</View>
            </FieldScroll>
          )}
          {footer ? <View className="gap-2 border-t border-line px-4 py-3">{footer}</View> : null}
        </ModalRegion>
      </BottomSheetView>
    </BottomSheetModal>
  );
}
