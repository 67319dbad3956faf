import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

const listeners = new Set<(state: AppStateStatus) => void>();

AppState.addEventListener = (type, listener) => {
  if (type === 'change') listeners.add(listener);
  return { remove: () => void listeners.delete(listener) };
};

/** Sends the app to the background, or brings it back. */
export async function setAppState(state: AppStateStatus) {
  AppState.currentState = state;
  await act(async () => [...listeners].forEach((listener) => listener(state)));
}

beforeEach(() => {
  AppState.currentState = 'active';
});
