import { ERROR_MESSAGES, type ErrorBody, type ErrorCode } from '@halfsies/shared';

/** An expected refusal of a request or event. Every other error is treated as a transient fault. */
export class RequestError extends Error {
  constructor(
    readonly code: ErrorCode,
    message: string = ERROR_MESSAGES[code],
  ) {
    super(message);
  }

  toBody(): ErrorBody {
    return { code: this.code, message: this.message };
  }
}

/** `fieldPath` is empty when the payload as a whole is invalid. */
export function createPayloadError(fieldPath: string, reason: string): RequestError {
  return new RequestError(
    'invalid_payload',
    `${ERROR_MESSAGES.invalid_payload} (${fieldPath || 'payload'}: ${reason})`,
  );
}

/** A configuration or environment fault, whose message tells the operator what to change. */
export class StartupError extends Error {}

/** Returns the innermost `cause`. Drizzle wraps the driver's error, which holds the SQLSTATE. */
export function getRootCause(error: unknown): NodeJS.ErrnoException {
  if (!(error instanceof Error)) return new Error('A non-error value was thrown');
  return error.cause instanceof Error ? getRootCause(error.cause) : error;
}
