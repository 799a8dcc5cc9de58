import { readImagePixels } from '@halfsies/ink';
import type { SkImage } from '@shopify/react-native-skia';
import { unpremultiplyPixels } from './unpremultiplyPixels';

/** The browser's copies of Skia images. An image is immutable, so it is copied once. */
export class TextureCache {
  private readonly textures = new Map<SkImage, OffscreenCanvas>();
  /** A live stroke replaces tiles on every frame, and Safari limits the memory of canvases that await collection. */
  private readonly pool: OffscreenCanvas[] = [];

  getTexture(image: SkImage): OffscreenCanvas {
    return this.textures.get(image) ?? this.uploadImage(image);
  }

  recycleTextures(isUnused: (image: SkImage) => boolean): void {
    for (const [image, texture] of this.textures) {
      if (!isUnused(image)) continue;
      this.textures.delete(image);
      this.pool.push(texture);
    }
  }

  clear(): void {
    this.recycleTextures(() => true);
    for (const texture of this.pool.splice(0)) texture.width = 0;
  }

  private uploadImage(image: SkImage): OffscreenCanvas {
    const { width, height, data } = readImagePixels(image);
    const texture = this.pool.pop() ?? new OffscreenCanvas(width, height);
    if (texture.width !== width || texture.height !== height) Object.assign(texture, { width, height });
    texture.getContext('2d')?.putImageData(new ImageData(unpremultiplyPixels(data), width), 0, 0);
    this.textures.set(image, texture);
    return texture;
  }
}
