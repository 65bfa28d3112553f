import { whyUncounted } from '@bike/logbook/overview/counting';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Car from 'lucide-react-native/icons/car';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';

export function DriveNotice({ trip }: { trip: Trip }): ReactElement | null {
  const { trips } = useLogbook();
  const count = useAction(() => trips.edit(trip.id, { isConfirmedRide: true, inTotals: true }));
  if (whyUncounted(trip) !== 'drive') return null;
  return (
    <Banner
      icon={Car}
      title={i18n.t('This looks like a drive')}
      message={i18n.t('It is too fast for a bike, so it is left out of your totals and records.')}
      action={{ label: i18n.t('I rode it'), onPress: count.run, busy: count.isBusy }}
    />
  );
}
