import type { Page } from '@playwright/test';

/**
 * From the next page load, the app's files load but its API and sockets fail, as for an installed app without a network.
 * Returns a function that restores them.
 */
export async function blockApi(page: Page): Promise<() => void> {
  let isBlocked = true;
  await page.route(
    ({ pathname }) => /^\/(rooms|me|health)\b/.test(pathname),
    (route) => (isBlocked ? route.abort() : route.continue()),
  );
  await page.routeWebSocket(/socket\.io/, (socket) => (isBlocked ? socket.close() : void socket.connectToServer()));
  return () => {
    isBlocked = false;
  };
}
