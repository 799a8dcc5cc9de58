import { fileURLToPath } from 'node:url';

/** Packages that publish JSX, Flow, TypeScript or only ES modules. */
const TRANSFORMED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@sentry/react-native',
  'standard-navigation',
  'dripsy',
  'galmuri',
  'nanoevents',
  'p-limit',
  'yocto-queue',
];

const PLAIN_LIBRARY_PATTERN =
  '/node_modules/(react-native-[\\w-]+|expo-router|@expo/ui|@sentry/react-native|dripsy)/.*\\.[jt]sx?$';

function createProject(platform) {
  const babelOptions = { presets: ['babel-preset-expo'], caller: { name: 'metro', bundler: 'jest', platform } };
  return {
    preset: `jest-expo/${platform}`,
    rootDir: fileURLToPath(new URL('../..', import.meta.url)),
    roots: ['<rootDir>/test/phone'],
    testEnvironment: '<rootDir>/test/phone/support/environment.mjs',
    testEnvironmentOptions: { platform },
    setupFilesAfterEnv: ['<rootDir>/test/phone/support/setup.ts'],
    moduleNameMapper: { '\\.(svg|css)$': '<rootDir>/test/phone/support/emptyComponent.ts' },
    transform: {
      [PLAIN_LIBRARY_PATTERN]: '<rootDir>/test/phone/support/libraryTransformer.mjs',
      '\\.[jt]sx?$': ['babel-jest', babelOptions],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES.join('|')})`],
  };
}

export default {
  projects: ['ios', 'android'].map(createProject),
  globalSetup: './support/startServer.mjs',
  globalTeardown: './support/stopServer.mjs',
  maxWorkers: 2,
  testTimeout: 180_000,
};
