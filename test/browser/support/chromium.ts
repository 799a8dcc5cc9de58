import { fileURLToPath } from 'node:url';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** The output of `npm run build:web`. */
export const WEB_ROOT = process.env.WEB_ROOT ?? fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url));

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: ['--disable-background-networking', '--disable-component-update', '--disable-sync', '--disable-quic'],
};

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
