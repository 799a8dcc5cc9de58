import { withPremultipliedSurfaces } from '@halfsies/ink';
import wasmUrl from 'canvaskit-wasm/bin/full/canvaskit.wasm';
import type { SkiaModule } from './skiaContext';

async function downloadWasm(): Promise<Blob> {
  const response = await fetch(wasmUrl);
  if (!response.ok) throw new Error(`GET ${wasmUrl} returned status ${response.status}`);
  return response.blob();
}

/** Skia's main module reads CanvasKit when it is evaluated, so it is imported last. */
export async function loadSkia(): Promise<SkiaModule> {
  // LoadSkiaWeb caches a failure for good. Downloading the file here keeps a failed download retryable.
  const [{ LoadSkiaWeb }, wasm] = await Promise.all([
    import('@shopify/react-native-skia/lib/module/web'),
    downloadWasm(),
  ]);
  const objectUrl = URL.createObjectURL(wasm);
  await LoadSkiaWeb({ locateFile: () => objectUrl });
  URL.revokeObjectURL(objectUrl);
  globalThis.CanvasKit = withPremultipliedSurfaces(CanvasKit);
  const { Skia } = await import('@shopify/react-native-skia');
  return { Skia };
}
