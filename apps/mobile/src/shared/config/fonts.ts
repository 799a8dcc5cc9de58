import bold from 'galmuri/dist/Galmuri11-Bold.ttf';
import regular from 'galmuri/dist/Galmuri11.ttf';
import { FONT_FAMILIES } from './theme';

export const FONT_ASSETS = { [FONT_FAMILIES.regular]: regular, [FONT_FAMILIES.bold]: bold };
