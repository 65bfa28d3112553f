import { createReadStream } from 'node:fs';
import { tmpdir } from 'node:os';
import { buffer } from 'node:stream/consumers';
import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { Fix } from '@bike/core/recorder/fix';
import { systemClock } from '@bike/logbook/clock';
import { openContext } from '@bike/logbook/context';
import { nodePorts } from '@bike/logbook/node/ports';
import { noReceiver } from '@bike/logbook/recording/no-receiver';
import { createRecording } from '@bike/logbook/recording/recording';
import { wordProblem } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { explainFailure } from '../explain-failure.ts';
import { summarise } from '../summary.ts';
import type { Failure, Summary } from '../summary.ts';
import { readFixesCsv } from './fixes-csv.ts';
import { startTimeOf } from './start-time.ts';

/** About two weeks at one fix a second. */
const MAX_MIB = 64;

export async function replayFile(file: string): Promise<Summary | Failure> {
  try {
    // `end` is inclusive. A pipe has no size to ask for.
    const bytes = await buffer(createReadStream(file, { end: MAX_MIB * 2 ** 20 }));
    if (bytes.length > MAX_MIB * 2 ** 20) {
      return {
        file,
        error: 'too-large',
        message: i18n.t('The file is over {megabytes} MB.', { megabytes: MAX_MIB }),
      };
    }
    const fixes = readFixesCsv(bytes);
    if (fixes.length === 0) return { file, error: 'no-route', message: i18n.t('The file holds no fixes.') };
    return await record(file, fixes);
  } catch (error) {
    return { file, error: 'invalid', message: explainFailure(error, 'read') };
  }
}

async function record(file: string, fixes: readonly Fix[]): Promise<Summary | Failure> {
  const startMs = startTimeOf(fixes);
  const context = await openContext({
    ...nodePorts(':memory:', tmpdir()),
    clock: { ...systemClock, nowMs: () => startMs },
  });
  try {
    const recording = await createRecording(context, noReceiver);
    await recording.start();
    await recording.playBack(fixes);
    await recording.stop();
    const { isTooShort, defaultName } = await recording.summary();
    if (isTooShort) {
      return {
        file,
        error: 'too-short',
        message: wordProblem({ code: 'ride-too-short', minDistanceM: MIN_TRIP_DISTANCE_M }),
      };
    }
    const trip = await recording.save(defaultName);
    return summarise(file, trip.name, await context.trips.ride(trip.id), trip.laps.length || null);
  } finally {
    await context.close();
  }
}
