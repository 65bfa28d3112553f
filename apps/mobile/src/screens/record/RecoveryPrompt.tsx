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
      ? `The app was closed. You pressed Stop at ${ridden} and rode ${format.distance(ride.riddenSinceStopM)} more. All of it is safe, and you choose what to save.`
      : `The app was closed ${ride.state === 'stopping' ? 'before you saved' : 'during'} your ride. What you rode so far (${ridden}) is safe.`;
  return (
    <Sheet
      title="Continue or Stop?"
      message={message}
      // Only the rider knows whether the ride is over, so the question stays until it is answered.
      onClose={() => undefined}
    >
      <Button label="Continue" size="glove" onPress={() => run(recording.carryOn)} />
      <Button label="Stop" size="glove" variant="secondary" onPress={() => run(recording.stop)} />
    </Sheet>
  );
}
