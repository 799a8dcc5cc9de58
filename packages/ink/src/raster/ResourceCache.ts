/** Holds the dabs of two people's widest neon at full zoom. */
const MAX_PIXEL_COUNT = 8_000_000;

/** Keeps generated textures by key. When they exceed `MAX_PIXEL_COUNT`, the next miss disposes of them all. */
export class ResourceCache<Resource extends { dispose(): void }> {
  private readonly resources = new Map<string, Resource>();
  private pixelCount = 0;

  getOrCreate(key: string, pixelCount: number, create: () => Resource): Resource {
    const cached = this.resources.get(key);
    if (cached) return cached;
    if (this.pixelCount > MAX_PIXEL_COUNT) this.dispose();
    const resource = create();
    this.resources.set(key, resource);
    this.pixelCount += pixelCount;
    return resource;
  }

  dispose(): void {
    this.resources.forEach((resource) => resource.dispose());
    this.resources.clear();
    this.pixelCount = 0;
  }
}
