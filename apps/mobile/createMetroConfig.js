const { getSentryExpoConfig } = require('@sentry/react-native/metro');

/** Expo's defaults with Sentry's debug ids, plus SVG components and the browser's CanvasKit and font assets. */
function createMetroConfig(projectRoot) {
  const config = getSentryExpoConfig(projectRoot);
  const { resolver, transformer } = config;
  transformer.babelTransformerPath = require.resolve('react-native-svg-transformer/expo');
  resolver.assetExts = [...resolver.assetExts.filter((extension) => extension !== 'svg'), 'wasm', 'woff2'];
  resolver.sourceExts = [...resolver.sourceExts, 'svg'];
  // Expo inlines these settings, and Metro would reuse modules that were built with their previous values.
  config.cacheVersion += [process.env.EXPO_PUBLIC_API_URL, process.env.EXPO_PUBLIC_SENTRY_DSN].join('');
  return config;
}

module.exports = { createMetroConfig };
