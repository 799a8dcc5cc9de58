import type { Room, Stroke, StrokePage } from '@halfsies/shared';
import { createNanoEvents } from 'nanoevents';
import type { DeviceStorage } from '../storage/deviceStorage';
import { getRoomKeys, ROOM_FORMAT } from '../storage/formats';
import { isSameScope, type CopyScope } from './copyScope';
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
  /** Incremented when the scope changes, so that the response to an earlier request can be discarded. */
  generation = 0;

  private scope: CopyScope | null = null;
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
    const { scope, strokes, cursor } = await this.log.readStrokes(this.room?.seat);
    this.scope = scope ?? this.room;
    this.strokes = strokes;
    this.cursor = this.savedCursor = cursor;
    this.latestRev = this.room && isSameScope(this.room, this.scope) ? Math.max(cursor, this.room.rev) : cursor;
    // A stroke above the cursor shows that the revs in between are missing.
    for (const { rev } of strokes.values()) this.latestRev = Math.max(this.latestRev, rev);
  }

  /** True unless the copy is known to be of another seat. */
  matchesSeat(seat: string): boolean {
    return this.scope === null || this.scope.seat === seat;
  }

  applyRoom(room: Room): void {
    const removedIds = this.adoptScope(room);
    this.room = room;
    void this.storage.writeItem(getRoomKeys(this.code).room, ROOM_FORMAT.serialize(room));
    this.commitChange([], room.rev, removedIds);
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

  /** `afterRev` is the rev that `page` was requested from. */
  applyPage(page: StrokePage, afterRev: number): void {
    const removedIds = this.adoptScope(page);
    // A new scope resets the cursor, which leaves a gap before the page.
    if (afterRev <= this.cursor) this.cursor = Math.max(this.cursor, page.rev);
    this.commitChange(page.strokes, page.more ? page.rev + 1 : page.rev, removedIds);
  }

  /** Deletes everything that is stored under the room's keys. */
  clear(): Promise<void> {
    const strokeIds = [...this.strokes.keys()];
    const deletion = this.resetStrokes(getRoomKeys(this.code).prefix);
    this.room = null;
    this.events.emit('change', strokeIds);
    return deletion;
  }

  /** Resolves when the changes applied so far are on disk, or their write has failed. */
  waitUntilSaved(): Promise<void> {
    return this.lastSave;
  }

  /** A new seat clears the whole copy, and a new epoch only its strokes. Returns the ids of the removed strokes. */
  private adoptScope({ seat, epoch }: CopyScope): string[] {
    if (isSameScope({ seat, epoch }, this.scope)) return [];
    const { prefix, segmentPrefix } = getRoomKeys(this.code);
    const removedIds = this.scope ? [...this.strokes.keys()] : [];
    if (!this.matchesSeat(seat)) {
      this.events.emit('newSeat', seat);
      this.room = null;
      void this.resetStrokes(prefix);
    } else if (this.scope) {
      void this.resetStrokes(segmentPrefix);
    }
    this.scope = { seat, epoch };
    this.generation++;
    return removedIds;
  }

  /** Empties the copy in memory, and deletes the keys under `keyPrefix`. */
  private resetStrokes(keyPrefix: string): Promise<void> {
    this.scope = null;
    this.log = this.createLog();
    this.strokes.clear();
    this.unsavedStrokeIds.clear();
    this.cursor = this.savedCursor = this.latestRev = 0;
    this.generation++;
    return this.storage.deleteByPrefix(keyPrefix);
  }

  private commitChange(strokes: readonly Stroke[], rev: number, removedIds: readonly string[] = []): void {
    this.latestRev = Math.max(this.latestRev, rev);
    for (const stroke of strokes) {
      mergeStroke(this.strokes, stroke);
      this.unsavedStrokeIds.add(stroke.id);
    }
    // Changes that arrive during a write share the next segment.
    if (!this.isSaveQueued) this.lastSave = this.lastSave.then(() => this.saveChanges());
    this.isSaveQueued = true;
    this.events.emit('change', [...removedIds, ...strokes.map((stroke) => stroke.id)]);
  }

  private async saveChanges(): Promise<void> {
    const { scope, savedCursor, cursor } = this;
    this.isSaveQueued = false;
    if (!scope) return;
    const strokes = [...this.unsavedStrokeIds].flatMap((id) => this.strokes.get(id) ?? []);
    this.unsavedStrokeIds.clear();
    this.savedCursor = cursor;
    if (strokes.length === 0 && cursor === savedCursor) return;
    await this.log.appendSegment(scope, [savedCursor, cursor], strokes);
  }

  private createLog(): SegmentLog {
    return new SegmentLog(this.storage, this.createUuid, getRoomKeys(this.code).segmentPrefix);
  }
}
