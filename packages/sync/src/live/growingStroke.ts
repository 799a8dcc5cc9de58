import { PointEncoder, type StrokeContent } from '@halfsies/shared';
import type { LiveStroke } from '../types';

/** A live stroke whose `content.points` grow in place. */
export class GrowingStroke extends PointEncoder implements LiveStroke {
  readonly content: StrokeContent;
  isStalled = false;

  constructor({ id, zone, brush, color, size, opacity, seed }: Omit<StrokeContent, 'points'>) {
    super();
    this.content = { id, zone, brush, color, size, opacity, seed, points: this.points };
  }

  get tipX(): number {
    return this.lastX;
  }

  get tipY(): number {
    return this.lastY;
  }
}
