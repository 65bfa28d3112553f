import { fitNotes, MAX_NAME_LENGTH } from '../trips/labels.ts';
import type { TripEdit } from '../trips/trip.ts';

export type Labels = Required<TripEdit>;

/** What each of a repair's `count` results inherits from its originals, which are in order of time. */
export function labelsAfterRepair(originals: readonly Labels[], count: number): Labels[] {
  const { name, notes, bike, inTotals } = originals.length > 1 ? merged(originals) : originals[0];
  return Array.from({ length: count }, (_, i) => ({
    name: count > 1 ? numbered(name, i + 1) : name,
    ...{ notes, bike, inTotals },
  }));
}

function merged(originals: readonly Labels[]): Labels {
  return {
    name: originals[0].name.replace(/ \(1\)$/, ''),
    notes: fitNotes([...new Set(originals.map((trip) => trip.notes).filter(Boolean))].join('\n\n')),
    bike: originals.find((trip) => trip.bike !== null)?.bike ?? null,
    inTotals: originals.some((trip) => trip.inTotals),
  };
}

function numbered(name: string, part: number): string {
  const suffix = ` (${part})`;
  return (
    [...name]
      .slice(0, MAX_NAME_LENGTH - suffix.length)
      .join('')
      .trimEnd() + suffix
  );
}
