import { defineConfig } from '@playwright/test';
import { launchOptions, PHONE } from './support/browser';

export default defineConfig({
  testMatch: '*.spec.ts',
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: 'list',
  use: { ...PHONE, launchOptions: launchOptions(), actionTimeout: 20_000, screenshot: 'only-on-failure' },
});
