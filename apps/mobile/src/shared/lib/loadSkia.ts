import { Skia } from '@shopify/react-native-skia';
import type { SkiaModule } from './skiaContext';

export function loadSkia(): Promise<SkiaModule> {
  return Promise.resolve({ Skia });
}
