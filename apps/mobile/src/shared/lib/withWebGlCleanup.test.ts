import { expect, test, vi } from 'vitest';
import { withWebGlCleanup } from './withWebGlCleanup';

const CONTEXT_HANDLE = 7;

/** Node has no WebGL, so the CanvasKit and its canvas are fakes. */
function createFixture() {
  const context = { releaseResourcesAndAbandonContext: vi.fn(), delete: vi.fn() };
  const canvasKit = withWebGlCleanup({
    ColorSpace: {},
    GetWebGLContext: () => CONTEXT_HANDLE,
    MakeWebGLContext: vi.fn(() => context),
    MakeOnScreenGLSurface: () => ({ delete: vi.fn() }),
    deleteContext: vi.fn(),
  });
  const canvas = new EventTarget();
  return { canvasKit, canvas, context, surface: canvasKit.MakeWebGLCanvasSurface(canvas) };
}

test('a second surface for a canvas reuses its context', () => {
  const { canvasKit, canvas } = createFixture();
  canvasKit.MakeWebGLCanvasSurface(canvas);
  expect(canvasKit.MakeWebGLContext).toHaveBeenCalledOnce();
});

test('a second surface for a canvas deletes the first', () => {
  const { canvasKit, canvas, surface } = createFixture();
  canvasKit.MakeWebGLCanvasSurface(canvas);
  expect(surface.delete).toHaveBeenCalledOnce();
});

test('a lost context is released and unregistered', () => {
  const { canvasKit, canvas, context } = createFixture();
  canvas.dispatchEvent(new Event('webglcontextlost'));
  expect(context.releaseResourcesAndAbandonContext).toHaveBeenCalledBefore(context.delete);
  expect(canvasKit.deleteContext).toHaveBeenCalledExactlyOnceWith(CONTEXT_HANDLE);
});
