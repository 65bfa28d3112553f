import { type ErrorReply, errorStatus } from '@bike/protocol/errors';
import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import { diskFull } from '../disk.ts';
import { Refusal } from '../refusal.ts';

const DISK_FULL = ['ENOSPC', 'EDQUOT', 'SQLITE_FULL'];

function refusalFor(error: FastifyError, request: FastifyRequest): Refusal {
  if (error instanceof Refusal) return error;
  if (error.validation) {
    const problems = error.validation.map(
      ({ instancePath, message }) => `${instancePath.slice(1) || 'body'}: ${message}`,
    );
    return new Refusal('bad_request', problems.join(' '));
  }
  if (error.statusCode === 413) return new Refusal('too_large', 'The request body is too large.');
  if (error.statusCode && error.statusCode < 500) return new Refusal('bad_request', error.message);
  if (request.raw.readableAborted) return new Refusal('bad_request', 'The request broke off.');

  request.log.error({ req: request, err: error }, 'A request failed');
  return DISK_FULL.includes(error.code)
    ? diskFull()
    : new Refusal('internal', 'The server failed. Try again later.');
}

/** Every failure, Fastify's own included, is answered in the protocol's one shape. */
export function replyWithError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const { code, message, retryAfterS } = refusalFor(error, request);
  if (retryAfterS !== undefined) reply.header('retry-after', retryAfterS);
  if (code === 'unauthorized') reply.header('www-authenticate', 'Bearer');
  reply
    .code(errorStatus[code])
    .type('application/json')
    .header('cache-control', 'no-store')
    .send({ error: code, message, retryAfterS } satisfies ErrorReply);
}
