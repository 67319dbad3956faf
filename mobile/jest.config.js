const { dirname, join } = require('node:path');

const within = (name, path) => join(dirname(require.resolve(`${name}/package.json`)), path);

const UNCOMPILED =
  'react-native|@react-native|expo|@expo|@sentry|@gorhom|@shopify|@noble|nativewind|standard-navigation';

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ['<rootDir>/tests'],
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/installFakes.js'],
  // renderRouter turns fake timers on. Clearing a fake immediate once they are off again stops all of Node's own.
  fakeTimers: { doNotFake: ['setImmediate', 'clearImmediate', 'nextTick', 'queueMicrotask'] },
  transformIgnorePatterns: [`/node_modules/(?!${UNCOMPILED})`, '/node_modules/@react-native/babel-preset/'],
  moduleNameMapper: {
    '\\.css$': '<rootDir>/tests/support/empty.js',
    '^@/(.*)$': '<rootDir>/$1',
    // Its Node build makes real HTTP requests.
    '^axios$': within('axios', 'dist/node/axios.cjs'),
    '^lucide-react-native/icons/(.*)$': join(dirname(require.resolve('lucide-react-native')), 'icons/$1.js'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  testTimeout: 120_000,
  // With one worker, as on two cores, tests share Jest's own process, and a timer that the app left would keep it from exiting.
  maxWorkers: 2,
};
