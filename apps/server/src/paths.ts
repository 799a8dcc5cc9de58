import { fileURLToPath } from 'node:url';

// src/ and the bundle's dist/ are siblings, so these relative paths hold for both.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DEFAULT_WEB_ROOT = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
