import type * as Sentry from '@sentry/react-native';

/** Loads Sentry when it is first wanted, so that a build without a DSN never runs its code. */
export function withSentry(run: (sentry: typeof Sentry) => void): void {
  // eslint-disable-next-line @typescript-eslint/no-require-imports -- `import()` would miss a crash in the first render.
  run(require('@sentry/react-native'));
}
