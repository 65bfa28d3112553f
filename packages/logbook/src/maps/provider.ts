import { Semaphore } from 'async-mutex';
import { RiderError } from '../errors.ts';
import { sendRequest } from '../http/request.ts';
import type { HttpNeeds, Reply } from '../http/request.ts';
import { throwIfCancelled } from '../pace.ts';
import type { Job } from '../pace.ts';
import type { MapSources } from './ports.ts';
import { REQUESTS_AT_ONCE, takeRequest } from './terms.ts';
import type { Allowance } from './terms.ts';

const FIRST_PAUSE_MS = 2_000;
const TRIES = 4;
/** Asked to wait longer than this, a request fails instead of hanging. */
const LONGEST_WAIT_MS = 60_000;
const LARGEST_REPLY_BYTES = 16_000_000;

export interface Asking extends Job {
  readonly allowance?: Allowance;
}

/** Every request for map data goes through one of these, which keeps to the provider's terms. */
export type FetchFile = (url: string, asking: Asking) => Promise<Uint8Array>;

export function createProvider(needs: HttpNeeds, { userAgent }: MapSources): FetchFile {
  const { clock } = needs;
  const slots = new Semaphore(REQUESTS_AT_ONCE);
  const headers: Record<string, string> = userAgent ? { 'User-Agent': userAgent } : {};
  let pausedUntilMs = 0;

  async function sitOutPause({ signal }: Job): Promise<void> {
    while (pausedUntilMs > clock.uptimeMs() && !signal?.aborted) {
      const waitMs = pausedUntilMs - clock.uptimeMs();
      if (waitMs > LONGEST_WAIT_MS) throw new RiderError({ code: 'map-provider-busy' });
      await new Promise<void>((resolve) => {
        const stopTimer = clock.after(waitMs, wake);
        function wake(): void {
          stopTimer();
          signal?.removeEventListener('abort', wake);
          resolve();
        }
        signal?.addEventListener('abort', wake);
      });
    }
    throwIfCancelled({ signal });
  }

  function pauseAll(reply: Reply, tries: number): void {
    const asked = reply.headers.get('retry-after') ?? '';
    const askedMs = Number(asked) * 1000 || new Date(asked).getTime() - clock.nowMs() || 0;
    const pauseMs = Math.max(askedMs, FIRST_PAUSE_MS * 2 ** tries);
    pausedUntilMs = Math.max(pausedUntilMs, clock.uptimeMs() + pauseMs);
  }

  return (url, { signal, allowance }) =>
    slots.runExclusive(async () => {
      for (let tries = 0; tries < TRIES; tries++) {
        await sitOutPause({ signal });
        if (allowance) takeRequest(allowance);
        const reply = await sendRequest(needs, url, { headers }, { signal });
        const { status } = reply;
        if (status === 200 || status === 204) return bodyOf(reply, allowance);
        reply.close();
        if (status === 404) throw new RiderError({ code: 'map-not-found' });
        if (status !== 429 && status < 500) throw new RiderError({ code: 'map-refused', status });
        pauseAll(reply, tries);
      }
      throw new RiderError({ code: 'map-provider-busy' });
    });
}

async function bodyOf(reply: Reply, allowance?: Allowance): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  let length = 0;
  for await (const chunk of reply.chunks) {
    chunks.push(chunk);
    length += chunk.length;
    if (allowance) allowance.partBytes += chunk.length;
    if (length > LARGEST_REPLY_BYTES) throw new RiderError({ code: 'map-not-a-map' });
  }
  const body = new Uint8Array(length);
  chunks.reduce((at, chunk) => (body.set(chunk, at), at + chunk.length), 0);
  return body;
}
