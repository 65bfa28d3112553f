import type { Bounds } from '@bike/core/geo/bounds';
import type { LatLon } from '@bike/core/geo/distance';
import { cellAt } from '@bike/core/tiles/cells';
import type { MapArea } from '@bike/logbook/maps/maps';
import { i18n } from '@bike/messages/i18n';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { contentBounds } from '../../map/content-bounds';
import { MapView } from '../../map/MapView';
import type { Camera, Size } from '../../map/model';
import { boundsInView } from '../../map/projection';
import { useAreaLines } from './use-area-lines';

/** A day's riding round the last start. */
const SURROUNDINGS_M = 8_000;

interface AreasMapProps {
  areas: readonly MapArea[];
  chosenId?: string;
  lastStart?: LatLon;
  onChoose: (id?: string) => void;
  onView: (view: Bounds) => void;
}

export function AreasMap({ areas, chosenId, lastStart, onChoose, onView }: AreasMapProps): ReactElement {
  const lines = useAreaLines(areas, chosenId);
  const [size, setSize] = useState<Size | null>(null);
  const [camera, setCamera] = useState<Camera | null>(null);
  // Only a choice moves the map, not a new download.
  const [firstFit] = useState(() =>
    contentBounds(
      lines,
      lastStart && lines.length === 0 ? [{ centre: lastStart, radiusM: SURROUNDINGS_M }] : [],
    ),
  );
  useEffect(() => {
    if (camera && size) onView(boundsInView({ ...camera, ...size }));
  }, [camera, size, onView]);

  // The map hands its camera over on every render, so only another place may cause the next.
  function noteCamera(next: Camera | null): void {
    if (next && !(camera && isSameCamera(camera, next))) setCamera(next);
  }

  const chosen = lines.filter(({ id }) => id === chosenId);
  return (
    <View style={styles.fill} onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout)}>
      <MapView
        label={i18n.t('Map of downloaded areas')}
        lines={lines}
        fit={contentBounds(chosen, []) ?? firstFit}
        cameraRef={noteCamera}
        onPress={(place) =>
          onChoose(areas.findLast(({ cells }) => cells.includes(cellAt(place)))?.id ?? chosenId)
        }
      />
    </View>
  );
}

const isSameCamera = (a: Camera, b: Camera): boolean =>
  a.zoom === b.zoom && a.centre.lat === b.centre.lat && a.centre.lon === b.centre.lon;

const styles = StyleSheet.create({ fill: { flex: 1 } });
