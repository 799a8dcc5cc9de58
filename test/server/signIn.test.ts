import { runInNewContext } from 'node:vm';
import { UnsecuredJWT } from 'jose';
import { describe, expect, it } from 'vitest';
import { computeSha256Hex } from '../../apps/server/src/lib/sha256';
import { createIdentityProvider, DEV_CLIENT_ID } from '../../dev/server/identityProvider';
import { connectSocket } from '../support/sockets';
import { sendHttpRequest } from '../support/users';
import { connectDevice, setSessionIdleDays, startFileServer } from './fixtures';

const server = await startFileServer();
const NONCE = 'nonce-secret';
const CLAIMS = { sub: 'subject-1', name: 'Ada', nonce: computeSha256Hex(NONCE) };

function postIdToken(idToken: string, nonce = NONCE) {
  return sendHttpRequest(`${server.url}/auth/google`, 'POST', { idToken, nonce });
}

async function postClaims(overrides: object, nonce?: string) {
  return postIdToken(await server.provider.signIdToken({ ...CLAIMS, ...overrides }), nonce);
}

describe('POST /auth/google', () => {
  const refusal = { status: 401, body: { code: 'sign_in_failed', message: 'Sign-in failed, try again' } };

  it.each(['https://accounts.google.com', 'accounts.google.com'])('accepts the issuer %s', async (iss) => {
    const { body } = await postClaims({ iss });
    expect(body).toEqual({ token: expect.any(String), user: { id: 'subject-1', displayName: 'Ada' } });
  });

  it.each([
    ['another issuer', { iss: 'https://example.com' }],
    ['another audience', { aud: 'other-client' }],
    ['an expiry in the past', { exp: 1_000 }],
    ['no expiry', { exp: undefined }],
    ['no nonce', { nonce: undefined }],
    ['no subject', { sub: undefined }],
    ['a NUL in the subject', { sub: 'a\0b' }],
  ])('refuses a token with %s', async (_description, overrides) => {
    expect(await postClaims(overrides)).toMatchObject(refusal);
  });

  it('refuses the nonce claim in place of its secret', async () => {
    expect(await postClaims({}, CLAIMS.nonce)).toMatchObject(refusal);
  });

  it('refuses a token signed by another key', async () => {
    const otherProvider = await createIdentityProvider();
    expect(await postIdToken(await otherProvider.signIdToken(CLAIMS))).toMatchObject(refusal);
  });

  it('refuses an unsigned token', async () => {
    const token = new UnsecuredJWT({ ...CLAIMS, iss: 'accounts.google.com', aud: DEV_CLIENT_ID });
    expect(await postIdToken(token.setExpirationTime('1h').encode())).toMatchObject(refusal);
  });

  it('names a user without a name claim "Artist"', async () => {
    const { body } = await postClaims({ sub: 'nameless', name: undefined });
    expect(body.user.displayName).toBe('Artist');
  });

  it('keeps a chosen name on the next sign-in', async () => {
    const user = await server.signIn('Ada');
    await user.request('PATCH', '/me', { displayName: 'Countess' });
    expect((await server.signIn('Ada', user.id)).displayName).toBe('Countess');
  });
});

describe('sessions', () => {
  it('stores only the hash of a token', async () => {
    const user = await server.signIn('Ada');
    const rows = await server.runSql('select token_hash from sessions where user_id = $1', [user.id]);
    expect(rows).toEqual([{ token_hash: computeSha256Hex(user.token) }]);
  });

  it.each([
    [89, 200],
    [91, 401],
  ])('answers a token unused for %i days with %i', async (dayCount, expectedStatus) => {
    const user = await server.signIn('Ada');
    await setSessionIdleDays(server, user.id, dayCount);
    expect((await user.request('GET', '/me')).status).toBe(expectedStatus);
  });

  it('restarts the expiry period on use', async () => {
    const user = await server.signIn('Ada');
    await setSessionIdleDays(server, user.id, 89);
    await user.request('GET', '/me');
    const query = `select 1 from sessions where user_id = $1 and last_used_at > now() - interval '1 day'`;
    expect(await server.runSql(query, [user.id])).toHaveLength(1);
  });

  it('revokes the token and closes its socket on sign-out', async () => {
    const user = await server.signIn('Ada');
    const device = await connectDevice(user);
    expect((await user.request('POST', '/auth/sign-out')).status).toBe(204);
    await device.waitForDisconnect();
    expect((await user.request('GET', '/me')).status).toBe(401);
    await expect(connectSocket(user)).rejects.toMatchObject({
      message: 'unauthorized',
      data: { code: 'unauthorized' },
    });
  });

  it("keeps the account's other sessions on sign-out", async () => {
    const phoneUser = await server.signIn('Ada');
    const tablet = await connectDevice(await server.signIn('Ada', phoneUser.id));
    await phoneUser.request('POST', '/auth/sign-out');
    expect(await tablet.sendEvent('room:leave', {})).toEqual({ ok: true });
  });

  it('closes the idle socket of an expired session', async () => {
    const user = await server.signIn('Ada');
    const device = await connectDevice(user);
    await setSessionIdleDays(server, user.id, 91);
    await device.waitForDisconnect();
    await expect(connectSocket(user)).rejects.toThrow('unauthorized');
  });
});

describe('GET /auth/handoff', () => {
  async function runHandoffScript(userAgent: string, hash: string) {
    const link = { href: '' };
    const location = { hash, href: '', replace: (url: string) => (location.href = url) };
    const script = await (await fetch(`${server.url}/auth/handoff.js`)).text();
    const document = { getElementById: () => link };
    runInNewContext(script, {
      URLSearchParams,
      location,
      document,
      navigator: { userAgent },
      history: { replaceState() {} },
    });
    expect(link.href).toBe(location.href);
    return location.href;
  }

  it.each(['iPhone', 'Macintosh'])('opens the custom scheme for the user agent %s', async (userAgent) => {
    expect(await runHandoffScript(userAgent, '#state=s&id_token=t')).toBe('halfsies://auth/return?state=s&id_token=t');
  });

  it('opens an intent whose package the fragment cannot change', async () => {
    expect(await runHandoffScript('Android', '#state=s#Intent;package=other;end')).toBe(
      'intent://auth/return?state=s%23Intent%3Bpackage%3Dother%3Bend#Intent;scheme=halfsies;package=app.halfsies;end',
    );
  });
});
