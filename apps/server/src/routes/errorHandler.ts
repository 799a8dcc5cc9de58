import type { ErrorCode } from '@halfsies/shared';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { createPayloadError, RequestError } from '../lib/errors';

const STATUS_BY_ERROR_CODE: Record<ErrorCode, number> = {
  invalid_payload: 400,
  invalid_room_code: 400,
  unauthorized: 401,
  sign_in_failed: 401,
  host_only: 403,
  not_stroke_author: 403,
  removed_from_room: 403,
  wrong_zone: 403,
  not_found: 404,
  not_a_member: 404,
  room_not_found: 404,
  stroke_not_found: 404,
  room_full: 409,
  saved_color_limit: 409,
  zone_full: 409,
  room_closed: 410,
  payload_too_large: 413,
  rate_limited: 429,
  too_many_joins: 429,
  too_many_rooms: 429,
  unavailable: 503,
};

function convertToRequestError(error: FastifyError): RequestError {
  if (error instanceof RequestError) return error;
  const [issue] = error.validation ?? [];
  if (issue?.instancePath === '/code') return new RequestError('invalid_room_code');
  if (issue) return createPayloadError(issue.instancePath.slice(1), issue.message ?? issue.keyword);
  if (error.statusCode === 413) return new RequestError('payload_too_large');
  if (error.statusCode !== undefined && error.statusCode < 500) return createPayloadError('request', error.message);
  return new RequestError('unavailable');
}

/** Answers every failure, including Fastify's own, as `{code, message}`. */
export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const requestError = convertToRequestError(error);
  if (requestError.code === 'unavailable') request.log.error({ err: error }, 'Request failed');
  reply.code(STATUS_BY_ERROR_CODE[requestError.code]).send(requestError.toBody());
}

export function throwNotFound(): never {
  throw new RequestError('not_found');
}
