import type { Profile } from '@bike/core/digest/profile';
import type { Stretch } from '@bike/core/digest/stretch';
import type { DistanceRange } from '@bike/core/track/track';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Flag from 'lucide-react-native/icons/flag';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProfileChart } from '../../charts/ProfileChart';
import { ProfileRange } from '../../charts/ProfileRange';
import { Button } from '../../ui/Button';
import { Figure, FigureGrid } from '../../ui/Figure';
import { radius, size, space, useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { useLayout } from '../../ui/use-layout';
import { useNameSegment } from '../segments/use-name-segment';
import { sensorFigures } from '../training/sensor-figures';

interface StretchCardProps {
  readonly trip: Trip;
  /** Of the whole ride. */
  readonly profile: Profile;
  readonly zoom: DistanceRange;
  /** Null while it is being read. */
  readonly stretch: Stretch | null;
  readonly onZoom: (range: DistanceRange | null) => void;
}

const SHORTEST_M = 20;
const COLUMN_PT = 115;

/** Where a stretch lies in the ride, with handles to move its ends, and its figures. */
export function StretchCard({ trip, profile, zoom, stretch, onZoom }: StretchCardProps): ReactElement {
  const format = useFormat();
  const { colors } = useTheme();
  const { textWidth } = useLayout();
  const nameSegment = useNameSegment();
  const { movingS = null, elevGainM = null, gradient = null } = stretch ?? {};
  const distanceM = zoom.toM - zoom.fromM;
  const sensors = stretch && sensorFigures(stretch, format);
  const figures = [
    { label: i18n.t('Distance'), value: format.parts.distance(distanceM, 2) },
    profile.movingS && { label: i18n.t('Moving time'), value: format.parts.clock(movingS) },
    profile.movingS && {
      label: i18n.t('Average speed'),
      value: format.parts.speed(stretch && movingS ? stretch.distanceM / movingS : null),
    },
    profile.elevM && { label: i18n.t('Elevation gain'), value: format.parts.elevation(elevGainM) },
    profile.elevM && { label: i18n.t('Gradient'), value: format.parts.percent(gradient, 1) },
    ...(sensors ? [sensors.avgHeartRateBpm, sensors.avgCadenceRpm, sensors.avgPowerW] : []),
  ];
  return (
    <View
      role="region"
      aria-label={i18n.t('Stretch')}
      style={[styles.card, { borderColor: colors.separator }]}
    >
      <ProfileChart
        profile={profile}
        series={profile.elevM ? 'elevM' : 'speedMps'}
        height={size.touch}
        axes={false}
      >
        <ProfileRange
          range={zoom}
          selects="shown"
          onChange={(range) => range.toM - range.fromM >= SHORTEST_M && onZoom(range)}
        />
      </ProfileChart>
      <FigureGrid columns={Math.min(Math.max(Math.floor((textWidth - 64) / COLUMN_PT), 2), 5)}>
        {figures.map((figure) => figure && <Figure key={figure.label} size="small" {...figure} />)}
      </FigureGrid>
      <View style={styles.actions}>
        <Button
          variant="secondary"
          size="small"
          icon={ZoomOut}
          style={styles.action}
          label={i18n.t('Zoom out')}
          onPress={() => onZoom(null)}
        />
        {trip.hasPlaces && !trip.isIndoor && (
          <Button
            variant="secondary"
            size="small"
            icon={Flag}
            style={styles.action}
            label={i18n.t('Save as segment')}
            onPress={() =>
              nameSegment({ save: (segments, name) => segments.mark(trip.id, zoom, name), thenOpen: true })
            }
          />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  card: { gap: space.lg, padding: space.lg, borderWidth: 1, borderRadius: radius.md },
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  action: { flexGrow: 1 },
});
