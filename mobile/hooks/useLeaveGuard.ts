import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect } from 'react';
import { goBack } from '@/lib/navigation';
import { guardPage } from '@/services/device/pageGuard';
import { confirmDiscard } from '@/stores/overlays';

/** While something has `changed`, going back, swiping back, reloading or closing the tab asks first. */
export function useLeaveGuard(
  changed: boolean,
  mayLeave: () => boolean | Promise<boolean> = confirmDiscard,
): void {
  const navigation = useNavigation();
  usePreventRemove(changed, async ({ data }) => {
    if (await mayLeave()) navigation.dispatch(data.action);
  });
  useEffect(
    () => (changed ? guardPage({ isShowing: navigation.isFocused, onBack: goBack }) : undefined),
    [changed, navigation],
  );
}
