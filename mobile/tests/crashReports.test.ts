import { init, setUser } from '@sentry/react-native';
import Constants from 'expo-constants';
import { reportCrashesAs, startCrashReports } from '@/services/device/crashReports';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), setUser: jest.fn() }));
jest.mock('expo-constants', () => ({ __esModule: true, default: { expoConfig: { extra: {} } } }));

test('a crash report holds the staff id and the place in the code, and nothing about a student', () => {
  startCrashReports();
  expect(init).not.toHaveBeenCalled();
  Constants.expoConfig!.extra!.sentryDsn = 'https://key@sentry.invalid/1';
  startCrashReports();
  reportCrashesAs('staff-1');
  expect(setUser).toHaveBeenCalledWith({ id: 'staff-1' });

  const [[{ beforeSend, maxBreadcrumbs }]] = (init as jest.Mock).mock.calls;
  const name = 'Zebediah';
  const frame = { filename: `app:///index.bundle?q=${name}`, lineno: 7, vars: { name }, context_line: name };
  const sent = beforeSend({
    message: name,
    transaction: name,
    user: { id: 'staff-1', email: name },
    request: { url: name },
    breadcrumbs: [{ message: name }],
    extra: { name },
    tags: { name },
    contexts: { device: { name, model: 'Pixel' }, route: { name } },
    exception: {
      values: [
        { type: 'TypeError', value: name, mechanism: { data: { name } }, stacktrace: { frames: [frame] } },
      ],
    },
  });
  expect(JSON.stringify(sent)).not.toContain(name);
  expect(sent).toMatchObject({
    user: { id: 'staff-1' },
    exception: { values: [{ type: 'TypeError', stacktrace: { frames: [{ lineno: 7 }] } }] },
  });
  expect(maxBreadcrumbs).toBe(0);
});
