import type { LatLon } from '@bike/core/geo/distance';
import Supercluster from 'supercluster';
import type { MapMarker, MarkerSource } from './model';
import { boundsInView } from './projection';

const LAST_ZOOM = 17;
/** Markers just out of view are there too, so that they do not pop in after a small pan. */
const VIEWS_COVERED = 2;

/** `zoomToSplit` is null for a single item, and for items too close for any zoom to part them. */
export type DescribeCluster<T> = (
  members: T[],
  zoomToSplit: number | null,
) => Omit<MapMarker, 'id' | 'position'>;

/**
 * Gathers items that are within `radiusPt` of each other on screen. Members keep the items' order, and the
 * marker sits on the first, which is on the route where their mean may not be.
 */
export function clustered<T extends LatLon>(
  items: readonly T[],
  radiusPt: number,
  describe: DescribeCluster<T>,
): MarkerSource {
  const index = new Supercluster<{ item: number }>({ radius: radiusPt, maxZoom: LAST_ZOOM }).load(
    items.map(({ lat, lon }, item) => ({
      type: 'Feature',
      properties: { item },
      geometry: { type: 'Point', coordinates: [lon, lat] },
    })),
  );

  function markerOf(indices: number[], zoomToSplit: number | null): MapMarker {
    const members = indices.sort((a, b) => a - b).map((item) => items[item]);
    return { id: `${indices[0]}+${indices.length}`, position: members[0], ...describe(members, zoomToSplit) };
  }

  return (viewport) => {
    const { west, south, east, north } = boundsInView(viewport, VIEWS_COVERED);
    const zoom = Math.min(Math.floor(viewport.zoom), LAST_ZOOM);
    return index.getClusters([west, south, east, north], zoom).map(({ properties }) => {
      if (!('cluster_id' in properties)) return markerOf([properties.item], null);
      const leaves = index.getLeaves(properties.cluster_id, Infinity).map((leaf) => leaf.properties.item);
      const zoomToSplit = index.getClusterExpansionZoom(properties.cluster_id);
      return markerOf(leaves, zoomToSplit > LAST_ZOOM ? null : zoomToSplit);
    });
  };
}
