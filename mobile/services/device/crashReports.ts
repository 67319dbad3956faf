import type { ErrorEvent } from '@sentry/react-native';
import Constants from 'expo-constants';
import { withSentry } from './sentry';

/**
 * Rebuilds an event from an allow-list. An error's message is left out because it can quote a student's
 * record; its type and its place in the code are enough to find the fault.
 */
function withoutStudentData(event: ErrorEvent): ErrorEvent {
  const { event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta } = event;
  const { os, device } = event.contexts ?? {};
  return {
    ...{ type: undefined, event_id, timestamp, platform, level, release, dist, environment, sdk, debug_meta },
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    contexts: { os: { name: os?.name, version: os?.version }, device: { model: device?.model } },
    exception: {
      values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
        type,
        mechanism: mechanism && { type: mechanism.type, handled: mechanism.handled },
        stacktrace: {
          frames: stacktrace?.frames?.map((frame) => ({
            // A browser names the page, with its query, as the file of inline code.
            filename: frame.filename?.replace(/[?#].*/, ''),
            function: frame.function,
            lineno: frame.lineno,
            colno: frame.colno,
            in_app: frame.in_app,
          })),
        },
      })),
    },
  };
}

function dsn(): string | undefined {
  const given: unknown = Constants.expoConfig?.extra?.sentryDsn;
  return typeof given === 'string' ? given : undefined;
}

/** Call once, at launch. A build without a DSN reports nothing. */
export function startCrashReports(): void {
  if (!dsn()) return;
  const options = {
    dsn: dsn(),
    sendDefaultPii: false,
    // Native crashes skip `beforeSend`, so the native side must collect no addresses, taps or console lines.
    maxBreadcrumbs: 0,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
    enableCaptureFailedRequests: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    beforeSend: withoutStudentData,
  };
  withSentry(({ init }) => init(options));
}

export function reportCrashesAs(staffId: string | null): void {
  if (dsn()) withSentry(({ setUser }) => setUser(staffId === null ? null : { id: staffId }));
}
