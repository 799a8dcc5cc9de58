// Expo compiles only this file. tsx lets it import other TypeScript modules.
import 'tsx/cjs';
import { APP_ID, APP_SCHEME } from '@halfsies/shared';
import type { ExpoConfig } from 'expo/config';
import { version } from './package.json';
import { withAndroidLimits } from './withAndroidLimits';

const BACKGROUND_COLOR = '#15111F';

/** Android 9, the first version on which React Native draws the outset box shadows of every frame. */
const MIN_ANDROID_SDK_VERSION = 28;

/** Added by Expo's template or by a library, and not needed to save a picture. */
const UNUSED_ANDROID_PERMISSIONS = ['READ_EXTERNAL_STORAGE', 'READ_MEDIA_VISUAL_USER_SELECTED', 'SYSTEM_ALERT_WINDOW'];

/** Both systems verify app links over HTTPS only. */
function getAppLinkHosts(serverUrl: string | undefined): string[] {
  return serverUrl?.startsWith('https://') ? [new URL(serverUrl).hostname] : [];
}

/** Sentry's plugin uploads source maps in a release build, and fails that build if it has no project to upload to. */
function getSentryPlugins(): NonNullable<ExpoConfig['plugins']> {
  const organization = process.env.SENTRY_ORG;
  const project = process.env.SENTRY_PROJECT;
  return organization && project ? [['@sentry/react-native/expo', { organization, project }]] : [];
}

/** `assetDirectory` is relative to the root of the Expo project that uses the config. */
export function createAppConfig(assetDirectory: string): ExpoConfig {
  const appLinkHosts = getAppLinkHosts(process.env.EXPO_PUBLIC_API_URL);
  return {
    name: 'Halfsies',
    slug: 'halfsies',
    description: 'One canvas. Half each.',
    version,
    scheme: APP_SCHEME,
    platforms: ['ios', 'android', 'web'],
    orientation: 'default',
    userInterfaceStyle: 'dark',
    backgroundColor: BACKGROUND_COLOR,
    icon: `${assetDirectory}/icon.png`,
    ios: {
      bundleIdentifier: APP_ID,
      supportsTablet: true,
      // The server's apple-app-site-association file limits these links to /room/*.
      associatedDomains: appLinkHosts.length > 0 ? appLinkHosts.map((host) => `applinks:${host}`) : undefined,
      config: { usesNonExemptEncryption: false },
    },
    android: {
      package: APP_ID,
      // A restored outbox would replay old undos, and a restored session could not be decrypted.
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: `${assetDirectory}/adaptive-icon.png`,
        monochromeImage: `${assetDirectory}/monochrome-icon.png`,
        backgroundColor: BACKGROUND_COLOR,
      },
      blockedPermissions: UNUSED_ANDROID_PERMISSIONS.map((name) => `android.permission.${name}`),
      intentFilters: appLinkHosts.map((host) => ({
        action: 'VIEW',
        autoVerify: true,
        category: ['BROWSABLE', 'DEFAULT'],
        data: { scheme: 'https', host, pathPrefix: '/room/' },
      })),
    },
    web: { output: 'single', favicon: `${assetDirectory}/favicon.png`, themeColor: BACKGROUND_COLOR },
    plugins: [
      ['expo-router', { sitemap: false }],
      ['expo-build-properties', { android: { minSdkVersion: MIN_ANDROID_SDK_VERSION } }],
      ['expo-dev-client', { addGeneratedScheme: false }],
      ['expo-secure-store', { faceIDPermission: false }],
      [
        'expo-media-library',
        {
          savePhotosPermission: 'Halfsies saves the pictures that you export to your photos.',
          // Never shown. The App Store rejects a binary that links PhotoKit's read methods without this text.
          photosPermission: 'Halfsies only adds the pictures that you export. It never reads your photos.',
          granularPermissions: [],
        },
      ],
      [
        'expo-splash-screen',
        { image: `${assetDirectory}/adaptive-icon.png`, imageWidth: 288, backgroundColor: BACKGROUND_COLOR },
      ],
      ...getSentryPlugins(),
    ],
  };
}

export default withAndroidLimits(createAppConfig('./assets'));
