import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      { test: { name: 'core', include: ['core/**/*.test.ts'], testTimeout: 60_000 } },
      {
        test: {
          name: 'backend',
          include: ['backend/**/*.test.ts'],
          exclude: [
            '**/node_modules/**',
            ...(process.env.LONG ? [] : ['**/*.long.test.ts']),
            ...(process.env.TEST_POSTGRES_URL ? [] : ['**/*.postgres.test.ts']),
          ],
          testTimeout: 120_000,
          hookTimeout: 120_000,
        },
      },
      { test: { name: 'package', include: process.env.LONG ? ['scripts/*.long.test.ts'] : [] } },
    ],
  },
});
