import { decodeJwt } from 'jose';
import { expect, it } from 'vitest';
import { sendHttpRequest } from '../support/users';
import { startFileServer } from './fixtures';

const server = await startFileServer({ environment: { PUBLIC_URL: 'http://192.168.1.20:3000' } });
const { clientId } = (await sendHttpRequest(`${server.url}/auth/config`, 'GET')).body;
const REDIRECT_URI = 'http://localhost:8081/auth/return';

function buildAuthorizeUrl(overrides = {}) {
  const parameters = {
    client_id: clientId,
    redirect_uri: REDIRECT_URI,
    response_type: 'id_token',
    scope: 'openid profile',
    state: 'a&b',
    nonce: 'n',
    ...overrides,
  };
  const entries = Object.entries(parameters).filter(([, value]) => value !== undefined);
  return `${server.url}/dev/authorize?${new URLSearchParams(entries)}`;
}

async function submitPicker(form: Record<string, string>) {
  const response = await fetch(buildAuthorizeUrl(), {
    method: 'POST',
    body: new URLSearchParams(form),
    redirect: 'manual',
  });
  const [redirectUri, fragment] = response.headers.get('location').split('#');
  expect(redirectUri).toBe(REDIRECT_URI);
  return Object.fromEntries(new URLSearchParams(fragment));
}

it('returns the state and an ID token in the fragment', async () => {
  const fragment = await submitPicker({ name: 'Mina' });
  expect(fragment.state).toBe('a&b');
  expect(decodeJwt(fragment.id_token)).toMatchObject({ name: 'Mina', nonce: 'n', aud: clientId });
});

it('returns access_denied on Cancel', async () => {
  expect(await submitPicker({ cancel: 'true' })).toEqual({ state: 'a&b', error: 'access_denied' });
});

it.each(['http://192.168.1.20:8081/auth/return', 'http://192.168.1.20:3000/auth/handoff'])(
  'shows the picker for the LAN redirect URI %s',
  async (redirectUri) => {
    const response = await fetch(buildAuthorizeUrl({ redirect_uri: redirectUri }));
    expect(await response.text()).toContain('Choose an account');
    expect(response.headers.has('content-security-policy')).toBe(false);
  },
);

it.each([
  [{ client_id: 'other' }, 'invalid_client'],
  [{ redirect_uri: 'halfsies://auth/return' }, 'redirect_uri_mismatch'],
  [{ response_type: 'code' }, 'unsupported_response_type'],
  [{ scope: 'profile' }, 'invalid_scope'],
  [{ nonce: undefined }, 'nonce is required'],
  [{ code_challenge_method: 'S256' }, 'PKCE is not allowed'],
])('refuses %o with "%s"', async (overrides, expectedText) => {
  const response = await fetch(buildAuthorizeUrl(overrides));
  expect(response.status).toBe(400);
  expect(await response.text()).toContain(expectedText);
});
