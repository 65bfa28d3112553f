import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Navigation from 'lucide-react-native/icons/navigation';
import type { ReactElement } from 'react';
import { Button } from '../../ui/Button';
import { useStartFollowing } from './use-start-following';

export function FollowButton({ trip }: { trip: Trip }): ReactElement {
  const start = useStartFollowing();
  return (
    <Button
      label={i18n.t('Follow')}
      icon={Navigation}
      variant="tinted"
      busy={start.isBusy}
      onPress={() => start.run(trip.id)}
    />
  );
}
