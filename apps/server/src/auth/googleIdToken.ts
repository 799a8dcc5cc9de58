import { errors, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { z } from 'zod';
import { RequestError } from '../lib/errors';
import { computeSha256Hex } from '../lib/sha256';

export const GOOGLE_KEY_SET_URL = 'https://www.googleapis.com/oauth2/v3/certs';

const GOOGLE_ISSUERS = ['https://accounts.google.com', 'accounts.google.com'];
const CLOCK_TOLERANCE_SECONDS = 30;
/** These mean that the key set could not be fetched, which says nothing about the token. */
const KEY_SET_ERROR_CODES = [errors.JOSEError.code, errors.JWKSTimeout.code, errors.JWKSInvalid.code];

const claimsSchema = z.object({
  sub: z.string().regex(/^\P{Other}{1,255}$/u),
  nonce: z.string(),
  name: z.string().catch(''),
});

export type GoogleIdentity = { subject: string; name: string };
type VerifierOptions = { keySet: JWTVerifyGetKey; clientId: string };

async function verifyClaims(idToken: string, { keySet, clientId }: VerifierOptions): Promise<unknown> {
  try {
    const { payload } = await jwtVerify(idToken, keySet, {
      algorithms: ['RS256'],
      issuer: GOOGLE_ISSUERS,
      audience: clientId,
      requiredClaims: ['exp'],
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    });
    return payload;
  } catch (error) {
    const isTokenInvalid = error instanceof errors.JOSEError && !KEY_SET_ERROR_CODES.includes(error.code);
    throw isTokenInvalid ? new RequestError('sign_in_failed') : error;
  }
}

/** The token's nonce claim must be the SHA-256 of `nonceSecret`, so an intercepted token alone is useless. */
export async function verifyGoogleIdToken(
  idToken: string,
  nonceSecret: string,
  options: VerifierOptions,
): Promise<GoogleIdentity> {
  const { data: claims } = claimsSchema.safeParse(await verifyClaims(idToken, options));
  if (claims?.nonce !== computeSha256Hex(nonceSecret)) throw new RequestError('sign_in_failed');
  return { subject: claims.sub, name: claims.name };
}
