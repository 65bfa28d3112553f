import type { LocationObject } from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { getLogbook } from '../state/logbook-instance';
import { deviceFixOf } from './device-fix';
import { LOCATION_TASK } from './location';
import { holdHost } from './task-host';

// An error comes without fixes. If it lasts, the watchdog notification tells the rider.
defineTask<{ locations?: LocationObject[] } | null>(LOCATION_TASK, async ({ data }) => {
  if (!data?.locations) return;
  const held = holdHost();
  try {
    const { recording } = await getLogbook();
    await recording.receive(data.locations.map((reading) => deviceFixOf(reading, 'ellipsoid')));
  } finally {
    await held;
  }
});
