import skiaExports from '@shopify/react-native-skia/lib/commonjs/headless/index.js';
import { TestEnvironment } from 'jest-environment-node';
import { tsImport } from 'tsx/esm/api';

const skiaModule = tsImport('../../../packages/ink/test/skia.ts', import.meta.url);

/** React Native's test environment, plus a Skia that really draws, loaded once per worker. */
export default class PhoneEnvironment extends TestEnvironment {
  customExportConditions = ['require', 'react-native'];

  constructor(config, context) {
    super(config, context);
    Object.assign(this.global.process.env, {
      EXPO_OS: config.projectConfig.testEnvironmentOptions.platform,
      // Keeps Expo from replacing Node's fetch with one that needs a native module.
      EXPO_PUBLIC_USE_RN_FETCH: '1',
      // killApp unmounts the app, and Testing Library's hooks would turn React's act() warnings back on.
      RNTL_SKIP_AUTO_CLEANUP: 'true',
    });
  }

  async setup() {
    await super.setup();
    this.global.headlessSkia = { ...skiaExports, Skia: (await skiaModule).skia };
  }
}
