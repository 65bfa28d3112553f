import { MOST_TRACES, usesHeatGrid } from '@bike/logbook/overview/overview';
import { i18n } from '@bike/messages/i18n';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapLegend } from '../../map/MapLegend';
import { MapView } from '../../map/MapView';
import type { Camera, MapContent, Size } from '../../map/model';
import { boundsInView, cameraFitting } from '../../map/projection';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { QueryFallback } from '../../ui/QueryFallback';
import { Text } from '../../ui/Text';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { heatLinesOf } from './heat-lines';
import { HeatLegend } from './HeatLegend';
import { periodLabel } from './labels';
import { useMilestones } from './use-milestones';
import type { PeriodPage } from './use-period';
import { useSquareLines } from './use-square-lines';

/** Reads past the edges, so that a short pan shows no blank margin. */
const READ_AHEAD = 1.5;

interface HeatmapViewProps extends Pick<MapContent, 'interactive' | 'controls' | 'insets'> {
  period: PeriodPage;
  showsSquares?: boolean;
}

/** Everywhere the rider has been in a period, opened on where they were most. It fills its parent. */
export function HeatmapView({ period, showsSquares = false, ...map }: HeatmapViewProps): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const [size, setSize] = useState<Size | null>(null);
  const [settled, setSettled] = useState<Camera | null>(null);
  const { busiest } = period;
  const isGrid = usesHeatGrid(period);
  const camera = settled ?? (busiest && size && cameraFitting(busiest, size));
  const view = isGrid ? camera && size && boundsInView({ ...camera, ...size }, READ_AHEAD) : busiest;
  const zoom = Math.floor(camera?.zoom ?? 0);
  const subject = JSON.stringify([period.from, period.to, period.filter]);
  const query = useLogbookQuery({
    key: ['heatmap', subject, period.summary.trips, view],
    topics: ['trips'],
    read: async ({ overview }) => view && { subject, heatmap: await overview.heatmap(period, view) },
    keepPrevious: true,
  });
  // The last view's lines may stay while the map moves, but not another period's.
  const heatmap = query.data?.subject === subject ? query.data.heatmap : null;
  const heat = useMemo(() => (heatmap ? heatLinesOf(heatmap, theme, zoom) : []), [heatmap, theme, zoom]);
  const { data: milestones } = useMilestones(period, showsSquares);
  const squares = useSquareLines(showsSquares ? milestones?.squares : undefined);
  const lines = useMemo(() => [...squares, ...heat], [squares, heat]);
  const hasMore = heatmap && 'traces' in heatmap && heatmap.hasMore;

  if (query.error) return <QueryFallback query={query} />;
  return (
    <View
      style={styles.fill}
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && setSize({ width: layout.width, height: layout.height })
      }
    >
      <MapView
        {...map}
        label={i18n.t('Heatmap: {period}', { period: periodLabel(period, format) })}
        lines={lines}
        fit={busiest}
        legend={isGrid ? <HeatLegend /> : hasMore && <LatestRides />}
        onCameraSettled={setSettled}
      />
    </View>
  );
}

function LatestRides(): ReactElement {
  const label = i18n.t('The latest {count} rides', { count: MOST_TRACES });
  return (
    <MapLegend label={label}>
      <Text variant="caption">{label}</Text>
    </MapLegend>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
