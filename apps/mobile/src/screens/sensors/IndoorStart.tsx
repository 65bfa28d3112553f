import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { Button } from '../../ui/Button';

/** Whether a sensor is paired that can tell of a ride on a trainer. */
export function useCanRideIndoors(): boolean {
  return useSettings().sensors.some(({ kinds }) => kinds.some((kind) => kind !== 'radar'));
}

export function IndoorStart(): ReactElement | null {
  const { recording } = useLogbook();
  const start = useAction(() => recording.start({ indoor: true }));
  if (!useCanRideIndoors()) return null;
  return (
    <Button
      label={i18n.t('Ride indoors')}
      variant="tinted"
      size="small"
      disabled={start.isBusy}
      onPress={start.run}
    />
  );
}
