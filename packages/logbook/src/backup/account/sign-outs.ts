import { z } from 'zod';
import type { Context } from '../../context.ts';
import type { CloudPorts } from '../client/ports.ts';
import { secretRecords } from '../client/secret-records.ts';

const endedSession = z.object({ serverUrl: z.string(), refreshToken: z.string() });

/**
 * Gives a function that has a session ended on its server, now or once that can be reached. Its token works until
 * then, so it waits in the keychain: the database goes into the phone's backups.
 */
export function signOutQueue(
  { db, clock, newId, outbox }: Context,
  ports: CloudPorts,
): (session: z.infer<typeof endedSession>) => Promise<void> {
  const sessions = secretRecords(ports.endedSessions, endedSession);
  const queue = outbox.queue('sign-out', async (key) => {
    const session = await sessions.read(key);
    if (!session) return 'done';
    if ((await ports.network.connection()) === 'offline') return 'wait';
    const { connectBackend } = await import('../client/backend.ts');
    await connectBackend(session.serverUrl, ports, clock).endSession(session.refreshToken);
    await sessions.write(key, null);
    return 'done';
  });
  ports.network.subscribe(() => void queue.wake().catch(() => undefined));
  return async (session) => {
    const key = newId();
    await sessions.write(key, session);
    await db.write((tx) => queue.add(tx, key));
  };
}
