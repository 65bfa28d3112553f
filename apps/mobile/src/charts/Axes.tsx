import { clamp } from '@bike/core/math/clamp';
import { i18n } from '@bike/messages/i18n';
import { ticks, tickStep } from 'd3-array';
import { memo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { space, useTheme } from '../ui/theme';
import { useFormat } from '../ui/use-format';
import { usePlot, xAt, yOf } from './plot';

/** Axis labels grow only this much with the rider's text size. The read-outs beside them grow fully. */
const AXIS_TEXT_SCALE = 1.25;
export const VALUE_AXIS_PT = 40;
export const DISTANCE_AXIS_PT = 24;
const DISTANCE_LABEL_PT = 64;
const LABEL_HEIGHT_PT = 20;

/** Grid lines with their values on the right, and distances or minutes underneath. */
export const Axes = memo(function Axes({ isOverTime }: { isOverTime: boolean }): ReactElement {
  const plot = usePlot();
  const { profile, curve, width, height } = plot;
  const { colors } = useTheme();
  const format = useFormat();
  const unit = isOverTime ? { inSi: 60, symbol: i18n.t('min') } : format.units.distance;
  const { startM = 0 } = profile;
  const span = [
    startM / unit.inSi,
    (startM + profile.distanceM) / unit.inSi,
    Math.max(width / 80, 2),
  ] as const;
  const distances = ticks(...span);
  const decimals = clamp(Math.ceil(-Math.log10(tickStep(...span))), 0, 3) || 0;

  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <View style={[styles.gridLine, { top: height, width, backgroundColor: colors.separator }]} />
      {curve?.ticks.map((value) => (
        <View
          key={value}
          style={[styles.valueTick, { top: yOf(curve, value, height) - LABEL_HEIGHT_PT / 2 }]}
        >
          <View style={{ width, height: StyleSheet.hairlineWidth, backgroundColor: colors.separator }} />
          <Label text={format.number(value)} />
        </View>
      ))}
      {distances.map((distance) => {
        const left = xAt(plot, distance * unit.inSi) - (distance > 0 ? DISTANCE_LABEL_PT / 2 : 0);
        return (
          <View
            key={distance}
            style={[styles.distanceTick, { top: height + 6, left }, distance > 0 && styles.centred]}
          >
            <Label text={distance > 0 ? format.number(distance, decimals) : `0 ${unit.symbol}`} />
          </View>
        );
      })}
    </View>
  );
});

function Label({ text }: { text: string }): ReactElement {
  return (
    <Text variant="caption" color="secondary" maxFontSizeMultiplier={AXIS_TEXT_SCALE}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', height: StyleSheet.hairlineWidth },
  valueTick: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    height: LABEL_HEIGHT_PT,
  },
  distanceTick: { position: 'absolute', width: DISTANCE_LABEL_PT },
  centred: { alignItems: 'center' },
});
