import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { Config } from '../../apps/server/src/config';
import { renderHtmlPage } from '../../apps/server/src/lib/htmlPage';
import { computeSha256Hex } from '../../apps/server/src/lib/sha256';
import type { App } from '../../apps/server/src/routes/types';
import { ACCOUNT_PICKER_PAGE } from './accountPickerPage';
import { createAuthorizationRequestSchema, type AuthorizationRequest } from './authorizationRequest';
import type { IdentityProvider } from './identityProvider';

const HTML_CONTENT_TYPE = 'text/html; charset=utf-8';
const SUBJECT_LENGTH = 21;

const idTokenRequestSchema = z.object({ sub: z.string(), name: z.string().nullish(), nonce: z.string().optional() });
const pickerFormSchema = z.object({ name: z.string().optional() });

/** Builds the redirect to the app. Without a `name`, the user cancelled. */
async function buildRedirectUrl(provider: IdentityProvider, request: AuthorizationRequest, name?: string) {
  const fragment = new URLSearchParams(request.state === undefined ? {} : { state: request.state });
  if (name === undefined) {
    fragment.set('error', 'access_denied');
  } else {
    const sub = computeSha256Hex(name).slice(0, SUBJECT_LENGTH);
    const profile = request.scope.includes('profile') ? { name } : {};
    fragment.set('id_token', await provider.signIdToken({ sub, nonce: request.nonce, ...profile }));
  }
  return `${request.redirect_uri}#${fragment.toString()}`;
}

/** Like Google, shows an error page instead of redirecting an invalid request. */
function sendErrorPage(error: FastifyError, _request: FastifyRequest, reply: FastifyReply): void {
  const reason = error.validation?.[0]?.message ?? 'invalid_request';
  reply
    .code(400)
    .type(HTML_CONTENT_TYPE)
    .send(renderHtmlPage('Access blocked', `<h1>Access blocked</h1><p>${reason}</p>`));
}

export function registerProviderRoutes(app: App, config: Config, provider: IdentityProvider): void {
  app.post('/dev/id-token', { schema: { body: idTokenRequestSchema } }, async ({ body }) => ({
    idToken: await provider.signIdToken(body),
  }));

  // A child scope, so that the product's routes still accept only JSON.
  app.register((scope: App, _options, done) => {
    scope.addContentTypeParser('application/x-www-form-urlencoded', { parseAs: 'string' }, (_request, body, onParsed) =>
      onParsed(null, Object.fromEntries(new URLSearchParams(body.toString()))),
    );
    const querystring = createAuthorizationRequestSchema(config);
    // The product's policy forbids form submissions.
    const options = { helmet: { contentSecurityPolicy: false }, errorHandler: sendErrorPage };

    scope.get('/dev/authorize', { ...options, schema: { querystring } }, (_request, reply) =>
      reply.type(HTML_CONTENT_TYPE).send(ACCOUNT_PICKER_PAGE),
    );
    scope.post(
      '/dev/authorize',
      { ...options, schema: { querystring, body: pickerFormSchema } },
      async (request, reply) => reply.redirect(await buildRedirectUrl(provider, request.query, request.body.name), 303),
    );
    done();
  });
}
