import { APP_ID } from '@halfsies/shared';
import type { App, RouteContext } from './types';

/** Serves the files that let iOS and Android open invite links in the installed app. */
export function registerAppLinkRoutes(app: App, { config }: RouteContext): void {
  const { APPLE_TEAM_ID: teamId, ANDROID_CERT_FINGERPRINTS: fingerprints } = config;

  app.get('/.well-known/apple-app-site-association', () => ({
    applinks: { details: teamId ? [{ appIDs: [`${teamId}.${APP_ID}`], components: [{ '/': '/room/*' }] }] : [] },
  }));

  app.get('/.well-known/assetlinks.json', () => {
    const target = { namespace: 'android_app', package_name: APP_ID, sha256_cert_fingerprints: fingerprints };
    return fingerprints.length > 0 ? [{ relation: ['delegate_permission/common.handle_all_urls'], target }] : [];
  });
}
