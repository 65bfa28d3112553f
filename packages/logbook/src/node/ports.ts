import { randomUUID } from 'node:crypto';
import { nodeZlib } from '@bike/core/node/zlib';
import { systemClock } from '../clock.ts';
import type { BasePorts } from '../ports.ts';
import { nodeFileStore } from './files.ts';
import { nodePlaceNamer } from './place-namer.ts';
import { openNodeSqlite } from './sqlite.ts';

/** `databasePath` may be ':memory:'. `filesDir` is made when the first file is written. */
export function nodePorts(databasePath: string, filesDir: string): BasePorts {
  return {
    sql: openNodeSqlite(databasePath),
    files: nodeFileStore(filesDir),
    zlib: nodeZlib,
    placeNamer: nodePlaceNamer(),
    clock: systemClock,
    locale: () => 'en-GB',
    region: { units: 'metric', weekStart: 1 },
    cuePresenters: [],
    newId: randomUUID,
  };
}
