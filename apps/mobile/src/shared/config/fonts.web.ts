import bold from 'galmuri/dist/Galmuri11-Bold.woff2';
import regular from 'galmuri/dist/Galmuri11.woff2';
import { FONT_FAMILIES } from './theme';

export const FONT_ASSETS = { [FONT_FAMILIES.regular]: regular, [FONT_FAMILIES.bold]: bold };
