import { MAX_STROKES_PER_PAGE } from '@halfsies/shared';
import { getRetryDelay } from '../backoff';
import type { FetchStrokePage } from '../ports';
import { Timer } from '../timer';
import type { RoomCopy } from './roomCopy';

/** A full page can exceed the request timeout on a slow link, so after a failure a catch-up uses this limit. */
const REDUCED_PAGE_LIMIT = 100;

/** Applies the page after the copy's cursor. Resolves to true if the copy has advanced or is up to date. */
async function fetchNextPage(copy: RoomCopy, fetchStrokePage: FetchStrokePage, limit: number): Promise<boolean> {
  const { cursor, generation } = copy;
  const page = await fetchStrokePage(copy.code, cursor, limit).catch(() => null);
  if (!page || copy.generation !== generation) return false;
  copy.applyPage(page, cursor);
  return !copy.isBehind || copy.cursor > cursor || copy.generation !== generation;
}

/** Fetches pages until the copy has caught up, or a request with the reduced limit has failed too. */
export async function fetchRemainingPages(copy: RoomCopy, fetchStrokePage: FetchStrokePage): Promise<void> {
  for (const limit of [MAX_STROKES_PER_PAGE, REDUCED_PAGE_LIMIT]) {
    while (await fetchNextPage(copy, fetchStrokePage, limit)) {
      if (!copy.isBehind) return;
    }
  }
}

/** While enabled, fetches pages whenever the copy is behind, and retries failed requests with backoff. */
export class CatchUp {
  private isEnabled = false;
  private isFetching = false;
  private startRev: number | null = null;
  private failureCount = 0;
  private pageLimit = MAX_STROKES_PER_PAGE;
  private readonly retryTimer = new Timer();

  constructor(
    private readonly copy: RoomCopy,
    private readonly fetchStrokePage: FetchStrokePage,
    private readonly onRequestSettled: () => void,
  ) {}

  get isRetrying(): boolean {
    return this.failureCount > 0;
  }

  /** Returns the fraction of the missed revs that have been fetched, or null if no catch-up is running. */
  getProgress(): number | null {
    const { cursor, latestRev, isBehind } = this.copy;
    if (!this.isEnabled || !isBehind) return null;
    const startRev = Math.min(this.startRev ?? cursor, cursor);
    return (cursor - startRev) / (latestRev - startRev);
  }

  setEnabled(isEnabled: boolean): void {
    this.isEnabled = isEnabled;
    void this.fetchIfBehind();
  }

  async fetchIfBehind(): Promise<void> {
    if (this.isFetching) return;
    this.retryTimer.stop();
    if (!this.copy.isBehind) this.pageLimit = MAX_STROKES_PER_PAGE;
    if (!this.isEnabled || !this.copy.room || !this.copy.isBehind) {
      this.startRev = null;
      this.failureCount = 0;
      return;
    }

    this.startRev ??= this.copy.cursor;
    this.isFetching = true;
    const hasSucceeded = await fetchNextPage(this.copy, this.fetchStrokePage, this.pageLimit);
    this.isFetching = false;

    if (hasSucceeded) {
      this.failureCount = 0;
      void this.fetchIfBehind();
    } else {
      this.pageLimit = REDUCED_PAGE_LIMIT;
      if (this.isEnabled) this.retryTimer.start(getRetryDelay(this.failureCount++), () => void this.fetchIfBehind());
    }
    if (this.isEnabled) this.onRequestSettled();
  }
}
