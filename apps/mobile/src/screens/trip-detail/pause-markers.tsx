import { isNoticeable, totalDurationS } from '@bike/core/digest/stops';
import type { Stop } from '@bike/core/digest/stops';
import Pause from 'lucide-react-native/icons/pause';
import PowerOff from 'lucide-react-native/icons/power-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { clustered } from '../../map/cluster';
import type { MarkerSource } from '../../map/model';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { radius, size, useTheme } from '../../ui/theme';
import type { Format } from '../../ui/use-format';

const CLUSTER_RADIUS_PT = 64;

/** Pauses with their durations. Those that crowd share a pin, which a press zooms in on. */
export function pauseMarkers(
  stops: readonly Stop[],
  format: Format,
  onPress: (stop: Stop) => void,
): MarkerSource {
  return clustered(stops.filter(isNoticeable), CLUSTER_RADIUS_PT, (members, zoomToSplit) => {
    const duration = format.duration(totalDurationS(members));
    const wasInterrupted = members.length === 1 && members[0].kind === 'interrupted';
    const what = members.length > 1 ? `Pauses: ${members.length}` : wasInterrupted ? 'Not recorded' : 'Pause';
    return {
      label: `${what}, ${duration}`,
      anchor: 'bottom',
      content: <PausePin duration={duration} count={members.length} wasInterrupted={wasInterrupted} />,
      onPress: () => onPress(members[0]),
      zoomOnPress: zoomToSplit ?? undefined,
    };
  });
}

function PausePin({
  duration,
  count,
  wasInterrupted,
}: {
  duration: string;
  count: number;
  wasInterrupted: boolean;
}): ReactElement {
  const { colors } = useTheme();
  const ground = { backgroundColor: colors.raised };
  return (
    <View style={styles.pin}>
      <View style={[styles.pill, ground]}>
        {count > 1 ? (
          <View style={[styles.count, { backgroundColor: colors.warningFill }]}>
            <Text variant="caption" weight="700" color="onWarning" maxFontSizeMultiplier={1.3}>
              {count}
            </Text>
          </View>
        ) : (
          <View style={styles.count}>
            <Icon
              icon={wasInterrupted ? PowerOff : Pause}
              size={11}
              color="warning"
              filled={!wasInterrupted}
            />
          </View>
        )}
        <Text variant="caption" weight="600" maxFontSizeMultiplier={1.3} numberOfLines={1}>
          {wasInterrupted ? `Not recorded, ${duration}` : duration}
        </Text>
      </View>
      <View style={[styles.stem, { backgroundColor: colors.secondary }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  pin: { minHeight: size.touch, paddingHorizontal: 4, alignItems: 'center', justifyContent: 'flex-end' },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingVertical: 2,
    paddingLeft: 2,
    paddingRight: 7,
    borderRadius: radius.full,
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.3)',
  },
  count: { minWidth: 16, alignItems: 'center', paddingHorizontal: 3, borderRadius: radius.full },
  stem: { width: 1.5, height: 12 },
});
