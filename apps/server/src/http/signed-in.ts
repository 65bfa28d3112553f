import { encryptionHeaders } from '@bike/protocol/encryption';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import type { Sessions } from '../auth/sessions.ts';
import type { Asker } from '../encryption/guard.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on the routes that require sign-in. */
    userId: string;
    sessionId: string;
  }
}

export const askerOf = ({ userId, headers }: FastifyRequest): Asker => ({
  userId,
  keyringTag: headers[encryptionHeaders.keyring]?.toString(),
});

/** Guards every route of the scope, before any body is read, and says so in the OpenAPI description. */
export function requireSignIn(scope: FastifyInstance, sessions: Sessions): void {
  scope.decorateRequest('userId', '');
  scope.decorateRequest('sessionId', '');
  scope.addHook('onRequest', async (request) => {
    Object.assign(request, await sessions.authenticate(request.headers.authorization));
  });
  scope.addHook('onRoute', (route) => {
    route.schema = { ...route.schema, security: [{ accessToken: [] }] };
  });
}
