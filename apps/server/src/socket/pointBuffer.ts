import { forEachPoint, PointEncoder, VALUES_PER_POINT, type EncodedPoints } from '@halfsies/shared';

const INITIAL_POINT_CAPACITY = 128;

/** The points of a live stroke. They are in a typed array, whose content the garbage collector never copies. */
export class PointBuffer {
  /** Absolute `x, y, t` triples. */
  private values = new Int32Array(INITIAL_POINT_CAPACITY * VALUES_PER_POINT);
  private valueCount = 0;

  get pointCount(): number {
    return this.valueCount / VALUES_PER_POINT;
  }

  /** `batch` must be clamped, so that its absolute values are 32-bit integers. */
  appendBatch(batch: EncodedPoints): void {
    this.reserveCapacity(this.valueCount + batch.length);
    forEachPoint(batch, (x, y, time) => {
      this.values[this.valueCount] = x;
      this.values[this.valueCount + 1] = y;
      this.values[this.valueCount + 2] = time;
      this.valueCount += VALUES_PER_POINT;
    });
  }

  encodePoints(): number[] {
    const { values } = this;
    const encoder = new PointEncoder();
    for (let offset = 0; offset < this.valueCount; offset += VALUES_PER_POINT) {
      encoder.appendPoint(values[offset] ?? 0, values[offset + 1] ?? 0, values[offset + 2] ?? 0);
    }
    return encoder.points;
  }

  private reserveCapacity(valueCount: number): void {
    if (valueCount <= this.values.length) return;
    const values = new Int32Array(2 * valueCount);
    values.set(this.values);
    this.values = values;
  }
}
