import { nice, ticks } from 'd3-array';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { space, useTheme } from '../ui/theme';
import { useFormat } from '../ui/use-format';

export const PLOT_HEIGHT = 170;
/** Room at the top of the plot for the tallest bar's value. */
const HEADROOM = 20;
const TICKS = 3;
/** Labels stand in narrow columns; a screen reader gets the values in full. */
export const AXIS_LABEL = { variant: 'caption', color: 'secondary', maxFontSizeMultiplier: 1.2 } as const;

interface Scale {
  readonly top: number;
  readonly levels: readonly number[];
  readonly heightOf: (value: number) => number;
}

/** From 0 to a round number that holds all the values. */
export function scaleTo(values: readonly number[]): Scale {
  const [, top] = nice(0, Math.max(TICKS, ...values), TICKS);
  return { top, levels: ticks(0, top, TICKS), heightOf: (value) => (value / top) * (PLOT_HEIGHT - HEADROOM) };
}

export function GridLines({ scale }: { scale: Scale }): ReactElement[] {
  const { separator } = useTheme().colors;
  return scale.levels.map((level) => (
    <View
      key={level}
      style={[styles.gridLine, { top: PLOT_HEIGHT - scale.heightOf(level), backgroundColor: separator }]}
    />
  ));
}

export function ValueAxis({ scale }: { scale: Scale }): ReactElement {
  const format = useFormat();
  return (
    <View aria-hidden>
      <Text {...AXIS_LABEL} style={styles.spacer}>
        {format.number(scale.top)}
      </Text>
      {scale.levels.map((level) => (
        <Text
          key={level}
          {...AXIS_LABEL}
          style={[styles.tick, { top: PLOT_HEIGHT - scale.heightOf(level) - space.sm }]}
        >
          {format.number(level)}
        </Text>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  gridLine: { position: 'absolute', left: 0, right: 0, height: StyleSheet.hairlineWidth },
  // Gives the axis the width of its longest number.
  spacer: { opacity: 0 },
  tick: { position: 'absolute', right: 0 },
});
