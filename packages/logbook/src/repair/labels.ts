import { combineFields, EDITABLE_FIELDS } from '../trips/field-values.ts';
import { MAX_NAME_LENGTH } from '../trips/labels.ts';
import type { TripEdit } from '../trips/trip.ts';

export type Labels = Required<TripEdit>;

/** What each of a repair's `count` results inherits from its originals, which are in order of time. */
export function labelsAfterRepair(originals: readonly Labels[], count: number): Labels[] {
  const labels = combineFields(EDITABLE_FIELDS, originals);
  return Array.from({ length: count }, (_, i) => ({
    ...labels,
    name: count > 1 ? numbered(labels.name, i + 1) : labels.name,
  }));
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
