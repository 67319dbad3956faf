import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { setAppState } from './appState';

interface Draft {
  to: string[];
  body: string;
}
interface Pending extends Draft {
  resolve: (reply: { result: string }) => void;
  reject: (error: Error) => void;
}

const fresh = () => ({
  available: true,
  /** Android reports SMS hardware even when no messaging app is installed. */
  hasApp: true,
  pending: null as Pending | null,
  /** Every draft that Messages was opened with. */
  opened: [] as Draft[],
  /** What really left the phone. */
  sent: [] as Draft[],
});
const mockPhone = fresh();

function mockSend(to: string[], body: string) {
  return new Promise((resolve, reject) => {
    if (!mockPhone.available || !mockPhone.hasApp) throw new Error('No messaging application available');
    // iOS refuses a second composer. Android forgets the first one's promise.
    if (mockPhone.pending && Platform.OS === 'ios') throw new Error('SMS sending in progress');
    mockPhone.pending = { to, body, resolve, reject };
    mockPhone.opened.push({ to, body });
  });
}

jest.mock('expo-sms', () => ({
  isAvailableAsync: async () => mockPhone.available,
  sendSMSAsync: (to: string[], body: string) => mockSend(to, body),
}));

function takePending(sending: boolean) {
  const { pending } = mockPhone;
  if (!pending) throw new Error('Messages is not open');
  mockPhone.pending = null;
  if (sending) mockPhone.sent.push({ to: pending.to, body: pending.body });
  return pending;
}

export const messages = mockPhone;

/** What the person does in Messages. Android leaves our app for it, and never says what happened. */
export async function inMessages(deed: 'send' | 'cancel' | 'fail') {
  const { resolve, reject } = takePending(deed === 'send');
  if (Platform.OS === 'android') {
    await setAppState('background');
    await setAppState('active');
    await act(async () => resolve({ result: 'unknown' }));
  } else if (deed === 'fail')
    await act(async () => reject(new Error('The attempt to send was unsuccessful')));
  else await act(async () => resolve({ result: deed === 'send' ? 'sent' : 'cancelled' }));
}

/** The text goes, but our app is ended before it hears anything. */
export function sendAndEndApp() {
  takePending(true);
}

beforeEach(() => void Object.assign(mockPhone, fresh()));
