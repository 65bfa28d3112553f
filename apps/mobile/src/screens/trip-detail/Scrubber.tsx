import { readingAt } from '@bike/core/digest/profile';
import { clamp } from '@bike/core/math/clamp';
import type { DistanceRange } from '@bike/core/track/track';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../charts/DragSurface';
import { usePlot } from '../../charts/plot';
import { ProfileMarker } from '../../charts/ProfileMarker';
import { SERIES } from '../../charts/series';
import type { ChartSeries } from '../../charts/series';
import { sliderProps } from '../../charts/slider-props';
import { Sweep } from '../../charts/Sweep';
import { useFormat } from '../../ui/use-format';
import type { Playhead } from './playhead';
import { usePlayhead } from './use-playhead';

interface ScrubberProps {
  readonly playhead: Playhead;
  readonly label: string;
  /** What a screen reader says after the distance. */
  readonly series: ChartSeries;
  readonly onSweep?: (range: DistanceRange) => void;
}

/** Shows and moves the playhead on the chart that it is placed in. */
export function Scrubber({ onSweep, ...props }: ScrubberProps): ReactElement {
  const surface = { onMove: props.playhead.scrubTo, children: <Position {...props} /> };
  return onSweep ? <Sweep {...surface} onSweep={onSweep} /> : <DragSurface {...surface} />;
}

function Position({ playhead, label, series }: ScrubberProps): ReactElement {
  const { profile } = usePlot();
  const format = useFormat();
  const distanceM = usePlayhead(playhead, ({ moment }) => moment?.distanceM ?? null);
  const { startM = 0, distanceM: totalM } = profile;
  const shownM = clamp(distanceM ?? 0, startM, startM + totalM);
  const value = readingAt(profile, shownM)[series];
  const spoken = [
    format.distance(shownM),
    ...(value === null ? [] : [SERIES[series].write(value, format)]),
  ].join(', ');
  return (
    <View
      style={StyleSheet.absoluteFill}
      {...sliderProps({
        label,
        spoken,
        distanceM: shownM,
        startM,
        totalM,
        onChange: playhead.scrubTo,
      })}
    >
      {distanceM !== null && (distanceM === shownM || profile.startM === undefined) && (
        <ProfileMarker distanceM={shownM} />
      )}
    </View>
  );
}
