import type { FastifyInstance, FastifyRequest, FastifyServerOptions } from 'fastify';

export interface LogStream {
  write(line: string): void;
}

/** Mail servers quote the recipient in their errors. */
const withoutAddresses = (text: string): string =>
  text.replace(/[^\s<>@]{0,253}[^\s<>@/]@[^\s<>@]+/g, '[address]');

/** Requests and errors are cut down to chosen fields, so no header, body or client address is logged. */
export const loggerOptions = (level: string, stream?: LogStream): FastifyServerOptions['logger'] => ({
  level,
  stream,
  base: null,
  serializers: {
    req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
    err: (error) => ({
      type: error.name,
      code: error.code,
      message: withoutAddresses(error.message),
      stack: withoutAddresses(error.stack ?? ''),
    }),
  },
});

export function logRequests(app: FastifyInstance): void {
  if (app.log.level !== 'debug') return;
  app.addHook('onResponse', (req, reply, done) => {
    req.log.debug({ req, status: reply.statusCode, ms: Math.round(reply.elapsedTime) }, 'Answered');
    done();
  });
}
