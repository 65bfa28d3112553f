import { generateFixes } from '@bike/core/testing/fixes';
import { testBluetooth, untilLinked } from './bluetooth.ts';
import { openDevice } from './device.ts';

/** A ride that has begun with these sensors connected. `open` makes the device from its ports. */
export async function riderWith(t, ids, startOptions, open = (ports) => openDevice(t, ports)) {
  const bluetooth = testBluetooth();
  const device = await open({ loadBluetooth: async () => bluetooth });
  for (const id of ids) await device.logbook.sensors.pair({ id, name: id });
  await device.logbook.recording.start(startOptions);
  await untilLinked(bluetooth, ids[0]);
  const startMs = device.clock.nowMs();
  const recording = () => device.logbook.recording;
  return {
    ...{ bluetooth, device, recording, send: bluetooth.send },
    /** Each second the sensors send, and a little later the receiver gives its fix, if any. */
    async ride(legs, sense, alter = (fix) => fix) {
      const fromMs = device.clock.nowMs();
      const fixes = generateFixes(legs, {
        startMs: fromMs,
        start: recording().current().lastFix ?? undefined,
      });
      const seconds = legs.reduce((sum, leg) => sum + leg.seconds, 0);
      for (let second = 1; second <= seconds; second++) {
        device.clock.advance(700);
        sense((fromMs - startMs) / 1000 + second);
        device.clock.advance(300);
        await recording().receive(fixes.filter(({ timeMs }) => timeMs === fromMs + second * 1000).map(alter));
      }
    },
    async kill(deadMs) {
      device.logbook.sensors.close();
      device.clock.advance(deadMs);
      await device.relaunch();
      await untilLinked(bluetooth, ids[0]);
    },
    async save() {
      await recording().stop();
      const trip = await recording().save('Ride');
      const { track, pauses } = await device.logbook.exports.documentOf(trip.id);
      const valuesAt = (column, fromS, toS) => [
        ...new Set(
          track[column].filter(
            (_, i) => track.timeMs[i] >= startMs + fromS * 1000 && track.timeMs[i] <= startMs + toS * 1000,
          ),
        ),
      ];
      return { trip, track, pauses, valuesAt };
    },
  };
}

export const silent = (leg) => ({ ...leg, isSilent: true });
