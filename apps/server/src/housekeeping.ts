import type { Context } from './context.ts';
import type { Services } from './services.ts';
import { HOUR_MS } from './time.ts';

/** Clears away what has expired, now and every hour. Any number of instances may do so at once. */
export async function startHousekeeping(
  { settings, now, log }: Pick<Context, 'settings' | 'now' | 'log'>,
  { codes, clientLimit, sessions, looseBlobs, closedAccounts, links }: Services,
): Promise<() => Promise<void>> {
  async function tidy(uploadsEndedBy: number): Promise<void> {
    try {
      await codes.prune();
      await clientLimit.prune();
      await sessions.prune();
      await looseBlobs.sweep(uploadsEndedBy);
      await closedAccounts.sweep();
      await links.sweep();
    } catch (err) {
      log.warn({ err }, 'Housekeeping failed, and runs again in an hour');
    }
  }

  // SQLite has one instance, so an upload that is open at start-up died with the last run.
  let running = tidy(settings.databaseUrl ? now() : Number.MAX_SAFE_INTEGER);
  await running;
  const timer = setInterval(() => {
    running = running.then(() => tidy(now()));
  }, HOUR_MS).unref();

  return async () => {
    clearInterval(timer);
    await running;
    await closedAccounts.stop();
  };
}
