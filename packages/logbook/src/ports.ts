import type { Zlib } from '@bike/core/formats/packing/zlib';
import type { Clock } from './clock.ts';
import type { CuePorts } from './cues/ports.ts';
import type { SqlConnection } from './db/connection.ts';
import type { FileStore } from './files/ports.ts';
import type { PlaceNamer } from './places/ports.ts';
import type { Region } from './settings/values.ts';

/** What every feature needs from the device. A feature's own needs are in the `ports.ts` beside it. */
export interface BasePorts extends CuePorts {
  readonly sql: SqlConnection;
  readonly files: FileStore;
  readonly zlib: Zlib;
  readonly placeNamer: PlaceNamer;
  readonly clock: Clock;
  /** The device's BCP 47 language tag. */
  readonly locale: () => string;
  readonly region: Region;
  /** A UUID from a secure source of randomness. */
  readonly newId: () => string;
}
