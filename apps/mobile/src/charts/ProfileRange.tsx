import type { DistanceRange } from '@bike/core/track/track';
import { i18n } from '@bike/messages/i18n';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, size, useTheme } from '../ui/theme';
import { useFormat } from '../ui/use-format';
import { DragSurface } from './DragSurface';
import { usePlot, xAt } from './plot';
import { sliderProps } from './slider-props';

interface ProfileRangeProps {
  readonly range: DistanceRange;
  readonly onChange: (range: DistanceRange) => void;
  /** Whether the part between the handles is what stays, what goes or what is looked at. The rest, or what goes, is veiled. */
  readonly selects?: 'kept' | 'removed' | 'shown';
}

const ENDS = ['fromM', 'toM'] as const;
type End = (typeof ENDS)[number];

/** Two handles on a `ProfileChart`. A tap or a drag moves the nearer one. */
export function ProfileRange({ range, onChange, selects = 'kept' }: ProfileRangeProps): ReactElement {
  const plot = usePlot();
  const format = useFormat();
  const { colors } = useTheme();
  const held = useRef<End>('fromM');
  const { fromM, toM } = range;
  const totalM = plot.profile.distanceM;
  const ink = { backgroundColor: selects !== 'removed' ? colors.text : colors.danger };
  const veiled =
    selects !== 'removed'
      ? [
          [0, fromM],
          [toM, totalM],
        ]
      : [[fromM, toM]];

  const move = (end: End, distanceM: number): void =>
    onChange(
      end === 'fromM' ? { fromM: Math.min(distanceM, toM), toM } : { fromM, toM: Math.max(distanceM, fromM) },
    );

  return (
    <DragSurface
      onTouch={(distanceM) => (held.current = distanceM < (fromM + toM) / 2 ? 'fromM' : 'toM')}
      onMove={(distanceM) => move(held.current, distanceM)}
    >
      {veiled.map(([startM, endM], i) => (
        <View
          key={i}
          style={[
            styles.veil,
            {
              left: xAt(plot, startM),
              width: xAt(plot, endM - startM),
              backgroundColor: selects === 'shown' ? colors.surface : colors.dangerSoft,
            },
          ]}
        />
      ))}
      {ENDS.map((end) => (
        <View
          key={end}
          style={[styles.handle, { left: xAt(plot, range[end]) - size.touch / 2 }]}
          {...sliderProps({
            label: end === 'fromM' ? i18n.t('Start of the selection') : i18n.t('End of the selection'),
            distanceM: range[end],
            totalM,
            spoken: format.distance(range[end], 2),
            onChange: (distanceM) => move(end, distanceM),
          })}
        >
          <View style={[styles.rule, ink]} />
          <View style={[styles.grip, ink, { borderColor: colors.surface }]} />
        </View>
      ))}
    </DragSurface>
  );
}

const styles = StyleSheet.create({
  veil: { position: 'absolute', top: -2, bottom: -2, opacity: 0.75 },
  handle: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: size.touch,
    alignItems: 'center',
    justifyContent: 'center',
  },
  rule: { position: 'absolute', top: 0, bottom: 0, width: 2 },
  grip: { width: 16, height: 36, borderWidth: 2, borderRadius: radius.full },
});
