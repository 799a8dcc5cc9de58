import type * as ReactNativeSkia from '@shopify/react-native-skia';
import { createRequiredContext } from './createRequiredContext';

export type SkiaModule = Pick<typeof ReactNativeSkia, 'Skia'>;

export const [SkiaContext, useSkia] = createRequiredContext<SkiaModule>('SkiaContext');
