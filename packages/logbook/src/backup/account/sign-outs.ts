import type { Context } from '../../context.ts';
import type { CloudPorts } from '../client/ports.ts';

export interface EndedSession {
  readonly serverUrl: string;
  readonly refreshToken: string;
}

/** Gives a function that has a session ended on its server, now or once that can be reached. */
export function signOutQueue(
  { db, clock, newId, outbox }: Context,
  ports: CloudPorts,
): (session: EndedSession) => Promise<void> {
  const queue = outbox.queue<EndedSession>('sign-out', async (_key, { serverUrl, refreshToken }) => {
    if ((await ports.network.connection()) === 'offline') return 'wait';
    const { connectBackend } = await import('../client/backend.ts');
    await connectBackend(serverUrl, ports, clock).endSession(refreshToken);
    return 'done';
  });
  ports.network.subscribe(() => void queue.wake().catch(() => undefined));
  return (session) => db.write((tx) => queue.add(tx, newId(), session));
}
