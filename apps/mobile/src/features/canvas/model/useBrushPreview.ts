import { drawBrushPreview, renderImage, type SkiaApi } from '@halfsies/ink';
import type { Brush } from '@halfsies/shared';
import { useQuery } from '@tanstack/react-query';
import { useSkia, yieldToEventLoop } from '#shared/lib';

/** In image pixels. */
export const BRUSH_PREVIEW_SIZE = { width: 400, height: 110 };

function renderBrushPreview(skia: SkiaApi, brush: Brush, color: string): string {
  const image = renderImage(skia, BRUSH_PREVIEW_SIZE, (canvas) =>
    drawBrushPreview(skia, canvas, { brush, color, ...BRUSH_PREVIEW_SIZE }),
  );
  const uri = `data:image/png;base64,${image.encodeToBase64()}`;
  image.dispose();
  return uri;
}

/** Returns a data URI. Images, unlike ten more Skia views, need no graphics context each. */
export function useBrushPreview(brush: Brush, color: string): string | undefined {
  const { Skia } = useSkia();
  const { data } = useQuery({
    queryKey: ['brush-preview', brush, color],
    queryFn: async ({ signal }) => {
      await yieldToEventLoop(signal);
      return renderBrushPreview(Skia, brush, color);
    },
    staleTime: 'static',
  });
  return data;
}
