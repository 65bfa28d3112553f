import { DERIVATIONS } from '../../src/derived/registry.ts';

/** The registry of an earlier release, in which `entry` gave `alter` of what it gives today. */
export function withOlder(entry, alter = (value) => value) {
  const compute = async (...needs) => alter(await entry.compute(...needs));
  return DERIVATIONS.map((each) =>
    each === entry ? { ...entry, version: entry.version - 1, compute } : each,
  );
}

export const withHalfTheDistance = (figures) => ({ ...figures, distanceM: figures.distanceM / 2 });
