import { keyring, keyringReply } from '@bike/protocol/encryption';
import { paths } from '@bike/protocol/paths';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { askerOf, requireSignIn } from '../http/signed-in.ts';
import type { Services } from '../services.ts';

export const encryptionRoutes: FastifyPluginCallbackZod<Services> = (app, { sessions, keyrings }, done) => {
  requireSignIn(app, sessions);

  app.get(
    paths.encryption,
    { schema: { summary: "Fetch the account's keyring", response: { 200: keyringReply } } },
    async ({ userId }) => ({ keyring: await keyrings.get(userId) }),
  );

  app.post(
    paths.encryption,
    {
      schema: {
        summary: 'Replace the keyring that the Keyring header names',
        body: keyring,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await keyrings.replace(askerOf(request), request.body);
      return reply.code(204).send(null);
    },
  );

  done();
};
