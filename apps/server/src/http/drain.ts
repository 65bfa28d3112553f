import { EventEmitter, once } from 'node:events';
import type { FastifyInstance } from 'fastify';

/** Within the 30 s that process managers commonly allow. */
const DRAIN_MS = 20_000;

/**
 * Closing waits for requests under way and for nothing else. Node's own close also waits on
 * kept-alive connections that fall idle later, which a phone holds for over a minute.
 */
export function drainOnClose(app: FastifyInstance): void {
  const events = new EventEmitter();
  let underWay = 0;
  const finished = (): void => {
    if (--underWay === 0) events.emit('drained');
  };
  app.server.prependListener('request', (_request, response) => {
    underWay++;
    response.on('close', finished);
  });
  app.addHook('preClose', async () => {
    if (underWay === 0) return;
    app.log.info({ requests: underWay }, 'Waiting for requests to finish');
    await once(events, 'drained', { signal: AbortSignal.timeout(DRAIN_MS) }).catch(() =>
      app.log.warn({ requests: underWay }, 'Cutting off unfinished requests'),
    );
  });
}
