import type { LatLon } from '@bike/core/geo/distance';
import type { Survey } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import { eq } from 'drizzle-orm';
import { inBatches } from '../../db/batches.ts';
import { searchTextOf } from '../../trips/field-values.ts';
import { trips } from '../../trips/schema.ts';
import { derivation } from '../derivation.ts';
import { survey } from './ride.ts';

const SAMPLES = { leastApartM: 700, most: 400, perLookUp: 25 };

export const finish = derivation({
  name: 'finish',
  version: 1,
  needs: {},
  compute: async ({ given: { track } }) => positionOf(track, track.length - 1),
  columns: ({ lat, lon }) => ({ endLat: lat, endLon: lon }),
});

/** Null when the gazetteer fails: a trip is saved regardless. */
export const towns = derivation({
  name: 'towns',
  version: 1,
  needs: { survey },
  async compute({ hasPlaces, placeNamer, pace }, inputs) {
    const names: string[] = [];
    for (const points of inBatches(hasPlaces ? samplesOf(inputs.survey) : [], SAMPLES.perLookUp)) {
      const found = await placeNamer.townsAlong(points).catch(() => null);
      if (!found) return null;
      names.push(...found);
      await pace?.();
    }
    return [...new Set(names)];
  },
  isMissing: (names) => names === null,
  columns: (names) => ({ towns: names }),
  async store(tx, _, { trip }) {
    const searchText = searchTextOf(trip);
    if (searchText !== trip.searchText)
      await tx.update(trips).set({ searchText }).where(eq(trips.id, trip.id));
  },
});

function samplesOf({ track, distancesM }: Survey): LatLon[] {
  const last = track.length - 1;
  const apartM = Math.max(SAMPLES.leastApartM, distancesM[last] / SAMPLES.most);
  const samples: LatLon[] = [];
  for (let i = 0, dueM = 0; i <= last; i++) {
    if (distancesM[i] < dueM && i < last) continue;
    samples.push(positionOf(track, i));
    dueM = distancesM[i] + apartM;
  }
  return samples;
}
