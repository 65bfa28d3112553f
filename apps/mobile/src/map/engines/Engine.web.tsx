import { skipToken, useQuery } from '@tanstack/react-query';
import { wrapLon } from '@bike/core/geo/distance';
import { Map as GlMap } from 'maplibre-gl';
import type { StyleSpecification } from 'maplibre-gl';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { useElapsed } from '../use-elapsed';
import { MAX_ZOOM, MIN_ZOOM, STYLE_RETRY_MS } from './contract';
import type { EngineProps } from './contract';
import { GlPainter } from './gl-painter';
import { GL_FOLDER_URI, serveDownloads } from './gl-protocol';
import { watchSources } from './gl-sources';
import { GlMapContext, GlPin } from './GlPin';
import { blankStyle, overlaysOf } from './maplibre-overlays';
import { Markers } from './Markers';
import { useGlFiles } from './use-gl-files';
import { useMapStyle } from './use-map-style';

/** After this the map opens on a blank style, and changes to the provider's if that still comes. */
const STYLE_WAIT_MS = 2000;
/** They then fit on one line of a phone, under the scale. */
const CREDITS_SIZE = '9px';

/** The browser's engine, maplibre-gl. */
export default function Engine(props: EngineProps): ReactElement | null {
  return useGlFiles() ? <GlEngine {...props} /> : null;
}

function GlEngine({ ref, ...props }: EngineProps): ReactElement {
  const { scheme, groundColor, insets, lines, circles, markers, moving, onTilesFailed } = props;
  const { maps } = useLogbook();
  const container = useRef<HTMLDivElement>(null);
  const mapRef = useRef<GlMap>(null);
  const [gl, setGl] = useState<{ map: GlMap; painter: GlPainter } | null>(null);
  const latest = useEffectEvent(() => props);

  useEffect(() => {
    if (!container.current) return;
    serveDownloads(maps);
    const opened = openMap(container.current, () => latest());
    watchSources(opened.map, maps, () => latest());
    mapRef.current = opened.map;
    setGl(opened);
    return () => opened.map.remove();
  }, [maps]);

  const wanted = useMapStyle(props, GL_FOLDER_URI);
  const isUrl = typeof wanted === 'string';
  // Fetched here rather than by the map, so that later maps have it at once, and a failure can be mended.
  const style = useQuery({
    queryKey: ['map-style', isUrl && wanted],
    queryFn: isUrl ? ({ signal }) => fetchStyle(wanted, signal) : skipToken,
    gcTime: Infinity,
    refetchInterval: ({ state }) => !state.data && STYLE_RETRY_MS,
  });
  const hasGivenUp = useElapsed(STYLE_WAIT_MS) || style.errorUpdateCount > 0;
  const shown = isUrl ? (style.data ?? (hasGivenUp ? 'blank' : null)) : wanted;
  useEffect(() => {
    if (shown) gl?.painter.setStyle(shown === 'blank' ? blankStyle(groundColor) : shown);
  }, [gl, shown, groundColor]);
  useEffect(() => {
    if (style.isError) onTilesFailed();
  }, [style.isError, onTilesFailed]);

  useEffect(() => gl?.painter.paint(overlaysOf(lines, circles)), [gl, lines, circles]);

  useEffect(() => {
    const corner = gl?.map.getContainer().querySelector<HTMLElement>('.maplibregl-ctrl-bottom-right');
    if (corner)
      Object.assign(corner.style, {
        bottom: `${insets.bottom}px`,
        right: `${insets.right}px`,
        zIndex: 9999,
        fontSize: CREDITS_SIZE,
        filter: scheme === 'dark' ? 'invert(0.88)' : '',
      });
  }, [gl, insets.bottom, insets.right, scheme]);

  useImperativeHandle(ref, () => ({
    moveTo: ({ centre, zoom, bearing = 0 }, duration) =>
      mapRef.current?.easeTo({ center: [centre.lon, centre.lat], zoom, bearing, duration }),
  }));

  return (
    <>
      <div ref={container} style={{ position: 'absolute', inset: 0, zIndex: 0 }} />
      <GlMapContext value={gl?.map ?? null}>
        <Markers Pin={GlPin} markers={markers} moving={moving} />
      </GlMapContext>
    </>
  );
}

async function fetchStyle(url: string, signal: AbortSignal): Promise<StyleSpecification> {
  const response = await fetch(url, { signal });
  if (!response.ok) throw new Error(`The map style answered ${response.status}.`);
  return (await response.json()) as StyleSpecification;
}

function openMap(
  container: HTMLElement,
  props: () => Omit<EngineProps, 'ref'>,
): { map: GlMap; painter: GlPainter } {
  const { initialCamera, interactive, label } = props();
  const map = new GlMap({
    container,
    interactive,
    center: [initialCamera.centre.lon, initialCamera.centre.lat],
    zoom: initialCamera.zoom,
    minZoom: MIN_ZOOM,
    maxZoom: MAX_ZOOM,
    maxPitch: 0,
    dragRotate: false,
    attributionControl: { compact: true },
    locale: { 'Map.Title': label },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  const painter = new GlPainter(map);

  const frames = map.on('render', () => {
    if (!painter.isComplete) return;
    frames.unsubscribe();
    props().onDrawn();
  });
  map.on('click', ({ lngLat, originalEvent }) => {
    if (originalEvent.target === map.getCanvas())
      props().onPress?.({ lat: lngLat.lat, lon: wrapLon(lngLat.lng) });
  });
  map.on('movestart', ({ originalEvent }) => {
    if (originalEvent) props().onGesture();
  });
  // A lone turn of the wheel starts its move without the event.
  if (interactive) map.on('wheel', () => props().onGesture());
  map.on('moveend', () => {
    const { lat, lng } = map.getCenter();
    props().onCameraSettled({ centre: { lat, lon: wrapLon(lng) }, zoom: map.getZoom() });
  });
  return { map, painter };
}
