import { whyUncounted } from '@bike/logbook/overview/counting';
import { hasDistance } from '@bike/logbook/trips/too-short';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Pencil from 'lucide-react-native/icons/pencil';
import Route from 'lucide-react-native/icons/route';
import Scissors from 'lucide-react-native/icons/scissors';
import Sigma from 'lucide-react-native/icons/sigma';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { CloudRow } from '../backup/CloudRow';
import { ExportRows } from '../export/ExportRows';
import { ElevationRow } from '../repair/ElevationRow';
import { SportRows } from '../trips/SportRows';
import { useDeleteTrips } from '../trips/use-delete-trips';

export function Actions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { trips } = useLogbook();
  const count = useAction((inTotals: boolean) =>
    trips.edit(trip.id, { inTotals, isConfirmedRide: inTotals && trip.looksDriven }),
  );
  const remove = useDeleteTrips(() => navigation.canGoBack() && navigation.goBack());

  return (
    <>
      <Section title={i18n.t('Keep a copy')}>
        <CloudRow trip={trip} />
        <ExportRows trip={trip} />
      </Section>
      <Section>
        {trip.kind === 'ride' && <SportRows trip={trip} onChange={(change) => trips.edit(trip.id, change)} />}
        {trip.kind === 'ride' && trip.sport === 'cycling' && (
          <SwitchRow
            icon={Sigma}
            title={i18n.t('Count in totals')}
            subtitle={i18n.t('Overview and records')}
            value={!whyUncounted(trip)}
            onChange={count.run}
          />
        )}
        {trip.source === 'manual' && (
          <Row
            icon={Pencil}
            title={i18n.t('Change the figures')}
            chevron
            onPress={() => navigation.navigate('ManualRide', { tripId: trip.id })}
          />
        )}
        {trip.source !== 'manual' && hasDistance(trip) && (
          <Row
            icon={Scissors}
            title={i18n.t('Repair')}
            subtitle={i18n.t('Trim, cut or split')}
            chevron
            onPress={() => navigation.navigate('Repair', { tripId: trip.id })}
          />
        )}
        {trip.hasPlaces && !trip.isIndoor && (
          <>
            <Row
              icon={Route}
              title={i18n.t('Open in the planner')}
              subtitle={i18n.t('Makes a new route from it')}
              chevron
              onPress={() => navigation.navigate('Planner', { tripId: trip.id })}
            />
            <ElevationRow trip={trip} />
          </>
        )}
        <Row
          icon={Trash}
          tone="danger"
          title={i18n.t('Delete trip')}
          onPress={() => remove.run([trip.id], trip.name)}
        />
      </Section>
    </>
  );
}
