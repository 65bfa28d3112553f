import { devicesReply } from '@bike/protocol/auth';
import { paths } from '@bike/protocol/paths';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { requireSignIn } from '../http/signed-in.ts';
import type { Services } from '../services.ts';

export const deviceRoutes: FastifyPluginCallbackZod<Services> = (app, { sessions }, done) => {
  requireSignIn(app, sessions);

  app.get(
    paths.devices,
    { schema: { summary: 'List the signed-in devices', response: { 200: devicesReply } } },
    async ({ userId, sessionId }) => ({ devices: await sessions.devices({ userId, sessionId }) }),
  );

  app.delete(
    `${paths.devices}/:id`,
    {
      schema: {
        summary: 'Sign a device out',
        params: z.object({ id: z.uuid() }),
        response: { 204: z.null() },
      },
    },
    async ({ userId, params }, reply) => {
      await sessions.endDevice(userId, params.id);
      return reply.code(204).send(null);
    },
  );

  done();
};
