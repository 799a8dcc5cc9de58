import { measureDistance, type Point, type ViewStep } from '@halfsies/ink';

export type Touch = Point & Readonly<{ id: number }>;

/** What a single touch does, from touch down to lift. */
export type TouchAction = { move(point: Point): void; finish(point: Point): void; cancel(): void };

type Handlers = {
  beginAction(point: Point): TouchAction | null;
  moveView(step: ViewStep): void;
  endViewGesture(): void;
};

type ActiveTouch = {
  action: TouchAction | null;
  touch: Touch;
  isStylus: boolean;
  startTime: number;
  pathLength: number;
};

/** A touch that is interrupted after this much time and distance was a deliberate line, which is kept. */
const MIN_DELIBERATE_DURATION_MS = 250;
const MIN_DELIBERATE_PATH_LENGTH = 24;
/** For this long after a stylus lands, the user is assumed to be holding it. */
const STYLUS_TIMEOUT_MS = 60_000;

function getMidpoint(first: Point, second: Point): Point {
  return { x: (first.x + second.x) / 2, y: (first.y + second.y) / 2 };
}

/** Decides what touches mean: one acts, two zoom and pan, and a stylus overrides all others. */
export class TouchRouter {
  /** The touches that count, in the order they began. A palm is never in here. */
  private readonly touches = new Map<number, Touch>();
  private active: ActiveTouch | null = null;
  private lastStylusTime = -Infinity;

  constructor(private readonly handlers: Handlers) {}

  handleDown(touch: Touch, isStylus: boolean): void {
    if (this.active?.isStylus) return;
    if (isStylus) {
      this.lastStylusTime = performance.now();
      // The palm landed first.
      this.cancelAction();
      this.touches.clear();
    } else {
      this.interruptAction();
    }
    this.touches.set(touch.id, touch);
    if (this.touches.size > 1) return;
    const action = this.handlers.beginAction(touch);
    this.active = { action, touch, isStylus, startTime: performance.now(), pathLength: 0 };
  }

  /** In a browser, a stylus that lands after the palm has the palm's pointer type, and is recognised once it moves. */
  handleStylusDetected(): void {
    const newestTouch = [...this.touches.values()].at(-1);
    if (newestTouch && this.touches.size > 1) this.handleDown(newestTouch, true);
  }

  handleMove(touch: Touch): void {
    const previous = this.touches.get(touch.id);
    if (!previous) return;
    this.touches.set(touch.id, touch);

    if (this.active) {
      this.active.touch = touch;
      this.active.pathLength += measureDistance(previous, touch);
      this.active.action?.move(touch);
      return;
    }
    const [other, ...rest] = [...this.touches.values()].filter(({ id }) => id !== touch.id);
    if (!other || rest.length > 0) return;
    this.handlers.moveView({
      from: getMidpoint(previous, other),
      to: getMidpoint(touch, other),
      zoomFactor: Math.max(measureDistance(touch, other), 1) / Math.max(measureDistance(previous, other), 1),
    });
  }

  handleUp(touch: Touch): void {
    if (!this.touches.delete(touch.id)) return;
    this.active?.action?.finish(touch);
    this.active = null;
    this.handlers.endViewGesture();
  }

  /** The system cancelled all touches. That is also how it rejects a palm, however far the palm has slid. */
  handleCancel(): void {
    const isHoldingStylus = performance.now() - this.lastStylusTime < STYLUS_TIMEOUT_MS;
    if (isHoldingStylus && !this.active?.isStylus) this.cancelAction();
    this.interruptTouches();
  }

  /** Ends all touches, and keeps a deliberate line. */
  interruptTouches(): void {
    this.interruptAction();
    this.touches.clear();
    this.handlers.endViewGesture();
  }

  private cancelAction(): void {
    this.active?.action?.cancel();
    this.active = null;
  }

  private interruptAction(): void {
    if (!this.active) return;
    const { action, touch, startTime, pathLength } = this.active;
    this.active = null;
    const isDeliberate =
      performance.now() - startTime >= MIN_DELIBERATE_DURATION_MS && pathLength >= MIN_DELIBERATE_PATH_LENGTH;
    if (isDeliberate) action?.finish(touch);
    else action?.cancel();
  }
}
