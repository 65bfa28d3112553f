import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Upload from 'lucide-react-native/icons/upload';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { Section } from '../../ui/Section';
import { space } from '../../ui/theme';
import { shareExported } from '../export/share-exported';

/** For the rider's own account elsewhere, so nothing of the ride is hidden. */
export function SendToApp({ trip }: { trip: Trip }): ReactElement {
  return (
    <Section
      title={i18n.t('Send to another app')}
      footer={i18n.t(
        'The whole ride, with its start and end, for your Strava or Garmin Connect. FIT also keeps the laps.',
      )}
      padded
    >
      <View style={styles.buttons}>
        <SendAs tripId={trip.id} format="fit" />
        {trip.hasPlaces && <SendAs tripId={trip.id} format="gpx" />}
      </View>
    </Section>
  );
}

function SendAs({ tripId, format }: { tripId: string; format: 'fit' | 'gpx' }): ReactElement {
  const { exports, sharing } = useLogbook();
  const send = useAction(async () =>
    shareExported(await exports.write(await sharing.wholeRide(tripId), format)),
  );
  return (
    <Button
      label={i18n.t('Send {format}', { format: format.toUpperCase() })}
      icon={Upload}
      variant="tinted"
      size="small"
      busy={send.isBusy}
      onPress={() => send.run()}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  button: { flexGrow: 1 },
});
