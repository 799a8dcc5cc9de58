import type {
  AlphaType,
  BlendMode,
  ClipOp,
  ColorType,
  FilterMode,
  MipmapMode,
  PaintStyle,
  PointMode,
  StrokeCap,
  StrokeJoin,
  TileMode,
} from '@shopify/react-native-skia';

// Importing Skia's enums as values would load its main module. The type checker verifies each number.
export const ALPHA_PREMULTIPLIED: AlphaType.Premul = 2;
export const BLEND_CLEAR: BlendMode.Clear = 0;
export const BLEND_SOURCE: BlendMode.Src = 1;
export const BLEND_SOURCE_IN: BlendMode.SrcIn = 5;
export const CAP_BUTT: StrokeCap.Butt = 0;
export const CAP_ROUND: StrokeCap.Round = 1;
export const CAP_SQUARE: StrokeCap.Square = 2;
export const CLIP_INTERSECT: ClipOp.Intersect = 1;
export const COLOR_RGBA: ColorType.RGBA_8888 = 4;
export const FILTER_LINEAR: FilterMode.Linear = 1;
export const FILTER_NEAREST: FilterMode.Nearest = 0;
export const JOIN_ROUND: StrokeJoin.Round = 1;
export const MIPMAP_LINEAR: MipmapMode.Linear = 2;
export const MIPMAP_NEAREST: MipmapMode.Nearest = 1;
export const MIPMAP_NONE: MipmapMode.None = 0;
export const POINT_MODE_POINTS: PointMode.Points = 0;
export const STYLE_STROKE: PaintStyle.Stroke = 1;
export const TILE_CLAMP: TileMode.Clamp = 0;
export const TILE_REPEAT: TileMode.Repeat = 1;
