import type { Rect } from '@halfsies/shared';
import { measureDistance } from '../geometry/rect';
import { clipSegment } from './clipSegment';
import { stabilizeSample, type Sample, type StabilizerLevel } from './stabilizer';

type StrokeSink = { addPoint(x: number, y: number, time: number): void; finish(): void; cancel(): void };

type Options = {
  /** Where ink may go. */
  bounds: Rect;
  level: StabilizerLevel;
  beginStroke: (x: number, y: number) => StrokeSink | null;
};

/** Points are stored as integers, so shorter steps would only add rounding noise. */
const MIN_STEP_LENGTH = 2;

/** Turns the samples of one touch into strokes: stabilized, stopped at the bounds, and resumed on returning. */
export class StrokeTracer {
  private position: Sample;
  /** Stays open while the touch is out of bounds, so that it can still be cancelled. */
  private stroke: { sink: StrokeSink | null; startTime: number; lastPoint: Sample } | null = null;

  constructor(
    private readonly options: Options,
    start: Sample,
  ) {
    this.position = start;
    this.traceTo(start);
  }

  get hasEnteredBounds(): boolean {
    return this.stroke !== null;
  }

  addSample(input: Sample): void {
    this.traceTo(stabilizeSample(this.position, input, this.options.level));
  }

  /** Ends the line at `lastSample`, however far the stabilizer lags behind. */
  finish(lastSample: Sample): void {
    this.traceTo(lastSample, { isLast: true });
    this.stroke?.sink?.finish();
  }

  cancel(): void {
    this.stroke?.sink?.cancel();
  }

  private traceTo(next: Sample, { isLast = false } = {}): void {
    const segment = clipSegment(this.position, next, this.options.bounds);
    this.position = next;
    if (!segment) return;

    const { start, end, isEntering, isLeaving } = segment;
    if (!this.stroke || isEntering) {
      this.stroke?.sink?.finish();
      this.stroke = { sink: this.options.beginStroke(start.x, start.y), startTime: start.time, lastPoint: start };
    }

    const { sink, startTime, lastPoint } = this.stroke;
    const minStepLength = isLast || isLeaving ? 0 : MIN_STEP_LENGTH;
    if (measureDistance(lastPoint, end) <= minStepLength) return;
    sink?.addPoint(end.x, end.y, end.time - startTime);
    this.stroke.lastPoint = end;
  }
}
