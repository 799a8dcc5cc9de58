import type { Room, Stroke, StrokePage } from '@halfsies/shared';
import { createNanoEvents } from 'nanoevents';
import type { DeviceStorage } from '../storage/deviceStorage';
import { getRoomKeys, ROOM_FORMAT } from '../storage/formats';
import { mergeStroke } from './mergeStroke';
import { SegmentLog } from './segmentLog';

type RoomCopyEvents = {
  /** The room, the cursor or the named strokes changed. */
  change: (strokeIds: readonly string[]) => void;
  /** The server named a seat other than the stored one. */
  newSeat: (seat: string) => void;
};

/** What this device knows of a room as the server has stored it. Every change is saved to disk in the background. */
export class RoomCopy {
  readonly events = createNanoEvents<RoomCopyEvents>();
  room: Room | null = null;
  strokes = new Map<string, Stroke>();
  /** The copy holds every stroke whose latest change is at or below this rev. */
  cursor = 0;
  /** The highest rev that the server is known to have reached. */
  latestRev = 0;
  /** Incremented by `clear`, so that the response to an earlier request can be discarded. */
  generation = 0;

  private log: SegmentLog;
  private savedCursor = 0;
  private readonly unsavedStrokeIds = new Set<string>();
  private lastSave = Promise.resolve();
  private isSaveQueued = false;

  constructor(
    readonly code: string,
    private readonly storage: DeviceStorage,
    private readonly createUuid: () => string,
  ) {
    this.log = this.createLog();
  }

  get isBehind(): boolean {
    return this.cursor < this.latestRev;
  }

  /** Must complete before any other method is called. */
  async loadFromDisk(): Promise<void> {
    this.room = ROOM_FORMAT.parse(await this.storage.readItem(getRoomKeys(this.code).room));
    const { strokes, cursor } = await this.log.readStrokes(this.room?.seat ?? null);
    this.strokes = strokes;
    this.cursor = this.savedCursor = cursor;
    this.latestRev = Math.max(cursor, this.room?.rev ?? 0);
  }

  /** True unless the copy is known to be of another seat. */
  matchesSeat(seat: string): boolean {
    return this.room === null || this.room.seat === seat;
  }

  /** A new seat clears the copy, because each stroke's `mine` is relative to the seat. */
  applyRoom(room: Room): void {
    if (!this.matchesSeat(room.seat)) {
      this.events.emit('newSeat', room.seat);
      void this.clear();
    }
    this.room = room;
    void this.storage.writeItem(getRoomKeys(this.code).room, ROOM_FORMAT.serialize(room));
    this.commitChange([], room.rev);
  }

  applyStroke(stroke: Stroke): void {
    if (!this.isBehind && stroke.rev === this.cursor + 1) this.cursor = stroke.rev;
    this.commitChange([stroke], stroke.rev);
  }

  applyStatus(strokeId: string, status: Stroke['status'], rev: number): void {
    const stroke = this.strokes.get(strokeId);
    if (stroke) this.applyStroke({ ...stroke, status, rev });
    else this.commitChange([], rev);
  }

  /** `page` must have been requested from a rev at or below the cursor. */
  applyPage(page: StrokePage): void {
    this.cursor = Math.max(this.cursor, page.rev);
    this.commitChange(page.strokes, page.more ? page.rev + 1 : page.rev);
  }

  /** Deletes everything that is stored under the room's keys. */
  clear(): Promise<void> {
    const strokeIds = [...this.strokes.keys()];
    const deletion = this.storage.deleteByPrefix(getRoomKeys(this.code).prefix);
    this.room = null;
    this.log = this.createLog();
    this.strokes.clear();
    this.unsavedStrokeIds.clear();
    this.cursor = this.savedCursor = 0;
    this.generation++;
    this.events.emit('change', strokeIds);
    return deletion;
  }

  /** Resolves when the changes applied so far are on disk, or their write has failed. */
  waitUntilSaved(): Promise<void> {
    return this.lastSave;
  }

  private commitChange(strokes: readonly Stroke[], rev: number): void {
    this.latestRev = Math.max(this.latestRev, rev);
    for (const stroke of strokes) {
      mergeStroke(this.strokes, stroke);
      this.unsavedStrokeIds.add(stroke.id);
    }
    // Changes that arrive during a write share the next segment.
    if (!this.isSaveQueued) this.lastSave = this.lastSave.then(() => this.saveChanges());
    this.isSaveQueued = true;
    const strokeIds = strokes.map((stroke) => stroke.id);
    this.events.emit('change', strokeIds);
  }

  private async saveChanges(): Promise<void> {
    const { savedCursor, cursor } = this;
    const strokes = [...this.unsavedStrokeIds].flatMap((id) => this.strokes.get(id) ?? []);
    this.isSaveQueued = false;
    this.unsavedStrokeIds.clear();
    this.savedCursor = cursor;
    if (strokes.length === 0 && cursor === savedCursor) return;
    await this.log.appendSegment(this.room?.seat ?? null, [savedCursor, cursor], strokes);
  }

  private createLog(): SegmentLog {
    return new SegmentLog(this.storage, this.createUuid, getRoomKeys(this.code).segmentPrefix);
  }
}
