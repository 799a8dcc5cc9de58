import { fileURLToPath } from 'node:url';
import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';
import which from 'which';

/** The output of `npm run build:web`. */
export const WEB_ROOT = process.env.WEB_ROOT ?? fileURLToPath(new URL('../../../apps/mobile/dist', import.meta.url));

/** Replaces Playwright's own list, because Chromium reads only the last `--disable-features`. */
const DISABLED_FEATURES = [
  // Hidden address bar pages, which cost a second of CPU per window.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Requests to other hosts.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
  // Input that is dropped after a navigation.
  'PaintHolding',
];

export const CHROMIUM_LAUNCH_OPTIONS: LaunchOptions = {
  executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
  args: [
    '--disable-background-networking',
    '--disable-component-update',
    '--disable-sync',
    '--disable-quic',
    `--disable-features=${DISABLED_FEATURES.join(',')}`,
  ],
};

export const PHONE_CONTEXT_OPTIONS: BrowserContextOptions = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
};
