import type { Profile } from '@bike/core/digest/profile';
import { pointAtDistance } from '@bike/core/repair/selection';
import type { Selection } from '@bike/core/repair/selection';
import { valueAt } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { DragSurface } from '../../charts/DragSurface';
import { ProfileChart } from '../../charts/ProfileChart';
import { ProfileMarker } from '../../charts/ProfileMarker';
import { ProfileRange } from '../../charts/ProfileRange';
import { sliderProps } from '../../charts/slider-props';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

interface SelectionChartProps {
  readonly trip: Trip;
  readonly track: Track;
  readonly distancesM: Float64Array;
  readonly profile: Profile;
  readonly selection: Selection;
  readonly onChange: (selection: Selection) => void;
}

/** A point of the chart is hundreds of metres of a long trip, so buttons do the fine work. */
const NUDGE_M = 50;
const PLOT_PT = 80;
const handleNames = () => ({
  trim: [i18n.t({ id: 'Start (of a route)', message: 'Start' }), i18n.t('End')],
  cut: [i18n.t('Cut from'), i18n.t('Cut to')],
});

export function SelectionChart(props: SelectionChartProps): ReactElement {
  const { profile, selection, onChange } = props;
  const format = useFormat();
  const totalM = profile.distanceM;
  const series = profile.speedMps ? 'speedMps' : 'elevM';
  const split = (atM: number): void => onChange({ tool: 'split', atM });
  return (
    <Section>
      <View style={styles.chart}>
        <Text variant="footnote" color="secondary">
          {profile.speedMps
            ? i18n.t('Speed along the trip. Drag to choose.')
            : profile.elevM
              ? i18n.t('Elevation along the trip. Drag to choose.')
              : i18n.t('Drag to choose.')}
        </Text>
        <ProfileChart profile={profile} series={series} height={PLOT_PT}>
          {selection.tool === 'split' ? (
            <DragSurface onMove={split}>
              <View
                style={StyleSheet.absoluteFill}
                {...sliderProps({
                  label: i18n.t('Where to split'),
                  distanceM: selection.atM,
                  totalM,
                  spoken: format.distance(selection.atM, 2),
                  onChange: split,
                })}
              />
              <ProfileMarker distanceM={selection.atM} />
            </DragSurface>
          ) : (
            <ProfileRange
              range={selection}
              selects={selection.tool === 'trim' ? 'kept' : 'removed'}
              onChange={(range) => onChange({ ...selection, ...range })}
            />
          )}
        </ProfileChart>
      </View>
      {selection.tool === 'split' ? (
        <HandleRow
          {...props}
          name={i18n.t('Split at')}
          atM={selection.atM}
          limitsM={[0, totalM]}
          onMove={split}
        />
      ) : (
        <>
          <HandleRow
            {...props}
            name={handleNames()[selection.tool][0]}
            atM={selection.fromM}
            limitsM={[0, selection.toM]}
            onMove={(fromM) => onChange({ ...selection, fromM })}
          />
          <HandleRow
            {...props}
            name={handleNames()[selection.tool][1]}
            atM={selection.toM}
            limitsM={[selection.fromM, totalM]}
            onMove={(toM) => onChange({ ...selection, toM })}
          />
        </>
      )}
    </Section>
  );
}

interface HandleRowProps extends Pick<SelectionChartProps, 'trip' | 'track' | 'distancesM'> {
  readonly name: string;
  readonly atM: number;
  readonly limitsM: readonly [least: number, most: number];
  readonly onMove: (metres: number) => void;
}

function HandleRow({ trip, track, distancesM, name, atM, limitsM, onMove }: HandleRowProps): ReactElement {
  const format = useFormat();
  const [leastM, mostM] = limitsM;
  const timeMs = trip.kind === 'ride' ? valueAt(track.timeMs, pointAtDistance(distancesM, atM)) : null;
  const time = timeMs === null ? '' : ` · ${format.time(timeMs, trip.timeZone)}`;
  return (
    <Row
      title={name}
      subtitle={format.distance(atM, 2) + time}
      trailing={
        <View style={styles.nudges}>
          <IconButton
            label={i18n.t('{name}: earlier', { name })}
            icon={Minus}
            variant="secondary"
            disabled={atM <= leastM}
            onPress={() => onMove(Math.max(leastM, atM - NUDGE_M))}
          />
          <IconButton
            label={i18n.t('{name}: later', { name })}
            icon={Plus}
            variant="secondary"
            disabled={atM >= mostM}
            onPress={() => onMove(Math.min(mostM, atM + NUDGE_M))}
          />
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  chart: { padding: space.lg, paddingBottom: space.sm, gap: space.md },
  nudges: { flexDirection: 'row', gap: space.sm, marginVertical: -space.xs },
});
