import { i18n } from '@bike/messages/i18n';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Scan from 'lucide-react-native/icons/scan';
import { useImperativeHandle, useMemo } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../state/use-settings';
import { IconButton } from '../ui/IconButton';
import { space, useTheme } from '../ui/theme';
import { casingFor, useMapColors } from './colors';
import { contentBounds } from './content-bounds';
import { EngineHost } from './EngineHost';
import { NO_INSETS } from './model';
import type { MapContent, MapMarker, Size } from './model';
import { useGridLayers } from './grid/use-grid-layers';
import { resolveProvider } from './providers';
import { SCALE_BOX } from './scale';
import { ScaleBar } from './ScaleBar';
import { useBasemap } from './use-basemap';
import { useMapCamera } from './use-map-camera';

const NONE: never[] = [];
/** Room around a fitted route for its pins, the scale and the credits. */
const FIT_MARGIN = { top: 40, right: 36, bottom: 50, left: 36 };
const CONTROLS_WIDTH = 68;

/** A map whose size is known, so that its first frame is already in the right place. */
export function SizedMap({ size, cameraRef, ...props }: MapContent & { size: Size }): ReactElement {
  const { lines = NONE, circles = NONE, markers = NONE, follow = null, interactive = true } = props;
  const insets = { ...NO_INSETS, ...props.insets };
  const colors = useMapColors();
  const scheme = useTheme().dark ? 'dark' : 'light';
  const provider = resolveProvider(useSettings().mapProvider);

  const fit = follow ? null : (props.fit ?? contentBounds(lines, circles));
  const margin = {
    ...FIT_MARGIN,
    top: FIT_MARGIN.top + (props.headroomPt ?? 0),
    ...(props.controls ? { right: CONTROLS_WIDTH } : {}),
  };
  const camera = useMapCamera({
    fit,
    follow,
    subject: props.subject,
    headingDeg: props.headingDeg,
    size,
    insets,
    margin,
  });
  // The engine opens afresh for another theme too, since Google on Android reads it only once.
  const basemap = useBasemap(
    `${provider.id} ${scheme}`,
    { ...camera.initial, ...size },
    props.follow !== undefined,
  );
  useImperativeHandle(cameraRef, () => camera.current);
  const viewport = { ...camera.current, ...size };
  const ownMarkers = markers
    // Each source numbers its markers by itself.
    .flatMap((source, index) =>
      typeof source === 'function'
        ? source(viewport).map((marker) => ({ ...marker, id: `${index}/${marker.id}` }))
        : source,
    )
    .map((marker): MapMarker => {
      const { position: centre, zoomOnPress: zoom } = marker;
      return zoom === undefined ? marker : { ...marker, onPress: () => camera.zoomIn({ centre, zoom }) };
    });
  const grid = useGridLayers(
    viewport,
    { lines, markers: ownMarkers, insets, hasLegend: Boolean(props.legend ?? props.tools) },
    basemap,
  );

  const drawnLines = useMemo(
    () =>
      [...grid.lines, ...lines].map((line) => ({
        ...line,
        casingColor: line.casing === false ? null : casingFor(line.color, colors),
      })),
    [grid.lines, lines, colors],
  );

  return (
    <>
      <EngineHost
        key={basemap.engineKey}
        ref={camera.engine}
        {...{ provider, scheme, size, insets, interactive, circles }}
        label={props.label}
        groundColor={colors.ground}
        camera={camera.current}
        initialCamera={camera.initial}
        offline={basemap.offline}
        isDownloaded={basemap.downloaded !== null}
        lines={drawnLines}
        markers={[...grid.markers, ...ownMarkers]}
        moving={props.moving}
        onPress={props.onPress}
        onOpen={camera.reopen}
        onGesture={camera.release}
        onCameraSettled={(settled) => {
          camera.settle(settled);
          props.onCameraSettled?.(settled);
        }}
        onTilesLoaded={basemap.onTilesLoaded}
        onTilesFailed={basemap.onTilesFailed}
      />
      {(follow ?? fit) && (
        <View
          style={[
            styles.overlay,
            { left: insets.left + SCALE_BOX.left, bottom: insets.bottom + SCALE_BOX.bottom },
          ]}
        >
          <ScaleBar camera={camera.current} />
        </View>
      )}
      <View style={[styles.overlay, { top: insets.top + space.md, left: insets.left + space.md }]}>
        {props.legend}
      </View>
      <View style={[styles.controls, { top: insets.top + space.md, left: insets.left + space.md }]}>
        {props.tools}
      </View>
      <View style={[styles.controls, { top: insets.top + space.md, right: insets.right + space.md }]}>
        {props.controls}
        {camera.isFree && (follow ?? fit) && (
          <IconButton
            variant="floating"
            label={follow ? i18n.t('Recentre the map') : i18n.t('Show the whole route')}
            icon={follow ? LocateFixed : Scan}
            onPress={() => {
              props.onRecentre?.();
              camera.recentre();
            }}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  overlay: { position: 'absolute', pointerEvents: 'none' },
  controls: { position: 'absolute', gap: space.sm },
});
