import type { VisibleStroke } from '../types';

/** One zone's visible strokes, sorted by paint order. */
export class PaintList {
  private readonly orders: number[] = [];
  private readonly strokes: VisibleStroke[] = [];
  private snapshot: readonly VisibleStroke[] | null = null;

  /** Returns an immutable list, which is the same object until the sequence of strokes changes. */
  getSnapshot(): readonly VisibleStroke[] {
    return (this.snapshot ??= this.strokes.slice());
  }

  /** `order` must not be lower than any order in the list. */
  appendStroke(stroke: VisibleStroke, order: number): void {
    this.orders.push(order);
    this.strokes.push(stroke);
    this.snapshot = null;
  }

  insertStroke(stroke: VisibleStroke, order: number): void {
    const index = this.findUpperBound(order);
    this.orders.splice(index, 0, order);
    this.strokes.splice(index, 0, stroke);
    this.snapshot = null;
  }

  /** Returns the index that `stroke` had. */
  removeStroke(stroke: VisibleStroke, order: number): number {
    const index = this.strokes.lastIndexOf(stroke, this.findUpperBound(order) - 1);
    this.orders.splice(index, 1);
    this.strokes.splice(index, 1);
    this.snapshot = null;
    return index;
  }

  /** Keeps the snapshot if `stroke` keeps its index, as it usually does when the server assigns its order. */
  moveStroke(stroke: VisibleStroke, previousOrder: number, order: number): void {
    const { snapshot } = this;
    const previousIndex = this.removeStroke(stroke, previousOrder);
    this.insertStroke(stroke, order);
    if (this.strokes[previousIndex] === stroke) this.snapshot = snapshot;
  }

  /** Returns the index of the first stroke whose order is greater than `order`. */
  private findUpperBound(order: number): number {
    let low = 0;
    let high = this.orders.length;
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((this.orders[middle] ?? 0) <= order) low = middle + 1;
      else high = middle;
    }
    return low;
  }
}
