import { describe, expect, it } from 'vitest';
import { startFileServer } from './fixtures';
import { createWebRoot, INDEX_HTML, WASM_CONTENT, WASM_FILE_NAME } from './webRoot';

const environment = {
  CORS_ORIGINS: 'https://allowed.example',
  SENTRY_ORIGIN: 'https://sentry.example',
  METRICS_TOKEN: 'metrics-token-for-tests',
  APPLE_TEAM_ID: 'ABCDE12345',
  ANDROID_CERT_FINGERPRINTS: Array(32).fill('AB').join(':'),
};
const server = await startFileServer({ webRoot: await createWebRoot(), environment });

const fetchPath = (path: string, headers = {}, method = 'GET') => fetch(server.url + path, { method, headers });

describe('pages', () => {
  it.each(['/', '/sign-in', '/settings', '/privacy', '/auth/return', '/canvas/blue-owl-17/replay'])(
    'serves the app at %s',
    async (path) => {
      const response = await fetchPath(path);
      expect(await response.text()).toBe(INDEX_HTML);
      expect(response.headers.get('cache-control')).toBe('no-cache');
    },
  );

  it('serves the same preview for an existing room as for any other invite link', async () => {
    const { code } = await (await server.signIn('Ada')).createRoom();
    const html = await (await fetchPath(`/room/${code}`)).text();
    expect(html).toContain('<meta property="og:title" content="Draw with me on Halfsies" />');
    expect(await (await fetchPath('/room/%22%3E%3Cscript%3E')).text()).toBe(html);
  });

  it('answers a missing asset with 404', async () => {
    const response = await fetchPath('/missing.js');
    expect([response.status, await response.json()]).toMatchObject([404, { code: 'not_found' }]);
  });

  it('answers a navigation to an unknown route with the app and 404', async () => {
    const response = await fetchPath('/unknown', { accept: 'text/html' });
    expect([response.status, await response.text()]).toEqual([404, INDEX_HTML]);
  });

  it('serves nothing above the web root', async () => {
    expect((await fetchPath('/..%2Foutside.txt')).status).toBeOneOf([400, 404]);
  });
});

describe('assets', () => {
  it.each(['br', 'gzip'])('serves the precompressed %s file', async (encoding) => {
    const response = await fetchPath(`/${WASM_FILE_NAME}`, { 'accept-encoding': encoding });
    expect(Object.fromEntries(response.headers)).toMatchObject({
      'content-encoding': encoding,
      'content-type': 'application/wasm',
      vary: expect.stringMatching(/accept-encoding/i),
    });
    expect(await response.text()).toBe(WASM_CONTENT);
  });

  it.each([
    [WASM_FILE_NAME, 'public, max-age=31536000, immutable'],
    ['icon.png', 'no-cache'],
  ])('serves %s with "%s"', async (fileName, cacheControl) => {
    expect((await fetchPath(`/${fileName}`)).headers.get('cache-control')).toBe(cacheControl);
  });
});

describe('headers', () => {
  it('allows WebAssembly and Sentry, but no inline or foreign script', async () => {
    const directives = (await fetchPath('/')).headers.get('content-security-policy').split(';');
    expect(directives).toContain("script-src 'self' 'wasm-unsafe-eval'");
    expect(directives).toContainEqual(expect.stringMatching(/^connect-src .* https:\/\/sentry\.example$/));
  });

  it("keeps the sign-in popup's opener", async () => {
    expect((await fetchPath('/auth/return')).headers.has('cross-origin-opener-policy')).toBe(false);
  });

  it.each([
    ['https://allowed.example', 'https://allowed.example'],
    ['https://other.example', null],
  ])('answers a preflight from %s with the origin %s', async (origin, expectedOrigin) => {
    const { headers } = await fetchPath('/me', { origin, 'access-control-request-method': 'DELETE' }, 'OPTIONS');
    expect(headers.get('access-control-allow-origin')).toBe(expectedOrigin);
    expect(headers.get('access-control-allow-methods')).toContain('PATCH, DELETE');
  });
});

describe('app links', () => {
  it('associates invite links with the iOS app', async () => {
    const { applinks } = await (await fetchPath('/.well-known/apple-app-site-association')).json();
    expect(applinks.details).toEqual([{ appIDs: ['ABCDE12345.app.halfsies'], components: [{ '/': '/room/*' }] }]);
  });

  it('associates the host with the Android app', async () => {
    const [{ target }] = await (await fetchPath('/.well-known/assetlinks.json')).json();
    expect(target).toMatchObject({
      package_name: 'app.halfsies',
      sha256_cert_fingerprints: [environment.ANDROID_CERT_FINGERPRINTS],
    });
  });
});

describe('GET /metrics', () => {
  it.each([{}, { authorization: 'Bearer wrong' }])('answers the headers %o with 401', async (headers) => {
    expect((await fetchPath('/metrics', headers)).status).toBe(401);
  });

  it('labels requests by route pattern', async () => {
    await fetchPath('/rooms/blue-owl-17/strokes');
    const response = await fetchPath('/metrics', { authorization: `Bearer ${environment.METRICS_TOKEN}` });
    expect(await response.text()).toContain('route="/rooms/:code/strokes"');
  });
});
