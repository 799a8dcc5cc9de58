import { ERROR_MESSAGES, errorBodySchema, type ErrorBody } from '@halfsies/shared';
import type { ZodType } from 'zod';

const REQUEST_TIMEOUT_MS = 10_000;

const TIMEOUT_ERROR: ErrorBody = { code: 'timeout', message: 'Halfsies took too long to answer' };
const NETWORK_ERROR: ErrorBody = { code: 'network', message: 'Can’t reach Halfsies – check your connection' };
const UNAVAILABLE_ERROR: ErrorBody = { code: 'unavailable', message: ERROR_MESSAGES.unavailable };

/** A failed request. `message` is written for the user; `status` is absent if the API gave no answer. */
class RequestError extends Error {
  readonly code: string;
  readonly status: number | undefined;

  constructor({ code, message }: ErrorBody, status?: number) {
    super(message);
    this.code = code;
    this.status = status;
  }
}

export function isUnauthorized(error: unknown): boolean {
  return error instanceof RequestError && error.code === 'unauthorized';
}

/** False if the server has refused the request, so that repeating it would fail the same way. */
export function isRetryable(error: Error): boolean {
  const status = error instanceof RequestError ? error.status : undefined;
  return status === undefined || status >= 500;
}

export type RequestOptions<Result> = {
  method: 'GET' | 'POST' | 'PATCH' | 'DELETE';
  path: string;
  body?: object;
  responseSchema: ZodType<Result>;
};

async function fetchText(url: string, init: RequestInit): Promise<{ response: Response; text: string }> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), REQUEST_TIMEOUT_MS);
  try {
    const response = await fetch(url, { ...init, signal: controller.signal });
    const text = await response.text();
    // On Android, Expo's fetch resolves an aborted response with the part of the body that has arrived.
    if (controller.signal.aborted) throw new Error('The request was aborted before the end of the response body');
    return { response, text };
  } catch {
    throw new RequestError(controller.signal.aborted ? TIMEOUT_ERROR : NETWORK_ERROR);
  } finally {
    clearTimeout(timer);
  }
}

/** A proxy or a captive portal may answer in place of the API, so any body can be malformed. */
function parseBody<Result>(text: string, schema: ZodType<Result>): Result {
  try {
    return schema.parse(text === '' ? undefined : JSON.parse(text));
  } catch {
    throw new RequestError(UNAVAILABLE_ERROR);
  }
}

export async function sendRequest<Result>(
  serverUrl: string,
  token: string | undefined,
  { method, path, body, responseSchema }: RequestOptions<Result>,
): Promise<Result> {
  const headers: Record<string, string> = {};
  if (token) headers.Authorization = `Bearer ${token}`;
  if (body) headers['Content-Type'] = 'application/json';

  const { response, text } = await fetchText(serverUrl + path, { method, headers, body: JSON.stringify(body) });
  if (!response.ok) throw new RequestError(parseBody(text, errorBodySchema), response.status);
  return parseBody(text, responseSchema);
}
