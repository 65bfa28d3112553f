import { paths } from '@bike/protocol/paths';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';
import type { Database } from '../db/database.ts';
import { Refusal } from '../refusal.ts';

export function addHealthRoute(app: FastifyInstance, db: Database): void {
  app.get(
    paths.health,
    {
      schema: {
        summary: 'Whether this instance reaches its database',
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
      return { status: 'ok' };
    },
  );
}
