import { getSkiaExports } from '@shopify/react-native-skia/lib/commonjs/headless';
import { LoadSkiaWeb } from '@shopify/react-native-skia/lib/commonjs/web/LoadSkiaWeb';
import { withPremultipliedSurfaces, type SkiaApi } from '../src';

await LoadSkiaWeb();
globalThis.CanvasKit = withPremultipliedSurfaces(globalThis.CanvasKit);

/** Skia's headless entry: the browser's implementation, on CanvasKit. */
export const skia = getSkiaExports().Skia as unknown as SkiaApi;
