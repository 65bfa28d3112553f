import {
  linkChange,
  linkId,
  linkInfo,
  linksReply,
  MAX_SHARED_PHOTO_BYTES,
  MAX_SHARED_PHOTOS,
  MAX_SHARED_POINTS,
  newLinkBody,
  stageBody,
  subjectId,
} from '@bike/protocol/links';
import { paths } from '@bike/protocol/paths';
import rateLimit from '@fastify/rate-limit';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';
import { limitJsonValues } from '../http/bounded-json.ts';
import { requireSignIn } from '../http/signed-in.ts';
import type { Services } from '../services.ts';

const LINK = `${paths.links}/:linkId`;
const STAGE = `${LINK}/stages/:tripId`;
const linkParams = z.object({ linkId });
const stageParams = z.object({ linkId, tripId: subjectId });
const response = { 204: z.null() };
/** Base64 takes a third more, which leaves room for the ride. */
const MAX_STAGE_BYTES = MAX_SHARED_PHOTOS * MAX_SHARED_PHOTO_BYTES * 1.5;
/** A point is a list of four, and may be a line of its own. The rest is room for the profile. */
const MAX_STAGE_VALUES = 7 * MAX_SHARED_POINTS;

/** What a rider does with links. */
export const linkRoutes: FastifyPluginAsyncZod<Services> = async (
  app,
  { sessions, clientLimit, links, linkStages },
) => {
  await app.register(rateLimit, clientLimit.options);
  requireSignIn(app, sessions);
  limitJsonValues(app, MAX_STAGE_VALUES);

  app.get(
    paths.links,
    { schema: { summary: 'List the links', response: { 200: linksReply } } },
    async ({ userId }) => ({
      links: await links.list(userId),
    }),
  );

  app.post(
    paths.links,
    { schema: { summary: 'Make a link', body: newLinkBody, response: { 200: linkInfo } } },
    ({ userId, body }) => links.create(userId, body),
  );

  app.post(
    LINK,
    {
      schema: {
        summary: 'Change a link’s title, look or trip',
        params: linkParams,
        body: linkChange,
        response,
      },
    },
    async ({ userId, params, body }, reply) => {
      await links.change(userId, params.linkId, body);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    LINK,
    { schema: { summary: 'Revoke a link', params: linkParams, response } },
    async ({ userId, params }, reply) => {
      await links.revoke(userId, params.linkId);
      return reply.code(204).send(null);
    },
  );

  app.put(
    STAGE,
    {
      bodyLimit: MAX_STAGE_BYTES,
      schema: { summary: 'Add or replace a ride of a link', params: stageParams, body: stageBody, response },
    },
    async ({ userId, params, body }, reply) => {
      await linkStages.put({ userId, ...params }, body);
      return reply.code(204).send(null);
    },
  );

  app.delete(
    STAGE,
    { schema: { summary: 'Take a ride out of a link', params: stageParams, response } },
    async ({ userId, params }, reply) => {
      await linkStages.remove({ userId, ...params });
      return reply.code(204).send(null);
    },
  );
};
