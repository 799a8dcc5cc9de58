import { AuthRequest, Prompt, ResponseType } from 'expo-auth-session';
import { CryptoDigestAlgorithm, digestStringAsync, randomUUID } from 'expo-crypto';
import { openAuthSessionAsync } from 'expo-web-browser';
import type { Services } from '#shared/model';
import { useSignInStore, type SignInAttempt } from '../model/signIn';
import { getRedirectUrls } from './authWindow';

function createAuthRequest({ clientId, redirectUri, state }: SignInAttempt, extraParams?: { nonce: string }) {
  return new AuthRequest({
    clientId,
    redirectUri,
    state,
    extraParams,
    responseType: ResponseType.IdToken,
    scopes: ['openid', 'profile'],
    prompt: Prompt.SelectAccount,
    usePKCE: false,
  });
}

/** Opens Google's page. Returns the URL that it returned with, or null if the user closed it. */
export async function promptForSignIn(services: Services, clientId: string): Promise<string | null> {
  const { redirectUri, returnUrl } = getRedirectUrls(services.serverUrl);
  const attempt = { clientId, redirectUri, state: randomUUID(), nonceSecret: randomUUID() };
  await useSignInStore.setState({ attempt });

  // Google receives only the secret's hash, so an intercepted ID token cannot be exchanged for a session.
  const nonce = await digestStringAsync(CryptoDigestAlgorithm.SHA256, attempt.nonceSecret);
  const url = await createAuthRequest(attempt, { nonce }).makeAuthUrlAsync(services);
  const result = await openAuthSessionAsync(url, returnUrl);
  return result.type === 'success' ? result.url : null;
}

/**
 * Ends the pending attempt and returns its credentials. Returns null if the user declined, or if no attempt is pending:
 * Android delivers the same URL twice, as the browser's result and as a deep link.
 */
export function consumeReturnUrl(url: string): { idToken: string; nonce: string } | null {
  const { attempt } = useSignInStore.getState();
  if (!attempt) return null;

  const result = createAuthRequest(attempt).parseReturnUrl(url);
  const errorCode = result.type === 'error' ? result.error?.code : undefined;
  // A URL with another state is not this attempt's result, which may still arrive.
  if (errorCode !== 'state_mismatch') useSignInStore.setState({ attempt: null });
  if (errorCode === 'access_denied') return null;
  if (result.type !== 'success' || !result.params.id_token) {
    throw new Error(`The return URL holds no valid id_token (result type: ${result.type})`);
  }
  return { idToken: result.params.id_token, nonce: attempt.nonceSecret };
}
