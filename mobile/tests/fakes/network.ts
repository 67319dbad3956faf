import { act } from '@testing-library/react-native';
import axios, { AxiosError } from 'axios';

type Listener = (state: { isConnected: boolean }) => void;

const mockRadio = { isConnected: true, listeners: new Set<Listener>() };

jest.mock('@react-native-community/netinfo', () => ({
  configure: () => mockRadio.listeners.clear(),
  addEventListener(listener: Listener) {
    mockRadio.listeners.add(listener);
    listener(mockRadio);
    return () => mockRadio.listeners.delete(listener);
  },
}));

const overHttp = axios.getAdapter('http');
axios.defaults.proxy = false;
axios.defaults.adapter = (config) =>
  mockRadio.isConnected
    ? overHttp(config)
    : Promise.reject(new AxiosError('Network Error', 'ERR_NETWORK', config));

/** Takes the phone's signal away, or gives it back. The test's own API clients keep theirs. */
export async function setSignal(isConnected: boolean) {
  mockRadio.isConnected = isConnected;
  await act(async () => mockRadio.listeners.forEach((listener) => listener(mockRadio)));
}

beforeEach(() => {
  mockRadio.isConnected = true;
});
