import type { LatLon } from '@bike/core/geo/distance';
import type { Track } from '@bike/core/track/track';
import { i18n } from '@bike/messages/i18n';
import Sun from 'lucide-react-native/icons/sun';
import { memo, useMemo } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { RiderDot } from '../../map/pins';
import { useLiveLine } from '../../map/use-live-line';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { IconButton } from '../../ui/IconButton';
import { showToast } from '../../ui/toast';
import { useFollowLayers } from '../follow/use-follow-layers';

const RIDER = <RiderDot />;

/** The followed trip underneath, the ride so far on top, and the rider in the middle. */
export const RecordMap = memo(function RecordMap({
  track,
  position,
}: {
  track: Track | null;
  position: LatLon | null;
}) {
  const followed = useFollowLayers();
  const liveLines = useLiveLine(track);
  const lines = useMemo(() => [...followed.lines, ...liveLines], [followed.lines, liveLines]);
  const markers = useMemo(
    () => [...followed.markers, ...(position ? [{ id: 'rider', position, content: RIDER }] : [])],
    [followed.markers, position],
  );
  return (
    <MapView
      label={i18n.t('Map of your ride')}
      lines={lines}
      markers={markers}
      follow={position}
      controls={<KeepAwakeButton />}
    />
  );
});

function KeepAwakeButton(): ReactElement {
  const { settings } = useLogbook();
  const { keepAwake } = useSettings();
  const toggle = useAction(async () => {
    await settings.update({ keepAwake: !keepAwake });
    showToast(keepAwake ? i18n.t('The screen may turn off') : i18n.t('The screen stays on while you record'));
  });
  return (
    <IconButton
      icon={Sun}
      label={keepAwake ? i18n.t('Let the screen turn off') : i18n.t('Keep the screen on')}
      variant={keepAwake ? 'primary' : 'floating'}
      onPress={toggle.run}
    />
  );
}
