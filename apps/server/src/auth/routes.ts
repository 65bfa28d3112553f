import { acceptedLanguage } from '@bike/messages/languages';
import {
  refreshBody,
  requestCodeBody,
  requestCodeReply,
  sessionReply,
  verifyCodeBody,
} from '@bike/protocol/auth';
import { paths } from '@bike/protocol/paths';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Services } from '../services.ts';
import { CODE_LIFE_MS, RESEND_WAIT_MS } from './codes.ts';

export const authRoutes: FastifyPluginAsyncZod<Services> = async (
  app,
  { clientLimit, codeSender, codes, sessions },
) => {
  await app.register(rateLimit, clientLimit.options);

  app.post(
    paths.requestCode,
    {
      schema: {
        summary: 'E-mail a sign-in code',
        body: requestCodeBody,
        response: { 200: requestCodeReply },
      },
    },
    async ({ body }) => {
      await codeSender.send(body.email, acceptedLanguage(body.language));
      return { expiresIn: CODE_LIFE_MS / 1000, resendAfterS: RESEND_WAIT_MS / 1000 };
    },
  );

  app.post(
    paths.verifyCode,
    { schema: { summary: 'Sign in with a code', body: verifyCodeBody, response: { 200: sessionReply } } },
    async ({ body, ip }) => {
      await codes.redeem(body.email, body.code, ip);
      return sessions.start(body.email, body.deviceName);
    },
  );

  app.post(
    paths.refresh,
    {
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: refreshBody,
        response: { 200: sessionReply },
      },
    },
    ({ body }) => sessions.refresh(body.refreshToken),
  );

  app.post(
    paths.signOut,
    { schema: { summary: "End this device's session", body: refreshBody, response: { 204: z.null() } } },
    async ({ body }, reply) => {
      await sessions.end(body.refreshToken);
      return reply.code(204).send(null);
    },
  );
};
