import { useEffect, useImperativeHandle, useRef } from 'react';
import type { SkiaSurfaceProps } from './types';
import { CanvasPresenter } from './web/CanvasPresenter';

/**
 * Fills its parent, and shows Skia's bitmaps on a 2D canvas. Skia's own web view leaks a WebGL context on each layout,
 * does not survive the loss of one, and labels sRGB pixels as Display P3.
 */
export function SkiaSurface({ ref }: SkiaSurfaceProps) {
  const canvasRef = useRef<HTMLCanvasElement>(null);
  const presenterRef = useRef<CanvasPresenter>(null);

  useEffect(() => {
    if (!canvasRef.current) return;
    const presenter = new CanvasPresenter(canvasRef.current);
    presenterRef.current = presenter;
    return () => presenter.dispose();
  }, []);

  useImperativeHandle(ref, () => ({ presentFrame: (size, draw) => presenterRef.current?.presentFrame(size, draw) }));

  return <canvas ref={canvasRef} style={{ position: 'absolute', width: '100%', height: '100%' }} />;
}
