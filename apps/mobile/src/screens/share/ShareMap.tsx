import type { SharePreview } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import Camera from 'lucide-react-native/icons/camera';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clustered } from '../../map/cluster';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { endMarkers } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { Icon } from '../../ui/Icon';
import { radius, space, useTheme } from '../../ui/theme';
import { useAreaCircles } from '../hidden-areas/use-area-circles';

const PIN_SPACING_PT = 32;

export function ShareMap({
  preview: { ride, areas },
  showsPins,
}: {
  preview: SharePreview;
  showsPins: boolean;
}): ReactElement {
  const style = useLineStyle();
  const paths = useMemo(() => (ride ? exactPathsOf(ride.outline) : []), [ride]);
  const lines = useMemo(() => [{ id: 'shared', paths, ...style }], [paths, style]);
  const markers = useMemo(() => {
    const pins = (showsPins && ride?.document.media) || [];
    return [
      ...endMarkers(paths),
      clustered(pins, PIN_SPACING_PT, () => ({
        label: i18n.t('Place of a photo or video'),
        content: <PhotoPlace />,
      })),
    ];
  }, [paths, ride, showsPins]);
  return (
    <MapView
      label={i18n.t('Map of what is shared')}
      lines={lines}
      circles={useAreaCircles(areas)}
      markers={markers}
    />
  );
}

function PhotoPlace(): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View style={[styles.pin, { backgroundColor: colors.raised, boxShadow: shadow }]}>
      <Icon icon={Camera} size={16} />
    </View>
  );
}

const styles = StyleSheet.create({ pin: { padding: space.xs + 2, borderRadius: radius.full } });
