import cors from '@fastify/cors';
import Fastify, { type FastifyInstance, LogController } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { deviceRoutes } from '../auth/device-routes.ts';
import { authRoutes } from '../auth/routes.ts';
import type { Context } from '../context.ts';
import { encryptionRoutes } from '../encryption/routes.ts';
import { publicLinkRoutes } from '../links/public-routes.ts';
import { linkRoutes } from '../links/routes.ts';
import { MAX_UPLOAD_MS } from '../objects/loose-blobs.ts';
import { objectRoutes } from '../objects/routes.ts';
import type { Services } from '../services.ts';
import type { Settings } from '../settings.ts';
import { MINUTE_MS } from '../time.ts';
import { drainOnClose } from './drain.ts';
import { replyWithError } from './errors.ts';
import { addHealthRoute } from './health.ts';
import { loggerOptions, logRequests, type LogStream } from './logging.ts';
import { describeApi } from './openapi.ts';
import { webApp } from './web-app.ts';

const MAX_JSON_BYTES = 4096;

export function createApp(settings: Settings, logStream?: LogStream): FastifyInstance {
  const app = Fastify({
    logger: loggerOptions(settings.logLevel, logStream),
    logController: new LogController({ disableRequestLogging: true }),
    forceCloseConnections: true,
    trustProxy: settings.trustedProxies,
    bodyLimit: MAX_JSON_BYTES,
    connectionTimeout: MINUTE_MS,
    requestTimeout: MAX_UPLOAD_MS,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  logRequests(app);
  drainOnClose(app);
  return app;
}

export async function addRoutes(
  app: FastifyInstance,
  context: Context,
  services: Services,
  webRoot?: string,
): Promise<void> {
  // Any origin may call: there are no cookies, so a page can use only a token that it was given.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['ETag', 'Retry-After'],
    maxAge: 7200,
  });
  await describeApi(app);
  await app.register(async (api) => {
    api.addHook('onRequest', (_request, reply, next) => {
      reply.header('cache-control', 'no-store');
      next();
    });
    addHealthRoute(api, context);
    await api.register(authRoutes, services);
    await api.register(deviceRoutes, services);
    await api.register(encryptionRoutes, services);
    await api.register(objectRoutes, services);
    await api.register(linkRoutes, services);
    await api.register(publicLinkRoutes, { ...services, mapStyles: context.settings.mapStyles });
  });
  await app.register(webApp, { webRoot });
}
