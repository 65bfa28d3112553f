import { startTestServer } from '@bike/server/testing/test-server';
import { testClock } from './clock.ts';
import { openDevice } from './device.ts';

export const EMAIL = 'rider@example.com';

/** The real server on a clock of its own, and devices that sign in to it. */
export async function openCloud(t, options = {}) {
  const clock = testClock();
  const server = await startTestServer({ now: clock.nowMs, ...options });
  const devices = [];
  t.after(async () => {
    for (const device of devices) await device.dispose();
    await server.close();
  });

  async function signIn(device, email = EMAIL) {
    clock.advance(61_000);
    await device.logbook.backup.account.requestCode(email);
    await device.logbook.backup.account.signIn(email, server.lastCode(email));
    await settle(device);
  }

  return {
    server,
    clock,
    signIn,
    async device(overrides = {}) {
      const device = await openDevice(null, { defaultServerUrl: server.url, ...overrides });
      devices.push(device);
      await signIn(device);
      return device;
    },
  };
}

/** Lets each device in turn sync until it has nothing more to do. */
export async function settle(...devices) {
  for (const { logbook } of devices) {
    await logbook.backup.sync.syncNow();
    await logbook.outbox.idle();
  }
}

export async function allTrips(device) {
  const rows = await device.ports.sql.query('select id from trips order by started_at_ms, id');
  return Promise.all(rows.map(([id]) => device.logbook.trips.get(id)));
}

export async function liveTrips(device) {
  return (await allTrips(device)).filter((trip) => trip.deletedAtMs === null);
}
