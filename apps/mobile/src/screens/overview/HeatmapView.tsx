import { usesHeatGrid } from '@bike/logbook/overview/overview';
import type { PeriodReport } from '@bike/logbook/overview/period-report';
import { i18n } from '@bike/messages/i18n';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapView } from '../../map/MapView';
import type { Camera, MapContent, Size } from '../../map/model';
import { boundsInView, cameraFitting } from '../../map/projection';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { QueryFallback } from '../../ui/QueryFallback';
import { useTheme } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { heatLinesOf } from './heat-lines';
import { HeatLegend } from './HeatLegend';
import { periodLabel } from './labels';

/** Reads past the edges, so that a short pan shows no blank margin. */
const READ_AHEAD = 1.5;

interface HeatmapViewProps extends Pick<MapContent, 'interactive' | 'controls' | 'insets'> {
  period: PeriodReport;
}

/** Everywhere the rider has been in a period. It fills its parent. */
export function HeatmapView({ period, ...map }: HeatmapViewProps): ReactElement {
  const theme = useTheme();
  const format = useFormat();
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  const { bounds } = period.summary;
  const isGrid = usesHeatGrid(period);
  const shown = camera && size ? boundsInView({ ...camera, ...size }, READ_AHEAD) : bounds;
  const view = isGrid ? shown : bounds;
  const zoom = Math.floor(camera?.zoom ?? (bounds && size ? cameraFitting(bounds, size).zoom : 0));
  const query = useLogbookQuery({
    key: ['heatmap', period.from, period.to, period.summary.trips, view],
    topics: ['trips'],
    read: async ({ overview }) => view && overview.heatmap(period, view),
    keepPrevious: true,
  });
  const lines = useMemo(
    () => (query.data ? heatLinesOf(query.data, theme, zoom) : []),
    [query.data, theme, zoom],
  );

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
        fit={bounds}
        legend={isGrid && <HeatLegend />}
        onCameraSettled={setCamera}
      />
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
