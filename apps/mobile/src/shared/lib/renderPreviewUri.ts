import type { SkiaApi } from '@halfsies/ink';
import { fromByteArray } from 'base64-js';
import { renderPng, type JobOptions, type RoomPicture } from './renderPicture';

/** A small picture of the canvas as a data URI for `Image`. */
export async function renderPreviewUri(
  skia: SkiaApi,
  picture: RoomPicture,
  scale: number,
  options: JobOptions,
): Promise<string> {
  const bytes = await renderPng(skia, picture, scale, options);
  return `data:image/png;base64,${fromByteArray(bytes)}`;
}
