import Bike from 'lucide-react-native/icons/bike';
import RadioOff from 'lucide-react-native/icons/bluetooth-off';
import Car from 'lucide-react-native/icons/car-front';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { radius, space, useTheme } from '../../ui/theme';
import { wordRadar } from './sensor-look';
import { usePolling } from './use-sensors';

const RANGE_M = 140;
const CLOSE_M = 40;
const MARK = 24;

/** Without the phone's inset. 0 for a rider without a radar. */
export function useRadarWidth(): number {
  return useSettings().sensors.some(({ kinds }) => kinds.includes('radar')) ? MARK + 2 * space.xs : 0;
}

/** The road behind, down the edge of the screen: the rider at the top, and each vehicle on its way up. */
export function RadarStrip({ isHeaderless }: { isHeaderless: boolean }): ReactElement | null {
  const { sensors } = useLogbook();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const hasRadar = useRadarWidth() > 0;
  usePolling(250, hasRadar);
  if (!hasRadar) return null;
  const { vehicles } = sensors.readings();
  const nearestM = vehicles?.at(0)?.distanceM;
  const alarm = nearestM === undefined ? null : nearestM <= CLOSE_M ? colors.danger : colors.warning;
  const ink = alarm ? colors.surface : vehicles ? colors.accent : colors.secondary;
  const Head = vehicles ? Bike : RadioOff;
  return (
    <View
      accessible
      role="img"
      aria-label={wordRadar(vehicles)}
      style={[
        styles.strip,
        {
          backgroundColor: alarm ?? colors.fill,
          paddingTop: (isHeaderless ? insets.top : 0) + space.sm,
          paddingBottom: insets.bottom + space.sm,
          paddingRight: insets.right + space.xs,
        },
      ]}
    >
      <Head size={MARK} color={ink} />
      <View style={styles.road}>
        {vehicles?.map(({ id, distanceM }) => (
          <View
            key={id}
            style={[
              styles.vehicle,
              { top: `${Math.min(distanceM / RANGE_M, 1) * 100}%`, backgroundColor: colors.surface },
            ]}
          >
            <Car size={MARK - space.sm} color={colors.text} />
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { paddingLeft: space.xs, gap: space.xs },
  road: { flex: 1, marginBottom: MARK },
  vehicle: {
    position: 'absolute',
    width: MARK,
    height: MARK,
    borderRadius: radius.full,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
