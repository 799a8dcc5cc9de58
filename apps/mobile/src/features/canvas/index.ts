export type { CanvasSheetName } from './model/sheets';
export { BrushSheet } from './ui/BrushSheet';
export { CanvasScreen } from './ui/CanvasScreen';
