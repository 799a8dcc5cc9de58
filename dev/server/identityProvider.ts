import { createLocalJWKSet, exportJWK, generateKeyPair, SignJWT, type JWTPayload } from 'jose';

export const DEV_CLIENT_ID = 'halfsies-dev.apps.googleusercontent.com';

const ALGORITHM = 'RS256';
const TOKEN_LIFETIME_SECONDS = 3_600;

export type IdentityProvider = Awaited<ReturnType<typeof createIdentityProvider>>;

/** Stands in for Google: signs ID tokens of the same form with a key that lives only in this process. */
export async function createIdentityProvider(clientId = DEV_CLIENT_ID) {
  const { publicKey, privateKey } = await generateKeyPair(ALGORITHM);
  return {
    keySet: createLocalJWKSet({ keys: [await exportJWK(publicKey)] }),

    /** `claims` may override the issuer, audience and times. */
    signIdToken(claims: JWTPayload): Promise<string> {
      const iat = Math.floor(Date.now() / 1000);
      const standardClaims = {
        iss: 'https://accounts.google.com',
        aud: clientId,
        iat,
        exp: iat + TOKEN_LIFETIME_SECONDS,
      };
      return new SignJWT({ ...standardClaims, ...claims }).setProtectedHeader({ alg: ALGORITHM }).sign(privateKey);
    },
  };
}
