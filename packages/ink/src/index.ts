export type * from './types';
export { getBrushOpacity } from './brushes';
export { withPremultipliedSurfaces } from './raster/withPremultipliedSurfaces';
export { createPictureRenderer } from './scene/createPictureRenderer';
export { createScene } from './scene/createScene';
export { drawBrushPreview } from './scene/drawBrushPreview';
export { NEON_GROUND_COLOR, PAPER_COLOR } from './scene/ground';
export * from './input';
export * from './replay';
