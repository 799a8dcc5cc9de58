import { useQuery } from '@tanstack/react-query';
import { useId } from 'react';
import { renderPreviewUri, useSkia, type RoomPicture } from '#shared/lib';

const PREVIEW_SCALE = 0.36;

/** Queries a data URI of `picture` as it was on mount. */
export function useExportPreview(picture: RoomPicture) {
  const { Skia } = useSkia();
  return useQuery({
    queryKey: ['export-preview', useId()],
    queryFn: ({ signal }) => renderPreviewUri(Skia, picture, PREVIEW_SCALE, { signal }),
    staleTime: 'static',
    gcTime: 0,
  });
}
