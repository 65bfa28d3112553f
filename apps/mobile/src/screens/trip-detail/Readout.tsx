import { readingAt } from '@bike/core/digest/profile';
import type { Profile } from '@bike/core/digest/profile';
import { textOf, type Parts } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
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
  const { parts } = format;
  const speed = moment.stop ? [{ number: i18n.t('Paused') }] : parts.speed(speedMps);
  const readings: { label: string; value: Parts | null; share?: number }[] = [
    { label: i18n.t('Distance'), value: parts.distance(moment.distanceM) },
    { label: i18n.t('Time'), value: profile.movingS && parts.clock(moment.elapsedS) },
    { label: i18n.t('Speed'), value: profile.speedMps && speed, share: 1.25 },
    { label: i18n.t('Elevation'), value: profile.elevM && parts.elevation(elevM) },
    { label: i18n.t('Gradient'), value: profile.gradient && parts.percent(gradient, 1) },
  ];
  return (
    <View testID="readout" style={styles.readout}>
      {readings.map(({ label, value, share = 1 }) => {
        if (value === null) return null;
        const [{ number, unit }] = value;
        return (
          <View
            key={label}
            accessible
            role="group"
            aria-label={`${label}: ${textOf(value)}`}
            style={needsTwoRows ? styles.third : { flex: share }}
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
