import type { KnipConfig } from 'knip';

/** Expo and React Native packages are declared once, by the app, so that its tests and dev entry use its versions. */
const config: KnipConfig = {
  workspaces: {
    '.': {
      entry: ['test/phone/*.test.android.tsx', 'test/phone/native/sqlite.ts'],
      // Jest and Expo bring their own Babel packages.
      ignoreDependencies: [/^expo-/, /react-native/, 'babel-jest', 'babel-preset-expo'],
    },
    'dev/mobile': { ignoreDependencies: [/^expo-/] },
    'packages/*': { includeEntryExports: true },
  },
};

export default config;
