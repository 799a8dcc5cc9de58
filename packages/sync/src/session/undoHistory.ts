import type { Room, StatusChange } from '@halfsies/shared';
import type { Outbox } from '../outbox/outbox';
import type { Picture } from '../picture/picture';
import type { DeviceStorage } from '../storage/deviceStorage';
import { getRoomKeys, REDO_STACK_FORMAT } from '../storage/formats';

/** Undo and redo of the user's own strokes. The picture serves as the undo stack; the redo stack is kept on disk. */
export class UndoHistory {
  private redoStack: string[] = [];

  constructor(
    private readonly code: string,
    private readonly picture: Picture,
    private readonly outbox: Outbox,
    private readonly storage: DeviceStorage,
  ) {}

  async loadRedoStack(): Promise<void> {
    this.redoStack = REDO_STACK_FORMAT.parse(await this.storage.readItem(getRoomKeys(this.code).redoStack)) ?? [];
  }

  canUndo(room: Room): boolean {
    return this.findUndoStrokeId(room) !== undefined;
  }

  canRedo(): boolean {
    return this.findRedoStrokeId() !== undefined;
  }

  undo(room: Room): void {
    const strokeId = this.findUndoStrokeId(room);
    if (strokeId === undefined) return;
    this.setRedoStack([...this.redoStack, strokeId]);
    this.changeStatus(room, strokeId, 'undone');
  }

  redo(room: Room): void {
    const strokeId = this.findRedoStrokeId();
    if (strokeId === undefined) return;
    this.setRedoStack(this.redoStack.slice(0, this.redoStack.lastIndexOf(strokeId)));
    this.changeStatus(room, strokeId, 'done');
  }

  clearRedoStack(): void {
    if (this.redoStack.length > 0) this.setRedoStack([]);
  }

  /** A zone has one seat at a time, so if its top stroke is not the user's, none is. */
  private findUndoStrokeId({ zone }: Room): string | undefined {
    const strokeId = this.picture.getStrokes()[zone].at(-1)?.id;
    return strokeId !== undefined && this.picture.getStroke(strokeId)?.isMine ? strokeId : undefined;
  }

  /** Skips strokes that another device has redone, that the server refused or that belong to an earlier seat. */
  private findRedoStrokeId(): string | undefined {
    return this.redoStack.findLast((strokeId) => {
      const resolved = this.picture.getStroke(strokeId);
      return resolved?.isMine && !resolved.isVisible;
    });
  }

  private changeStatus({ code, seat }: Room, id: string, status: StatusChange['status']): void {
    this.outbox.addChange(seat, { name: 'stroke:status', payload: { code, id, status } });
  }

  private setRedoStack(redoStack: string[]): void {
    this.redoStack = redoStack;
    void this.storage.writeItem(getRoomKeys(this.code).redoStack, REDO_STACK_FORMAT.serialize(redoStack));
  }
}
