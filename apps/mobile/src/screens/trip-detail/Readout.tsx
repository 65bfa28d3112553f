import { readingAt } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import type { Playhead } from './playhead';
import { usePlayhead } from './use-playhead';

/** The window width, at the usual text size, that five values need. */
const ONE_ROW_PT = 355;

/** Where the playhead is: distance, time, speed, elevation and gradient, as far as the trip has them. */
export function Readout({
  profile,
  playhead,
}: {
  profile: Profile;
  playhead: Playhead;
}): ReactElement | null {
  const format = useFormat();
  const needsTwoRows = useLayout().textWidth < ONE_ROW_PT;
  const moment = usePlayhead(playhead, (state) => state.moment);
  if (!moment) return null;

  const { speedMps, elevM, gradient } = readingAt(profile, moment.distanceM);
  const values = {
    Distance: format.distance(moment.distanceM),
    Time: profile.movingS && format.clock(moment.elapsedS),
    Speed: profile.speedMps && (moment.stop ? 'Paused' : format.speed(speedMps)),
    Elevation: profile.elevM && format.elevation(elevM),
    Gradient: profile.gradient && format.percent(gradient, 1),
  };
  return (
    <View testID="readout" style={styles.readout}>
      {Object.entries(values).map(([label, value]) => {
        if (value === null) return null;
        const [number, unit] = value.split(' ');
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${value}`}
            style={needsTwoRows ? styles.third : { flex: label === 'Speed' ? 1.25 : 1 }}
          >
            <Text variant="caption" color="secondary">
              {label}
            </Text>
            <Text variant="callout" weight="700" numberOfLines={1}>
              {number}
              {unit && (
                <Text variant="caption" color="secondary">
                  {` ${unit}`}
                </Text>
              )}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  readout: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.xs },
  third: { width: '33.3%' },
});
