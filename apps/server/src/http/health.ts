import { paths } from '@bike/protocol/paths';
import type { FastifyInstance } from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import { z } from 'zod';
import type { Context } from '../context.ts';
import { Refusal } from '../refusal.ts';

/** Uploads stop a little short of the reserve, where a photo no longer fits. */
const SMALL_UPLOAD_BYTES = 8 * 1024 * 1024;

export function addHealthRoute(app: FastifyInstance, { db, disk }: Pick<Context, 'db' | 'disk'>): void {
  app.withTypeProvider<ZodTypeProvider>().get(
    paths.health,
    {
      schema: {
        summary: 'Whether this instance reaches its database, and has room for uploads',
        querystring: z.object({
          only: z.literal('database').optional().describe('For a probe that would stop the instance.'),
        }),
        response: { 200: z.object({ status: z.literal('ok') }) },
      },
    },
    async (request) => {
      try {
        await db.read.selectFrom('users').select('id').limit(1).execute();
      } catch (err) {
        request.log.error({ err }, 'The database does not answer');
        throw new Refusal('unavailable', 'The database does not answer.');
      }
      if (!request.query.only) await disk.requireRoom(SMALL_UPLOAD_BYTES);
      return { status: 'ok' as const };
    },
  );
}
