import type { CanvasKit, GrDirectContext, Surface } from 'canvaskit-wasm';

type CanvasResources = { context: GrDirectContext; surface: Surface | null };

/**
 * Returns a CanvasKit that keeps one GPU context per canvas and releases it when the canvas loses its WebGL context,
 * which Skia's view causes on unmount. By default each layout of a view creates a context that is never released.
 * Assign the result to the `CanvasKit` global.
 */
export function withWebGlCleanup(canvasKit: CanvasKit): CanvasKit {
  const resourcesByCanvas = new WeakMap<HTMLCanvasElement, CanvasResources>();

  function createContext(canvas: HTMLCanvasElement): GrDirectContext {
    const handle = canvasKit.GetWebGLContext(canvas);
    const context = canvasKit.MakeWebGLContext(handle);
    if (!context) throw new Error('The browser could not create a WebGL context');
    const releaseContext = () => {
      resourcesByCanvas.delete(canvas);
      context.releaseResourcesAndAbandonContext();
      context.delete();
      canvasKit.deleteContext(handle);
    };
    canvas.addEventListener('webglcontextlost', releaseContext, { once: true });
    return context;
  }

  function replaceSurface(canvas: HTMLCanvasElement): Surface | null {
    const previous = resourcesByCanvas.get(canvas);
    previous?.surface?.delete();
    const context = previous?.context ?? createContext(canvas);
    const surface = canvasKit.MakeOnScreenGLSurface(context, canvas.width, canvas.height, canvasKit.ColorSpace.SRGB);
    resourcesByCanvas.set(canvas, { context, surface });
    return surface;
  }

  return Object.create(canvasKit, { MakeWebGLCanvasSurface: { value: replaceSurface } }) as CanvasKit;
}
