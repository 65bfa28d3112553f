import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import compress from '@fastify/compress';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import type { FastifyPluginAsync, FastifyRequest } from 'fastify';
import { Refusal } from '../refusal.ts';

/** The bundler puts a hash of the content in these names, so they never change. */
const HASHED_NAME = /[.-][0-9a-f]{32}[^/\\]*$/;
const API_PATH = /^\/(auth|cloud|s)(\/|$)/;

const NOT_BUILT = 'The Bike Trip Recorder server is running, but its browser app is not built.\n';

/** A screen's URL, as against a missing script or API route, which must not be answered with HTML. */
function isScreen({ method, url }: FastifyRequest): boolean {
  const [path] = url.split('?');
  return (method === 'GET' || method === 'HEAD') && !API_PATH.test(path) && !/\.\w+$/.test(path);
}

export const webApp: FastifyPluginAsync<{ webRoot?: string }> = async (app, { webRoot }) => {
  await app.register(helmet, {
    // Whoever ends TLS decides on HSTS. Maps, imports and a rider's server may be on any origin.
    strictTransportSecurity: false,
    contentSecurityPolicy: {
      useDefaults: false,
      directives: {
        defaultSrc: helmet.contentSecurityPolicy.dangerouslyDisableDefaultSrc,
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        workerSrc: ["'self'", 'blob:'],
        objectSrc: ["'none'"],
        baseUri: ["'self'"],
        frameAncestors: ["'self'"],
      },
    },
  });
  await app.register(compress, { globalDecompression: false });
  if (webRoot) {
    await app.register(serveStatic, {
      root: resolve(webRoot),
      suppressWarning: true,
      dotfiles: 'ignore',
      setHeaders: (reply, path) => {
        reply.header(
          'cache-control',
          HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
        );
      },
    });
  }

  app.setNotFoundHandler((request, reply) => {
    if (!isScreen(request)) throw new Refusal('not_found', 'There is nothing at this address.');
    if (webRoot && existsSync(join(webRoot, 'index.html'))) return reply.sendFile('index.html');
    return reply.code(404).type('text/plain').send(NOT_BUILT);
  });
};
