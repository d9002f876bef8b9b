import { createValidationError, DomainError, ERROR_STATUS_CODES } from '@throughline/domain/errors';
import { MAX_JSON_BODY_BYTES, MAX_UPLOAD_BYTES } from '@throughline/domain/limits';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { hasZodFastifySchemaValidationErrors } from 'fastify-type-provider-zod';

/** SQLSTATE classes 08, 53 and 57 (connection, resources, shutdown), a closed database, and socket errors. */
const UNAVAILABLE_CODE_PATTERN =
  /^(08|53|57|55000|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))/;
/** pg reports a lost or unobtainable connection with these messages and no code. */
const UNAVAILABLE_MESSAGE_PATTERN =
  /^Connection terminated|not queryable$|^timeout exceeded when trying to connect/;
const UNIQUE_VIOLATION = '23505';

export function toDomainError(error: unknown): DomainError {
  if (error instanceof DomainError) return error;
  if (hasZodFastifySchemaValidationErrors(error)) {
    const fieldErrors = error.validation.map(({ instancePath, message }) => [
      instancePath.slice(1).replaceAll('/', '.') || 'input',
      message,
    ]);
    // Reversed, so that the first message of each field wins.
    return createValidationError(Object.fromEntries(fieldErrors.reverse()));
  }
  const { code = '', message, statusCode = 500 } = error as FastifyError;
  if (statusCode === 413) {
    const limit = code === 'FST_ERR_CTP_BODY_TOO_LARGE' ? MAX_JSON_BODY_BYTES : MAX_UPLOAD_BYTES;
    return new DomainError('payload_too_large', `${message}: the limit is ${limit / 2 ** 20} MB`, { limit });
  }
  // The multipart parser reports a malformed body with no status code.
  if (statusCode < 500 || /multipart/i.test(message)) return new DomainError('validation_failed', message);
  if (code === UNIQUE_VIOLATION)
    return new DomainError('already_exists', 'a record with the same id or unique values exists');
  if (UNAVAILABLE_CODE_PATTERN.test(code) || UNAVAILABLE_MESSAGE_PATTERN.test(message)) {
    return new DomainError('service_unavailable', 'the database is unavailable; retry the request');
  }
  return new DomainError('internal_error', 'internal server error');
}

export function sendError(error: unknown, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const domainError = toDomainError(error);
  const statusCode = ERROR_STATUS_CODES[domainError.code];
  const retryAfterSeconds = domainError.details.retry_after_seconds;
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if (retryAfterSeconds) reply.header('Retry-After', retryAfterSeconds);
  return reply.code(statusCode).type('application/json').send(domainError.toBody());
}

export function registerErrorHandler(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler((request) => {
    throw new DomainError('not_found', `no route matches ${request.method} ${request.url.split('?')[0]}`);
  });
}
