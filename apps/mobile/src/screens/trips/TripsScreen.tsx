import { isDay } from '@bike/core/calendar/days';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import Bike from 'lucide-react-native/icons/bike';
import type { ReactElement } from 'react';
import { EmptyState } from '../../ui/states';
import { EnterRideButton, ImportButton, RecordButton } from './StartButtons';
import { TripList } from './TripList';

/** `from` and `to` are days as YYYY-MM-DD. All may come from a typed address. */
type TripsParams = Partial<Record<'from' | 'to' | 'bike' | 'tag' | 'indoor', string>> | undefined;

export function TripsScreen({ route }: StaticScreenProps<TripsParams>): ReactElement {
  const { from, to, bike, tag, indoor } = route.params ?? {};
  return (
    <TripList
      title={i18n.t('Trips')}
      filter={{
        kind: 'ride',
        days: isDay(from) && isDay(to) ? { from, to } : undefined,
        bike: typeof bike === 'string' ? bike : undefined,
        tag: typeof tag === 'string' ? tag : undefined,
        isIndoor: indoor === 'only' ? true : indoor === 'apart' ? false : undefined,
      }}
      whenNone={
        <EmptyState
          icon={Bike}
          title={i18n.t('No trips yet')}
          message={i18n.t(
            'Record your first ride, or bring earlier ones in from GPX, KML, FIT or a Strava export.',
          )}
        >
          <RecordButton />
          <ImportButton />
          <EnterRideButton />
        </EmptyState>
      }
    />
  );
}
