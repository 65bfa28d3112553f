import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentBounds } from '../../map/content-bounds';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { useLineStyle } from '../../map/use-line-style';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { QueryFallback } from '../../ui/QueryFallback';
import { useSquareLines } from './use-square-lines';

/** A ride over the map squares that it added to those visited before. */
export function RideSquaresScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const { left, right, bottom } = useSafeAreaInsets();
  const style = useLineStyle();
  const query = useLogbookQuery({
    key: ['ride-squares', tripId],
    topics: ['trips'],
    async read({ trips, overview, digests }) {
      const trip = await trips.get(tripId);
      const paths = exactPathsOf((await digests.get(tripId)).line);
      return { name: trip.name, paths, squares: await overview.squaresOf(trip) };
    },
  });
  const { data } = query;
  const squares = useSquareLines(data?.squares);
  const lines = useMemo(
    () => data && [...squares, { id: 'route', paths: data.paths, ...style }],
    [data, squares, style],
  );
  if (!data || !lines) return <QueryFallback query={query} />;
  return (
    <MapView
      label={i18n.t('Map of {name}', { name: data.name })}
      lines={lines}
      fit={contentBounds(
        lines.filter(({ id }) => id !== 'squares'),
        [],
      )}
      insets={{ left, right, bottom }}
    />
  );
}
