import { isDiskFull } from '../errors.ts';
import type { FileStore } from '../files/ports.ts';
import { writeFile } from '../files/transfer.ts';
import type { Outbox } from '../outbox/outbox.ts';
import type { Database, Transaction } from './database.ts';
import { databaseBytes, emptyLog, isShrinkable, shrink, wipeNames } from './scrub.ts';

const RESERVE_PATH = 'reserve';
/** SQLite's log holds up to 4 MB, which must fit into the database before the log can be used again. */
const RESERVE_MIB = 10;

/** Deleting takes space before it gives any, so a file keeps some in reserve. Saving a ride may use it too. */
export interface Room {
  /** Runs `work` again with the reserve given up, if the disk is too full for it. */
  free<Result>(work: () => Promise<Result>): Promise<Result>;
  /** As `free`, for work that erases trips. Resolves once their space is given back, if the disk allows. */
  erasing(work: () => Promise<void>): Promise<void>;
  /** In the transaction that erases a trip, so that a kill cannot leave its traces for good. */
  noteErased(tx: Transaction): Promise<void>;
  /** Sets the reserve aside, if there is room. */
  prepare(): Promise<void>;
  databaseBytes(): Promise<number>;
}

function unlessDiskFull(error: unknown): void {
  if (!isDiskFull(error)) throw error;
}

export function createRoom(db: Database, files: FileStore, outbox: Outbox): Room {
  let erasers = 0;
  let wasReserveUsed = false;

  const scrubs = outbox.queue('scrub', async () => {
    if (erasers > 0) return 'wait';
    await shrink(db);
    await wipeNames(db).finally(() => shrink(db));
    if (wasReserveUsed) await keepReserve();
    return 'done';
  });

  async function keepReserve(): Promise<void> {
    const zeros = (): Uint8Array[] => new Array<Uint8Array>(RESERVE_MIB).fill(new Uint8Array(2 ** 20));
    if (!(await files.open(RESERVE_PATH)))
      await writeFile(files, RESERVE_PATH, zeros()).catch(unlessDiskFull);
  }

  const free: Room['free'] = async (work) => {
    try {
      return await work();
    } catch (error) {
      unlessDiskFull(error);
      wasReserveUsed ||= (await files.open(RESERVE_PATH)) !== null;
      if (!wasReserveUsed) throw error;
      await files.delete(RESERVE_PATH);
      await emptyLog(db).catch(unlessDiskFull);
      return work();
    }
  };

  return {
    free,
    async erasing(work) {
      erasers++;
      try {
        await free(work);
      } finally {
        erasers--;
        await scrubs.wake().catch(() => undefined);
      }
    },
    noteErased: (tx) => scrubs.add(tx, 'all'),
    async prepare() {
      await keepReserve();
      if (!(await isShrinkable(db))) await shrink(db).catch(unlessDiskFull);
    },
    databaseBytes: () => databaseBytes(db),
  };
}
