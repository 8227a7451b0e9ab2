import { HTTP_STATUS_BY_ERROR_CODE, type ErrorResponse } from '@escape-room/contract';
import { commonText } from '@escape-room/i18n/server/common';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { isConnectionError } from '../database/isConnectionError';
import { hasSqlState } from '../database/sqlState';
import { sendMessagePage } from '../pages/sendMessagePage';
import { ApiError } from './ApiError';
import { getPageLanguage } from './requestLanguage';

/** Returns the part of the request that Fastify or a plugin refused before the route's handler. */
function getInvalidPartName({ code = '' }: Partial<FastifyError>): string {
  if (code === 'FST_ERR_CTP_INVALID_MEDIA_TYPE') return 'Content-Type';
  return code.startsWith('FST_ERR_CTP_') ? 'body' : 'url';
}

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) {
    const description = `must be at most ${request.routeOptions.bodyLimit} bytes`;
    return new ApiError('payload_too_large', `body ${description}`, {
      fieldErrors: { body: [description] },
    });
  }
  if (error.statusCode !== undefined && error.statusCode < 500) {
    return new ApiError('invalid_input', error.message, {
      fieldErrors: { [getInvalidPartName(error)]: [error.message] },
    });
  }
  if (hasSqlState(error, 'lockNotAvailable')) {
    return new ApiError('service_unavailable', 'database lock timeout');
  }
  if (isConnectionError(error)) {
    return new ApiError('service_unavailable', 'database connection failed');
  }
  return new ApiError('internal_error', `unexpected error in request ${request.id}`);
}

export function handleError(
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): void {
  const { code, message, fieldErrors, retryAfterSeconds } = convertToApiError(error, request);
  const statusCode = HTTP_STATUS_BY_ERROR_CODE[code];
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds !== undefined) reply.header('retry-after', retryAfterSeconds);
  reply.code(statusCode);
  // A browser sends this for a navigation, whose response a person reads.
  if (request.headers['sec-fetch-dest'] === 'document') {
    const { errorPages } = commonText[getPageLanguage(request)];
    sendMessagePage(reply, statusCode >= 500 ? errorPages.serverError : errorPages.clientError);
    return;
  }
  reply
    .type('application/json')
    .send({ error: { code, message, fieldErrors } } satisfies ErrorResponse);
}
