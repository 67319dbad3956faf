// The native halves of the libraries that draw, measure and animate.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-nitro-modules', () => ({}));
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-font', () => ({ ...jest.requireActual('expo-font'), useFonts: () => [true, null] }));

// The real bottom sheet needs these, and shared values that last from one render to the next.
jest.mock('react-native-reanimated/mock', () => {
  const mock = jest.requireActual('react-native-reanimated/mock');
  const { useState } = require('react');
  return {
    ...mock,
    makeMutable: mock.useSharedValue,
    useSharedValue: (first: unknown) => useState(() => mock.useSharedValue(first))[0],
    useReducedMotion: () => true,
  };
});
jest.mock('react-native-reanimated', () => require('react-native-reanimated/mock'));

jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const box = (height: number) => () => ({ x: 0, y: 0, width: 390, height });
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(1600),
    measureFirstChildLayout: box(1600),
    measureItemLayout: box(64),
  };
});
