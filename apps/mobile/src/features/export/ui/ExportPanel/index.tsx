import type { ZoneStrokes } from '@halfsies/ink';
import { useCallback, useMemo, useState } from 'react';
import { Image, StyleSheet } from 'react-native';
import { renderPng, useSkia, type ImageFile, type JobOptions } from '#shared/lib';
import { useAccount, useOpenRoom } from '#shared/model';
import { Button, ErrorText, ImageActions, PictureBox, SheetColumns, Spinner } from '#shared/ui';
import { RESOLUTIONS, type Resolution } from '../../config/resolutions';
import { useExportPreview } from '../../model/useExportPreview';
import { ResolutionPicker } from '../ResolutionPicker';

type Props = { strokes: ZoneStrokes; onOpenReplay: () => void };

export function ExportPanel({ strokes, onOpenReplay }: Props) {
  const { Skia } = useSkia();
  const { code } = useOpenRoom().room;
  const [resolution, setResolution] = useState<Resolution>(RESOLUTIONS[0]);
  const { layerCaches } = useAccount();
  const picture = useMemo(() => ({ code, strokes, layerCaches }), [code, strokes, layerCaches]);
  const preview = useExportPreview(picture);
  const isEmpty = strokes.left.length + strokes.right.length === 0;

  const createImage = useCallback(
    async (options: JobOptions): Promise<ImageFile> => ({
      name: `halfsies-${code}${resolution.fileSuffix}.png`,
      mimeType: 'image/png',
      bytes: await renderPng(Skia, picture, resolution.scale, options),
    }),
    [Skia, code, resolution, picture],
  );

  const previewBox = (
    <PictureBox label="Preview">
      {preview.isPending && <Spinner />}
      {preview.isError && <ErrorText message="The preview could not be drawn" />}
      {preview.isSuccess && <Image source={{ uri: preview.data }} style={StyleSheet.absoluteFill} />}
    </PictureBox>
  );

  return (
    <SheetColumns leading={previewBox}>
      <ResolutionPicker value={resolution} onChange={setResolution} />
      <ImageActions createImage={createImage} progressLabel="Making your picture" />
      {!isEmpty && <Button label="Replay" icon="play" tone="neutral" onPress={onOpenReplay} />}
    </SheetColumns>
  );
}
