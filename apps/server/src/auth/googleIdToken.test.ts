import { errors, generateKeyPair, SignJWT } from 'jose';
import { expect, it } from 'vitest';
import { verifyGoogleIdToken } from './googleIdToken';

it.each([new errors.JWKSTimeout(), new TypeError('fetch failed')])(
  'reports "%s" from the key set as a fault, not as a refusal',
  async (error) => {
    const { privateKey } = await generateKeyPair('RS256');
    const idToken = await new SignJWT().setProtectedHeader({ alg: 'RS256' }).sign(privateKey);
    const options = { keySet: () => Promise.reject(error), clientId: 'client-id' };
    await expect(verifyGoogleIdToken(idToken, 'nonce', options)).rejects.toBe(error);
  },
);
