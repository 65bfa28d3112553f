import { encryptionHeaders } from '@bike/protocol/encryption';
import { userPrefix } from '@bike/protocol/keys';
import { listQuery, listReply, objectInfo, usageReply } from '@bike/protocol/objects';
import { paths } from '@bike/protocol/paths';
import type { FastifyRequest } from 'fastify';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { askerOf, requireSignIn } from '../http/signed-in.ts';
import type { Services } from '../services.ts';
import { notYours, type Target, targetOf } from './target.ts';

const OBJECT_PATH = `${paths.objects}/*`;

/** Whatever a user stored, a browser saves it and never runs it, and a proxy leaves it alone. */
const INERT_DOWNLOAD = {
  'content-type': 'application/octet-stream',
  'content-disposition': 'attachment',
  'content-security-policy': "default-src 'none'; sandbox",
  'x-content-type-options': 'nosniff',
  'cache-control': 'no-store, no-transform',
};

const bytesBody = { content: { 'application/octet-stream': { schema: z.unknown() } } };

function target(request: FastifyRequest): Target {
  const { params, headers } = request;
  return targetOf({
    ...askerOf(request),
    key: (params as { '*': string })['*'],
    formerKey: headers[encryptionHeaders.formerKey]?.toString(),
    isConversion: encryptionHeaders.conversion in headers,
    ifMatch: headers['if-match'],
    ifNoneMatch: headers['if-none-match'],
  });
}

export const objectRoutes: FastifyPluginCallbackZod<Services> = (
  app,
  { sessions, objects, closedAccounts, upload },
  done,
) => {
  requireSignIn(app, sessions);
  // Bodies are opaque, whatever type they claim, and are left unread for the handler to stream.
  app.addHook('onRequest', (request, _reply, next) => {
    delete request.headers['content-type'];
    next();
  });
  app.addContentTypeParser('*', (_request, _body, parsed) => parsed(null));

  app.put(
    OBJECT_PATH,
    {
      schema: {
        summary: 'Store an object; honours If-Match and If-None-Match',
        response: { 200: objectInfo },
      },
    },
    async (request, reply) => {
      const body = request.raw.iterator({ destroyOnReturn: false });
      try {
        const info = await upload(target(request), body, Number(request.headers['content-length'] ?? 0));
        reply.header('etag', info.etag);
        return info;
      } finally {
        // Browsers and phones read no refusal until they have sent everything, so let the rest go by.
        request.raw.resume();
      }
    },
  );

  app.get(
    OBJECT_PATH,
    {
      exposeHeadRoute: false,
      schema: {
        summary: 'Fetch an object; honours If-None-Match',
        response: { 200: bytesBody, 304: z.null() },
      },
    },
    async (request, reply) => {
      const { etag, sizeBytes, body } = await objects.get(target(request));
      reply.header('etag', etag);
      if (!body) return reply.code(304).send(null);
      return reply.headers(INERT_DOWNLOAD).header('content-length', sizeBytes).send(body);
    },
  );

  app.delete(
    OBJECT_PATH,
    { schema: { summary: 'Delete an object; honours If-Match', response: { 204: z.null() } } },
    async (request, reply) => {
      await objects.delete(target(request));
      return reply.code(204).send(null);
    },
  );

  app.get(
    paths.objects,
    { schema: { summary: 'List objects', querystring: listQuery, response: { 200: listReply } } },
    (request) => {
      if (!request.query.prefix.startsWith(userPrefix(request.userId))) throw notYours();
      return objects.list(askerOf(request), request.query);
    },
  );

  app.get(
    paths.usage,
    { schema: { summary: 'How much of the quota is used', response: { 200: usageReply } } },
    ({ userId }) => objects.usage(userId),
  );

  app.delete(
    paths.account,
    { schema: { summary: 'Delete the account and all that it stores', response: { 204: z.null() } } },
    async ({ userId }, reply) => {
      await closedAccounts.close(userId);
      return reply.code(204).send(null);
    },
  );

  done();
};
