import { getRetryDelay } from '../backoff';
import type { FetchStrokePage } from '../ports';
import { Timer } from '../timer';
import type { RoomCopy } from './roomCopy';

/** Applies the page after the copy's cursor. Resolves to false if the request fails or the cursor does not advance. */
export async function fetchNextPage(copy: RoomCopy, fetchStrokePage: FetchStrokePage): Promise<boolean> {
  const { cursor, generation } = copy;
  const page = await fetchStrokePage(copy.code, cursor).catch(() => null);
  if (!page || copy.generation !== generation) return false;
  copy.applyPage(page);
  return copy.cursor > cursor;
}

/** While enabled, fetches pages whenever the copy is behind, and retries failed requests with backoff. */
export class CatchUp {
  private isEnabled = false;
  private isFetching = false;
  private startRev: number | null = null;
  private failureCount = 0;
  private readonly retryTimer = new Timer();

  constructor(
    private readonly copy: RoomCopy,
    private readonly fetchStrokePage: FetchStrokePage,
  ) {}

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
    if (!this.isEnabled || !this.copy.room || !this.copy.isBehind) {
      this.startRev = null;
      return;
    }

    this.startRev ??= this.copy.cursor;
    this.isFetching = true;
    const hasAdvanced = await fetchNextPage(this.copy, this.fetchStrokePage);
    this.isFetching = false;

    if (hasAdvanced) {
      this.failureCount = 0;
      void this.fetchIfBehind();
    } else if (this.isEnabled) {
      this.retryTimer.start(getRetryDelay(this.failureCount++), () => void this.fetchIfBehind());
    }
  }
}
