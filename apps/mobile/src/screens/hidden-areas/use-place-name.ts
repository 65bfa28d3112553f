import type { LatLon } from '@bike/core/geo/distance';
import { useLogbookQuery } from '../../state/use-logbook-query';

export function usePlaceName({ lat, lon }: LatLon): string | undefined {
  return useLogbookQuery({
    key: ['place', lat, lon],
    topics: [],
    read: ({ placeNamer }) => placeNamer.nearest(lat, lon),
    keepPrevious: true,
  }).data?.name;
}
