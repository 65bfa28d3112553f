import type { Bounds } from '../geo/bounds.ts';
import { wrapLon } from '../geo/distance.ts';

/** Rides whose boxes come this close, about 20 km, are of one region. So are the stages of a tour. */
const NEAR_DEG = 0.2;
/** The share of a region's rides that may reach past each edge of the view. */
const OUTLYING_SHARE = 0.1;

/** Where most of the rides are, given the box round each. Of two regions with as many, the first one's. */
export function busiestArea(rides: readonly Bounds[]): Bounds | null {
  const region = regionsOf(rides).reduce((best, each) => (each.length > best.length ? each : best), []);
  if (region.length === 0) return null;
  const outlying = Math.floor(region.length * OUTLYING_SHARE);
  const edge = (side: keyof Bounds, outwards: 1 | -1): number =>
    region.map((box) => box[side]).sort((a, b) => outwards * (b - a))[outlying];
  const area = {
    south: edge('south', -1),
    north: edge('north', 1),
    west: edge('west', -1),
    east: edge('east', 1),
  };
  return shifted(area, wrapLon(area.west) - area.west);
}

/** Within a region, longitudes carry on across the date line. */
function regionsOf(rides: readonly Bounds[]): Bounds[][] {
  const regions: Bounds[][] = [];
  const left = new Set(rides.keys());
  for (const first of left) {
    left.delete(first);
    const region = [rides[first]];
    for (const member of region) {
      for (const index of left) {
        const other = shifted(rides[index], 360 * Math.round((member.west - rides[index].west) / 360));
        if (isNear(member, other) && left.delete(index)) region.push(other);
      }
    }
    regions.push(region);
  }
  return regions;
}

function shifted(box: Bounds, degrees: number): Bounds {
  return degrees === 0 ? box : { ...box, west: box.west + degrees, east: box.east + degrees };
}

function isNear(a: Bounds, b: Bounds): boolean {
  return Math.max(a.south - b.north, b.south - a.north, a.west - b.east, b.west - a.east) <= NEAR_DEG;
}
