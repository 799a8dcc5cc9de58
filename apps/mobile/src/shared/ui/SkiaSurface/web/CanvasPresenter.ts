import { hasOverlap, intersectRects, type Size } from '@halfsies/ink';
import type { Rect } from '@halfsies/shared';
import { PixelRatio } from 'react-native';
import type { DrawFrame } from '../types';
import { findDamage, recordQuads, type Quad } from './quads';
import { TextureCache } from './TextureCache';

/** Shows frames on a 2D canvas, and repaints only the parts that changed. */
export class CanvasPresenter {
  private readonly context: CanvasRenderingContext2D;
  private readonly textures = new TextureCache();
  private quads: readonly Quad[] = [];

  constructor(private readonly canvas: HTMLCanvasElement) {
    const context = canvas.getContext('2d');
    if (!context) throw new Error('The browser could not create a 2D context');
    this.context = context;
  }

  presentFrame(size: Size, draw: DrawFrame): void {
    this.resizeCanvas(size);
    this.updateQuads(recordQuads(draw));
    // A browser that is short of graphics memory discards its canvases, and later restores them empty.
    this.canvas.oncontextrestored = () => {
      this.releasePixels();
      this.presentFrame(size, draw);
    };
  }

  dispose(): void {
    this.canvas.oncontextrestored = null;
    this.releasePixels();
  }

  private releasePixels(): void {
    this.textures.clear();
    this.resizeCanvas({ width: 0, height: 0 });
  }

  private resizeCanvas(size: Size): void {
    const width = PixelRatio.getPixelSizeForLayoutSize(size.width);
    const height = PixelRatio.getPixelSizeForLayoutSize(size.height);
    if (this.canvas.width === width && this.canvas.height === height) return;
    Object.assign(this.canvas, { width, height });
    this.quads = [];
  }

  private updateQuads(quads: readonly Quad[]): void {
    const sources = new Set(quads.map((quad) => quad.source));
    this.textures.recycleTextures((image) => !sources.has(image));
    for (const damage of findDamage(this.quads, quads)) {
      this.context.clearRect(damage.x, damage.y, damage.width, damage.height);
      for (const quad of quads) {
        if (hasOverlap(quad.clip, damage)) this.paintQuad({ ...quad, clip: intersectRects(quad.clip, damage) });
      }
    }
    this.quads = quads;
  }

  private paintQuad({ source, rect, clip, isRepeated, needsMipmap }: Quad): void {
    if (typeof source === 'string') return this.fillRect(clip, source);
    const texture = this.textures.getTexture(source);
    if (isRepeated) return this.fillRect(clip, this.createPattern(texture, rect));
    const { context } = this;
    context.save();
    context.beginPath();
    context.rect(clip.x, clip.y, clip.width, clip.height);
    context.clip();
    context.imageSmoothingQuality = needsMipmap ? 'medium' : 'low';
    context.drawImage(texture, rect.x, rect.y, rect.width, rect.height);
    context.restore();
  }

  private fillRect({ x, y, width, height }: Rect, style: string | CanvasPattern): void {
    this.context.fillStyle = style;
    this.context.fillRect(x, y, width, height);
  }

  private createPattern(texture: OffscreenCanvas, { x, y, width, height }: Rect): CanvasPattern {
    const pattern = this.context.createPattern(texture, 'repeat');
    if (!pattern) throw new Error(`The browser could not create a ${texture.width}×${texture.height} pattern`);
    pattern.setTransform(new DOMMatrix().translate(x, y).scale(width / texture.width, height / texture.height));
    return pattern;
  }
}
