import { readingAt } from '@bike/core/digest/profile';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../charts/DragSurface';
import { usePlot } from '../../charts/plot';
import { ProfileMarker } from '../../charts/ProfileMarker';
import { SERIES } from '../../charts/series';
import type { ChartSeries } from '../../charts/series';
import { sliderProps } from '../../charts/slider-props';
import { useFormat } from '../../ui/use-format';
import type { Playhead } from './playhead';
import { usePlayhead } from './use-playhead';

interface ScrubberProps {
  readonly playhead: Playhead;
  readonly label: string;
  /** What a screen reader says after the distance. */
  readonly series: ChartSeries;
}

/** Shows and moves the playhead on the chart that it is placed in. */
export function Scrubber(props: ScrubberProps): ReactElement {
  return (
    <DragSurface onMove={props.playhead.scrubTo}>
      <Position {...props} />
    </DragSurface>
  );
}

function Position({ playhead, label, series }: ScrubberProps): ReactElement {
  const { profile } = usePlot();
  const format = useFormat();
  const distanceM = usePlayhead(playhead, ({ moment }) => moment?.distanceM ?? null);
  const value = readingAt(profile, distanceM ?? 0)[series];
  const spoken = [
    format.distance(distanceM ?? 0),
    ...(value === null ? [] : [SERIES[series].write(value, format)]),
  ].join(', ');
  return (
    <View
      style={StyleSheet.absoluteFill}
      {...sliderProps({
        label,
        spoken,
        distanceM: distanceM ?? 0,
        totalM: profile.distanceM,
        onChange: playhead.scrubTo,
      })}
    >
      {distanceM !== null && <ProfileMarker distanceM={distanceM} />}
    </View>
  );
}
