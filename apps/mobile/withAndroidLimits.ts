import { AndroidConfig, withAndroidManifest, type ConfigPlugin } from 'expo/config-plugins';

/** Android 10. Later versions let an app add to the gallery without a permission. */
const MAX_SDK_VERSION_FOR_STORAGE_PERMISSION = '29';

/** Sets the two manifest attributes that Expo's config has no field for. */
export const withAndroidLimits: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    const manifest = manifestConfig.modResults;
    // The canvas is never mirrored, so the name tags and sliders over it must not be either.
    AndroidConfig.Manifest.getMainApplicationOrThrow(manifest).$['android:supportsRtl'] = 'false';

    for (const { $: attributes } of manifest.manifest['uses-permission'] ?? []) {
      if (attributes['android:name'] !== 'android.permission.WRITE_EXTERNAL_STORAGE') continue;
      Object.assign(attributes, {
        'android:maxSdkVersion': MAX_SDK_VERSION_FOR_STORAGE_PERMISSION,
        'tools:replace': 'android:maxSdkVersion',
      });
    }
    return manifestConfig;
  });
