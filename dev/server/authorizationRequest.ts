import { z } from 'zod';
import type { Config } from '../../apps/server/src/config';

const PROMPT_PATTERN = /^(none|(consent|select_account)( (consent|select_account))?)$/;
const KNOWN_SCOPES = ['openid', 'profile', 'email'];

/** Google's rules for an ID token request. Each message starts with the error code that Google shows. */
export function createAuthorizationRequestSchema(config: Config) {
  const redirectUris = [
    `${config.PUBLIC_URL}/auth/handoff`,
    ...[config.PUBLIC_URL, ...config.CORS_ORIGINS].map((origin) => `${origin}/auth/return`),
  ];
  const pkceParameterSchema = z.never('invalid_request: PKCE is not allowed with response_type=id_token').optional();

  return z.object({
    client_id: z.literal(config.GOOGLE_CLIENT_ID, 'invalid_client: unknown client_id'),
    redirect_uri: z.enum(redirectUris, `redirect_uri_mismatch: expected one of ${redirectUris.join(', ')}`),
    response_type: z.literal('id_token', 'unsupported_response_type: expected id_token'),
    scope: z
      .string('invalid_request: scope is required')
      .transform((scope) => scope.split(' '))
      .refine(
        (scopes) => scopes.includes('openid') && scopes.every((scope) => KNOWN_SCOPES.includes(scope)),
        'invalid_scope: expected openid, and optionally profile and email',
      ),
    nonce: z.string('invalid_request: nonce is required with response_type=id_token').min(1),
    state: z.string().optional(),
    prompt: z.string().regex(PROMPT_PATTERN, 'invalid_request: unknown prompt').optional(),
    code_challenge: pkceParameterSchema,
    code_challenge_method: pkceParameterSchema,
  });
}

export type AuthorizationRequest = z.infer<ReturnType<typeof createAuthorizationRequestSchema>>;
