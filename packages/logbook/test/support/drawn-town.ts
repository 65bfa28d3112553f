import { at, drawnMap, way } from '@bike/routing/testing/drawn-map';
import { drawnTerrain } from '@bike/routing/testing/drawn-terrain';
import { startMapProvider } from './map-provider.ts';

export { at };

const BLOCK_M = 400;
const LINES = Array.from({ length: 11 }, (_, i) => (i - 2) * BLOCK_M);

/** Streets 400 m apart, named "East 400" and "North 800" after where they lie, on land that rises by 4% to the north. */
export async function startTownProvider(t) {
  const { tile } = drawnMap(
    LINES.flatMap((metres) => [
      way(
        [
          [metres, LINES[0]],
          [metres, LINES.at(-1)],
        ],
        { name: `East ${metres}`, surface: 'paved' },
      ),
      way(
        [
          [LINES[0], metres],
          [LINES.at(-1), metres],
        ],
        { name: `North ${metres}`, surface: 'paved' },
      ),
    ]),
  );
  const terrain = drawnTerrain(
    ({ lat }) => 1000 + (0.04 * 1000 * (lat - at(0, 0).lat)) / (at(0, 1000).lat - at(0, 0).lat),
  );
  const provider = await startMapProvider(t);
  provider.intercept = async (path) => {
    const [z, x, y] = /(\d+)\/(\d+)\/(\d+)\.\w+$/.exec(path)?.slice(1).map(Number) ?? [];
    if (path.startsWith('/planet/') && z === 14) return { body: await tile({ x, y }) };
    if (path.includes('/terrarium/') && z === 12) return { body: await terrain({ x, y }) };
    return undefined;
  };
  return provider;
}

/** A fix each second at 6 m/s through `[east, north]` corners, each off by `jitter()` metres. */
export function fixesThrough(corners, startMs, jitter = () => 0) {
  const fixes = [];
  for (const [i, [east, north]] of corners.slice(1).entries()) {
    const [fromEast, fromNorth] = corners[i];
    const seconds = Math.round(Math.hypot(east - fromEast, north - fromNorth) / 6);
    for (let s = 1; s <= seconds; s++) {
      const [x, y] = [
        fromEast + ((east - fromEast) * s) / seconds,
        fromNorth + ((north - fromNorth) * s) / seconds,
      ];
      const timeMs = startMs + 1000 * (fixes.length + 1);
      fixes.push({ ...at(x + jitter(), y + jitter()), timeMs, elevM: null, speedMps: 6, accuracyM: 5 });
    }
  }
  return fixes;
}
