import type { TrackFlaw } from '@bike/core/repair/track-flaws';
import { REPAIR_TOPIC } from '@bike/logbook/repair/hints';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import Car from 'lucide-react-native/icons/car';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShowTrip } from '../../navigation/use-show-trip';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useUndo } from './use-undo';
import { noticeOf, offerFor } from './wording';

/** The Undo of a repair that was just made, and the offer of one that the trip seems to need. */
export function RepairHint({ trip }: { trip: Trip }): ReactElement {
  const logbook = useLogbook();
  const { past, undo } = useUndo(trip.id);
  const acknowledge = useAction(() => logbook.repair.acknowledge(trip.id));
  const { data: flaw } = useLogbookQuery({
    key: ['repair-hint', trip.id],
    topics: [REPAIR_TOPIC],
    read: ({ repair }) => repair.hint(trip.id),
  });
  return (
    <>
      {past && !past.isAcknowledged && (
        <Banner
          tone="accent"
          {...noticeOf(past)}
          action={{ label: i18n.t('Undo'), onPress: undo.run, busy: undo.isBusy }}
          onDismiss={acknowledge.run}
        />
      )}
      {flaw && <Offer tripId={trip.id} flaw={flaw} />}
    </>
  );
}

function Offer({ tripId, flaw }: { tripId: string; flaw: TrackFlaw }): ReactElement {
  const { repair } = useLogbook();
  const navigation = useNavigation();
  const showTrip = useShowTrip();
  const { question, answer } = offerFor(flaw, useFormat());
  const dismiss = useAction(() => repair.dismissHint(tripId, flaw.kind));
  const fix = useAction(async () => {
    const [repaired] = await repair.applyTo(tripId, flaw.repair);
    showTrip(repaired.id);
  });
  return (
    <Banner
      tone="warning"
      icon={flaw.kind === 'vehicle' ? Car : Zap}
      message={question}
      onDismiss={dismiss.run}
    >
      <View style={styles.actions}>
        <Button label={answer} variant="plain" size="small" busy={fix.isBusy} onPress={fix.run} />
        {flaw.kind === 'vehicle' && (
          <Button
            label={i18n.t('Review')}
            variant="plain"
            size="small"
            onPress={() => navigation.navigate('Repair', { tripId })}
          />
        )}
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', marginLeft: -space.md, marginBottom: -space.sm },
});
