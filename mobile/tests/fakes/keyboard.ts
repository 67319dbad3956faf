import { act } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';

/** The home bar of an iPhone, or Android's navigation bar. */
export const BOTTOM_INSET = 34;

function announce(change: 'Show' | 'Hide', covered: number) {
  // iOS measures from the bottom of the screen and says so twice. Android leaves out its navigation bar.
  const height = Platform.OS === 'ios' ? covered : Math.max(0, covered - BOTTOM_INSET);
  for (const when of Platform.OS === 'ios' ? ['Will', 'Did'] : ['Did'])
    DeviceEventEmitter.emit(`keyboard${when}${change}`, { endCoordinates: { height, screenY: 0 } });
}

/** Covers this much of the screen's bottom. */
export const showKeyboard = (covered: number) => act(async () => announce('Show', covered));
export const hideKeyboard = () => act(async () => announce('Hide', 0));
