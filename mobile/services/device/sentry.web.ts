import type * as Sentry from '@sentry/react-native';

/** Sentry is a sixth of the app's code, so it is a file of its own that only a build with a DSN fetches. */
export function withSentry(run: (sentry: typeof Sentry) => void): void {
  void import('@sentry/react-native').then(run);
}
