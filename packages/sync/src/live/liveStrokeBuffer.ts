import { pickStrokeContent, PointEncoder, type StrokeContent } from '@halfsies/shared';
import type { LiveStroke } from '../types';

/** A live stroke whose `content.points` grow in place. */
export class LiveStrokeBuffer extends PointEncoder implements LiveStroke {
  readonly content: StrokeContent;
  isStalled = false;

  constructor(header: Omit<StrokeContent, 'points'>) {
    super();
    this.content = pickStrokeContent({ ...header, points: this.points });
  }

  get tipX(): number {
    return this.lastX;
  }

  get tipY(): number {
    return this.lastY;
  }
}
