import { withPremultipliedSurfaces } from '@halfsies/ink';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import type { SkiaModule } from './skiaContext';
import { withWebGlCleanup } from './withWebGlCleanup';

/** Skia's main module reads CanvasKit when it is evaluated, so it is imported last. */
export async function loadSkia(): Promise<SkiaModule> {
  // LoadSkiaWeb caches a failure for good. Filling the HTTP cache first keeps a failed download retryable.
  const [{ LoadSkiaWeb }] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/web'),
    fetch(wasmUrl).then((response) => response.blob()),
  ]);
  await LoadSkiaWeb({ locateFile: () => wasmUrl });
  globalThis.CanvasKit = withWebGlCleanup(withPremultipliedSurfaces(CanvasKit));
  const { Skia, SkiaPictureView } = await import('@shopify/react-native-skia');
  return { Skia, SkiaPictureView };
}
