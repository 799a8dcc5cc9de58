import type { KeyValueStorage } from '@halfsies/sync';
import { z } from 'zod';

/** `revision` identifies the state of the room that `uri` shows. */
const thumbnailSchema = z.object({ version: z.literal(1), revision: z.string(), uri: z.string() });
type Thumbnail = z.infer<typeof thumbnailSchema>;

function getThumbnailKey(code: string): string {
  return `thumbnail/${code}`;
}

export async function readThumbnail(storage: KeyValueStorage, code: string): Promise<Thumbnail | null> {
  const value = await storage.getItem(getThumbnailKey(code));
  return value === null ? null : (thumbnailSchema.safeParse(JSON.parse(value)).data ?? null);
}

export function writeThumbnail(storage: KeyValueStorage, code: string, thumbnail: Thumbnail): Promise<void> {
  return storage.writeEntries([[getThumbnailKey(code), JSON.stringify(thumbnail)]]);
}

export function deleteThumbnail(storage: KeyValueStorage, code: string): Promise<void> {
  return storage.writeEntries([[getThumbnailKey(code), null]]);
}
