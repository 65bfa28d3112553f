import { lapFigureSteps } from '@bike/core/figures/lap-figures';
import type { LapFigures } from '@bike/core/figures/lap-figures';
import { finishPaced } from '@bike/core/track/steps';
import { pacer } from '../pace.ts';
import type { TripReader } from '../trips/reader.ts';

/** Reads the full track, so it is for a trip that has laps. */
export async function lapTable(
  trips: Pick<TripReader, 'get' | 'ride'>,
  tripId: string,
): Promise<LapFigures[]> {
  const pace = pacer();
  const { laps } = await trips.get(tripId);
  return finishPaced(lapFigureSteps(await trips.ride(tripId, pace), laps), pace);
}
