import type { Connection } from '../backup/client/ports.ts';
import type { Context } from '../context.ts';
import type { Transaction } from '../db/database.ts';
import { problemOf } from '../errors.ts';
import type { Problem } from '../problems.ts';
import type { Area, AreaChange, Areas } from './areas.ts';
import type { MapPorts } from './ports.ts';
import type { Source } from './source.ts';
import type { Store } from './store.ts';
import { PartFullError } from './terms.ts';

/** These pass by themselves, so the download tries again. Any other waits for the rider. */
const PASSING: Problem['code'][] = [
  'http-unreachable',
  'http-blocked',
  'http-broken-off',
  'map-provider-busy',
  'code-missing',
];

export type Wait = 'wifi' | 'connection';

/** Runs the wanted areas' downloads, one after the other, whenever the connection allows. */
export interface Downloads {
  enqueue(tx: Transaction, id: string): Promise<void>;
  runningId(): string | null;
  waitOf(area: Area): Wait | null;
  /** Resolves once that area's download, or any if none is named, has stopped. */
  interrupt(id?: string): Promise<void>;
  close(): Promise<void>;
}

interface Needs extends MapPorts {
  readonly areas: Areas;
  readonly store: Store;
  readonly openSource: () => Promise<Source>;
  /** A download has begun, ended or begun to wait. */
  readonly onTurn: () => void;
}

export function createDownloads({ db, outbox, clock }: Context, needs: Needs): Downloads {
  const { areas, store, network, mapDisk: disk, onTurn } = needs;
  let connection: Connection = 'unmetered';
  let running: { id: string; controller: AbortController; ended: Promise<unknown> } | null = null;
  let isClosed = false;

  function waitOf({ mayUseMobileData }: Area): Wait | null {
    if (connection === 'offline') return 'connection';
    return connection === 'metered' && !mayUseMobileData ? 'wifi' : null;
  }

  const save = (id: string, change: AreaChange): Promise<void> =>
    db.write((tx) => areas.update(tx, id, change));

  async function download(area: Area, signal: AbortSignal): Promise<void> {
    let progress: AreaChange = {};
    let saving: Promise<void> | null = null;
    // One write at a time, so that a ride's own never queue behind many.
    function onStep(latest: AreaChange): void {
      progress = latest;
      saving ??= save(area.id, latest)
        .catch(() => undefined)
        .finally(() => (saving = null));
    }
    async function end(outcome: AreaChange): Promise<void> {
      const change = { ...progress, ...outcome };
      await saving;
      await save(area.id, change).catch(() => areas.note(area.id, change));
    }

    try {
      const [{ downloadArea }, source] = await Promise.all([import('./download.ts'), needs.openSource()]);
      await downloadArea(area, { store, source, disk, onStep }, { signal });
      await end({ state: 'complete', problem: null, completedAtMs: clock.nowMs() });
    } catch (error) {
      if (signal.aborted) return end({});
      if (error instanceof PartFullError) return end({ state: 'part-done', problem: null });
      const problem = problemOf(error);
      if (!PASSING.includes(problem.code)) return end({ state: 'stopped', problem });
      await end({ problem });
      throw error;
    }
  }

  const queue = outbox.queue('map-download', async (id) => {
    connection = await network.connection();
    const area = areas.get(id);
    if (area?.state !== 'wanted') return 'done';
    try {
      if (waitOf(area) || isClosed) return 'wait';
      const controller = new AbortController();
      const ended = download(area, controller.signal);
      running = { id, controller, ended: ended.catch(() => undefined) };
      onTurn();
      await ended;
      return areas.get(id)?.state === 'wanted' ? 'wait' : 'done';
    } finally {
      running = null;
      onTurn();
    }
  });

  async function interrupt(id = running?.id): Promise<void> {
    if (!running || running.id !== id) return;
    running.controller.abort();
    await running.ended;
  }

  const stopListening = network.subscribe((next) => {
    connection = next;
    if (!areas.all().some(({ state }) => state === 'wanted')) return;
    const area = running && areas.get(running.id);
    if (area && waitOf(area)) void interrupt();
    queue.wake().catch(() => undefined);
  });

  return {
    waitOf,
    interrupt,
    enqueue: (tx, id) => queue.add(tx, id, undefined),
    runningId: () => running?.id ?? null,
    close() {
      isClosed = true;
      stopListening();
      return interrupt();
    },
  };
}
