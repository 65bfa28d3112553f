import type { Trip } from '@bike/logbook/trips/trip';
import { useNavigation } from '@react-navigation/native';
import Scissors from 'lucide-react-native/icons/scissors';
import Sigma from 'lucide-react-native/icons/sigma';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SwitchRow } from '../../ui/SwitchRow';
import { CloudRow } from '../account/CloudRow';
import { ExportRows } from '../export/ExportRows';

export function Actions({ trip }: { trip: Trip }): ReactElement {
  const navigation = useNavigation();
  const { trips } = useLogbook();
  const dialogs = useDialogs();
  const count = useAction((inTotals: boolean) => trips.edit(trip.id, { inTotals }));
  const remove = useAction(async () => {
    const confirmed = await dialogs.confirm({
      title: 'Delete this trip?',
      message: `“${trip.name}” stays in Recently deleted for 30 days.`,
      confirmLabel: 'Delete',
      destructive: true,
    });
    if (!confirmed) return;
    await trips.remove([trip.id]);
    if (navigation.canGoBack()) navigation.goBack();
  });

  return (
    <>
      <Section title="Keep a copy">
        <CloudRow trip={trip} />
        <ExportRows trip={trip} />
      </Section>
      <Section>
        {trip.kind === 'ride' && (
          <SwitchRow
            icon={Sigma}
            title="Count in totals"
            subtitle="Overview and records"
            value={trip.inTotals}
            onChange={count.run}
          />
        )}
        <Row
          icon={Scissors}
          title="Repair"
          subtitle="Trim, cut or split"
          chevron
          onPress={() => navigation.navigate('Repair', { tripId: trip.id })}
        />
        <Row icon={Trash} tone="danger" title="Delete trip" onPress={remove.run} />
      </Section>
    </>
  );
}
