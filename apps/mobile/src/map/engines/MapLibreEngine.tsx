import { wrapLon } from '@bike/core/geo/distance';
import { Camera, GeoJSONSource, Layer, Map, Marker } from '@maplibre/maplibre-react-native';
import type { CameraRef, LayerProps, StyleSpecification } from '@maplibre/maplibre-react-native';
import { memo, useEffect, useImperativeHandle, useMemo, useRef, useState } from 'react';
import type { ReactElement, Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import { useLogbook } from '../../state/use-logbook';
import { reportUndrawn } from '../downloaded/damage';
import { MAX_ZOOM, MIN_ZOOM, STYLE_RETRY_MS } from './contract';
import type { EngineProps } from './contract';
import { watchDownloadedTiles, watchTiles } from './maplibre-log';
import { blankStyle, haveSameLayers, overlaysOf } from './maplibre-overlays';
import type { Overlay } from './maplibre-overlays';
import { Markers } from './Markers';
import type { PinProps } from './Markers';
import { useMapStyle } from './use-map-style';

/** Nothing is drawn until a style loads, and Android never says that one will not. Offline, only the cache can answer. */
const STYLE_WAIT_MS = { online: 6000, offline: 1000 };
const ORNAMENT_MARGIN_PT = 8;
/** The layer that the lowest overlay is placed after. */
const FLOOR = 'overlay-floor';

export function MapLibreEngine({ ref, ...props }: EngineProps): ReactElement {
  const { groundColor, insets, interactive, offline, lines, circles, onTilesFailed, onTilesLoaded } = props;
  const { maps } = useLogbook();
  const wanted = useMapStyle(props, maps.folderUri ?? '') as string | StyleSpecification;
  const styleUrl = typeof wanted === 'string' ? wanted : null;
  const camera = useRef<CameraRef>(null);
  // Android drops a move that comes before the style has loaded, so it is made again then.
  const repeatMove = useRef<() => void>(null);
  const [style, setStyle] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const blank = useMemo(() => blankStyle(groundColor) as StyleSpecification, [groundColor]);
  const overlays = useMemo(() => overlaysOf(lines, circles), [lines, circles]);
  const layerIds = [FLOOR, ...overlays.flatMap(({ layers }) => layers.map(({ id }) => id))];

  useEffect(() => {
    if (style === 'failed') onTilesFailed();
    if (style !== 'loading' || !styleUrl) return;
    const timer = setTimeout(() => setStyle('failed'), STYLE_WAIT_MS[offline ? 'offline' : 'online']);
    return () => clearTimeout(timer);
  }, [style, styleUrl, offline, onTilesFailed]);

  useEffect(() => watchDownloadedTiles((sourceId, tile) => reportUndrawn(maps, sourceId, tile)), [maps]);

  const hasFailed = style === 'failed' && styleUrl !== null;
  const shown = hasFailed ? blank : wanted;
  const styleKey = useMemo(() => JSON.stringify(shown), [shown]);
  useEffect(() => {
    if (!hasFailed) return watchTiles(onTilesFailed, onTilesLoaded);
    // Asked for here first, since the map takes the route away while it waits for a style.
    const timer = setInterval(() => {
      fetch(styleUrl).then(
        ({ ok }) => ok && setStyle('loading'),
        () => undefined,
      );
    }, STYLE_RETRY_MS);
    return () => clearInterval(timer);
  }, [hasFailed, styleUrl, onTilesFailed, onTilesLoaded]);

  useImperativeHandle(ref, () => ({
    moveTo({ centre, zoom, bearing = 0 }, durationMs) {
      const move = (duration: number): void =>
        camera.current?.easeTo({ center: [centre.lon, centre.lat], zoom, bearing, duration });
      repeatMove.current = () => move(0);
      move(durationMs);
    },
  }));

  return (
    <Map
      // Android loses the layers when an open map is given another style.
      key={styleKey}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      mapStyle={shown}
      dragPan={interactive}
      touchZoom={interactive}
      doubleTapZoom={interactive}
      doubleTapHoldZoom={interactive}
      touchRotate={false}
      touchPitch={false}
      compass={false}
      logo={false}
      attributionPosition={{
        bottom: insets.bottom + ORNAMENT_MARGIN_PT,
        right: insets.right + ORNAMENT_MARGIN_PT,
      }}
      onDidFinishLoadingStyle={() => {
        repeatMove.current?.();
        props.onDrawn();
        if (hasFailed) return;
        setStyle('loaded');
        onTilesLoaded();
      }}
      onDidFailLoadingMap={() => setStyle('failed')}
      onPress={({ nativeEvent: { lngLat } }) => props.onPress?.({ lat: lngLat[1], lon: wrapLon(lngLat[0]) })}
      onRegionWillChange={({ nativeEvent }) => {
        if (!nativeEvent.userInteraction) return;
        repeatMove.current = null;
        props.onGesture();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        props.onCameraSettled({ centre: { lat: center[1], lon: wrapLon(center[0]) }, zoom })
      }
    >
      <OpeningCamera ref={camera} initialCamera={props.initialCamera} />
      <Layer id={FLOOR} type="background" paint={{ 'background-opacity': 0 }} />
      {overlays.map(({ id, data, layers }) => (
        <Source
          key={id}
          id={id}
          data={data}
          layers={layers}
          afterId={layerIds[layerIds.indexOf(layers[0].id) - 1]}
        />
      ))}
      <Markers Pin={MapLibrePin} markers={props.markers} moving={props.moving} />
    </Map>
  );
}

function OpeningCamera({
  ref,
  initialCamera,
}: Pick<EngineProps, 'initialCamera'> & { ref: Ref<CameraRef> }): ReactElement {
  const [{ centre, zoom }] = useState(initialCamera);
  return (
    <Camera
      ref={ref}
      minZoom={MIN_ZOOM}
      maxZoom={MAX_ZOOM}
      initialViewState={{ center: [centre.lon, centre.lat], zoom }}
    />
  );
}

/** Memoised, since the library serialises a source's geometry on every render. */
const Source = memo(
  function Source({ id, data, layers, afterId }: Overlay & { afterId: string }): ReactElement {
    return (
      <GeoJSONSource id={id} data={data}>
        {layers.map((layer, i) => {
          const below = layers[i - 1]?.id ?? afterId;
          // A paint property that is left out keeps its old value, and iOS drops a layer whose `afterId` changes.
          const key = `${layer.id} ${Object.keys(layer.paint ?? {}).length} ${below}`;
          return <Layer key={key} {...(layer as LayerProps)} afterId={below} />;
        })}
      </GeoJSONSource>
    );
  },
  (before, after) =>
    before.data === after.data && before.afterId === after.afterId && haveSameLayers(before, after),
);

function MapLibrePin({
  marker: { position, anchor, label, content, onPress },
  order,
}: PinProps): ReactElement {
  return (
    <Marker
      lngLat={[position.lon, position.lat]}
      anchor={anchor}
      onPress={(event) => {
        if (!onPress) return;
        // Or it would reach the map as well.
        event.stopPropagation();
        onPress();
      }}
      style={{ zIndex: order }}
    >
      <View
        accessible={label !== undefined}
        accessibilityLabel={label}
        accessibilityRole={onPress ? 'button' : 'image'}
      >
        {content}
      </View>
    </Marker>
  );
}
