import type { ZoneStrokes } from '@halfsies/ink';
import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { renderPreviewUri, useSkia } from '#shared/lib';

const PREVIEW_SCALE = 0.36;

/** Returns a data URI of `strokes` as they were on mount. */
export function useExportPreview(code: string, strokes: ZoneStrokes): string | undefined {
  const { Skia } = useSkia();
  const { data } = useQuery({
    queryKey: ['export-preview', useId()],
    queryFn: ({ signal }) => renderPreviewUri(Skia, { code, strokes }, PREVIEW_SCALE, { signal }),
    staleTime: 'static',
    gcTime: 0,
  });
  return data;
}
