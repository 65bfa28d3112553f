import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { Sheet } from '../../ui/Sheet';
import { useFormat } from '../../ui/use-format';
import { useLiveRideValue } from './use-live-ride';

/** Asks what to do with a ride that was under way when the app was killed. */
export function RecoveryPrompt(): ReactElement | null {
  const { recording } = useLogbook();
  const navigation = useNavigation();
  const format = useFormat();
  const ride = useLiveRideValue((live) => (live?.isRecovered ? live : null));
  const { run } = useAction(async (choice: () => Promise<void>) => {
    navigation.navigate('Record');
    await choice();
  });
  if (!ride) return null;
  const ridden = format.distance(ride.distanceM);
  const message =
    ride.riddenSinceStopM > 0
      ? i18n.t(
          'The app was closed. You pressed Stop at {ridden} and rode {since} more. All of it is safe, and you choose what to save.',
          { ridden, since: format.distance(ride.riddenSinceStopM) },
        )
      : ride.state === 'stopping'
        ? i18n.t('The app was closed before you saved your ride. What you rode so far ({ridden}) is safe.', {
            ridden,
          })
        : i18n.t('The app was closed during your ride. What you rode so far ({ridden}) is safe.', { ridden });
  return (
    <Sheet
      title={i18n.t('Continue or Stop?')}
      message={message}
      // Only the rider knows whether the ride is over, so the question stays until it is answered.
      onClose={() => undefined}
    >
      <Button label={i18n.t('Continue')} size="glove" onPress={() => run(recording.carryOn)} />
      <Button label={i18n.t('Stop')} size="glove" variant="secondary" onPress={() => run(recording.stop)} />
    </Sheet>
  );
}
