import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { generateRide } from '@bike/core/testing/rides';
import { openLogbook } from '../../src/logbook.ts';
import { nodePorts } from '../../src/node/ports.ts';
import { testClock } from './clock.ts';
import { cloudTestPorts } from './cloud-ports.ts';
import { exportTestPorts } from './export-ports.ts';
import { healthTestPorts } from './health-ports.ts';
import { mapTestPorts } from './map-ports.ts';
import { mediaTestPorts } from './media-ports.ts';
import { recordingTestPorts } from './recording-ports.ts';
import { spyOnSql } from './sql-spy.ts';

/**
 * A logbook on real SQLite and a real folder, with doubles for the phone. `overrides` replaces ports.
 * Given node:test's context `t`, it cleans up after the test; with null, call `dispose`.
 * `copyOfDir` is the folder of an idle device whose data it starts with.
 */
export async function openDevice(t, overrides = {}, copyOfDir = null) {
  const dir = mkdtempSync(join(tmpdir(), 'bike-device-'));
  if (copyOfDir) cpSync(copyOfDir, dir, { recursive: true });
  const databasePath = join(dir, 'logbook.db');
  const lasting = {
    clock: testClock(),
    ...recordingTestPorts(),
    ...mediaTestPorts(),
    ...healthTestPorts(),
    ...cloudTestPorts(),
    ...exportTestPorts(),
    ...mapTestPorts(),
    ...overrides,
  };

  async function launch(derivations) {
    const base = nodePorts(databasePath, join(dir, 'files'));
    await base.sql.query('PRAGMA journal_mode = WAL', []);
    await base.sql.query('PRAGMA synchronous = OFF', []);
    device.ports = { ...base, ...lasting, sql: spyOnSql(base.sql) };
    device.logbook = await openLogbook(device.ports, derivations);
    return device.logbook;
  }

  const device = {
    dir,
    databasePath,
    clock: lasting.clock,
    ports: null,
    logbook: null,
    /** Kills the app wherever it is and opens the same data again, without `resume`. The doubles keep their state. With `derivations`, as a release with other rules. */
    async relaunch(derivations) {
      void device.logbook.derived.stop();
      void device.logbook.outbox.stop();
      void device.logbook.maps.close();
      await device.ports.sql.kill();
      return launch(derivations);
    },
    async dispose() {
      await device.logbook.close();
      rmSync(dir, { recursive: true, force: true });
    },
  };
  await launch();
  t?.after(device.dispose);
  return device;
}

/** A draft for `trips.add`. `ride` is a ride, or options for `generateRide`. */
export function tripDraft({ ride = {}, ...fields } = {}) {
  return {
    name: 'Morning ride',
    source: 'recorded',
    timeZone: 'Europe/Berlin',
    ride: 'track' in ride ? ride : generateRide(ride),
    ...fields,
  };
}
