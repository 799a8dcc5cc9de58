import type { RecentRoom } from '@halfsies/shared';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import pLimit from 'p-limit';
import { queryClient, skiaQuery } from '#shared/api';
import { renderPreviewUri, yieldToEventLoop } from '#shared/lib';
import { useAccount, type Account } from '#shared/model';
import { readThumbnail, writeThumbnail } from '../model/thumbnailStorage';

const THUMBNAIL_SCALE = 0.15;

// One room's strokes in memory at a time.
const runExclusively = pLimit(1);

/** Strokes drawn offline change the time of the last visit, but not yet the rev. */
function formatRevision({ rev, lastActiveAt }: RecentRoom): string {
  return `${rev}/${lastActiveAt}`;
}

async function renderThumbnail({ sync, storage, layerCaches }: Account, room: RecentRoom, signal: AbortSignal) {
  const { code } = room;
  await yieldToEventLoop(signal);
  const [{ Skia }, { strokes, rev }] = await Promise.all([queryClient.query(skiaQuery), sync.loadStrokes(code)]);
  const uri = await renderPreviewUri(Skia, { code, strokes, layerCaches }, THUMBNAIL_SCALE, { signal });
  await yieldToEventLoop(signal);
  // A copy that could not catch up gets its own, lower rev, so that the picture is drawn again later.
  const revision = formatRevision({ ...room, rev: Math.min(rev, room.rev) });
  await writeThumbnail(storage, code, { version: 1, revision, uri });
}

/** Returns the stored picture of a room as a data URI, and draws it again if the room has changed since. */
export function useThumbnail(room: RecentRoom): string | undefined {
  const { code } = room;
  const account = useAccount();
  const isFocused = useIsFocused();
  const revision = formatRevision(room);

  const stored = useQuery({
    queryKey: ['account', 'thumbnail', code],
    queryFn: () => readThumbnail(account.storage, code),
  });
  useQuery({
    // Leaving Home changes the key, which aborts the render.
    queryKey: ['account', 'thumbnail-render', code, revision, isFocused],
    queryFn: async ({ signal }) => {
      await runExclusively(() => renderThumbnail(account, room, signal));
      await stored.refetch();
      return null;
    },
    enabled: isFocused && !stored.isPending && stored.data?.revision !== revision,
    gcTime: 0,
  });

  return stored.data?.uri;
}
