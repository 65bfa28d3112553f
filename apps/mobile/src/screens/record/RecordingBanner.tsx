import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { rideStatus } from '@bike/logbook/recording/status';
import { i18n } from '@bike/messages/i18n';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import type { ReactElement } from 'react';
import { storageWords } from '../../cues/wording';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/use-format';
import { STATUS_LOOKS } from './status-look';
import { useLiveRideValue } from './use-live-ride';
import { useNowMs } from './use-now';

/** Shows that a ride is under way, and leads back to it. */
export function RecordingBanner(): ReactElement | null {
  const isFocused = useIsFocused();
  const ride = useLiveRideValue((live) => (isFocused ? live : null));
  return ride && <RideBanner ride={ride} />;
}

function RideBanner({ ride }: { ride: LiveRide }): ReactElement {
  const navigation = useNavigation();
  const format = useFormat();
  const { word, tone } = STATUS_LOOKS[rideStatus(ride, useNowMs())];
  return (
    <Banner
      tone={ride.storageProblem ? 'danger' : tone}
      icon={CircleDot}
      title={ride.storageProblem ? storageWords(ride.storageProblem).title : word()}
      message={i18n.t('{distance} · {time} · Back to your ride', {
        distance: format.distance(ride.distanceM),
        time: format.clock(ride.movingS),
      })}
      onPress={() => navigation.navigate('Record')}
    />
  );
}
