import type { FastifyInstance } from 'fastify';
import type { Sessions } from '../auth/sessions.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that require sign-in. */
    userId: string;
  }
}

/** Guards every route of the scope, before any body is read, and says so in the OpenAPI description. */
export function requireSignIn(scope: FastifyInstance, sessions: Sessions): void {
  scope.decorateRequest('userId', '');
  scope.addHook('onRequest', async (request) => {
    request.userId = await sessions.authenticate(request.headers.authorization);
  });
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
