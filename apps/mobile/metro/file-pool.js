// SQLite keeps the database and its journals in a pool of files, which the library fills only when it is empty. A
// reload in the middle of that would leave too few for good. Adding files never touches those that hold data.
import { AccessHandlePoolVFS as Pool } from 'original-file-pool';

const CAPACITY = 6;

export const AccessHandlePoolVFS = {
  async create(name, wasmModule) {
    const pool = await Pool.create(name, wasmModule);
    // On a full disk, the files that are there may still be enough to read the trips.
    await pool.addCapacity(CAPACITY - pool.getCapacity()).catch(() => undefined);
    return pool;
  },
};
