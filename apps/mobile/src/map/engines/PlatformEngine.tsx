import { wrapLon } from '@bike/core/geo/distance';
import { latOfMercatorY, mercatorY } from '@bike/core/geo/mercator';
import { Fragment, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, StyleSheet } from 'react-native';
import NativeMap, { Circle, PROVIDER_GOOGLE } from 'react-native-maps';
import type { Region } from 'react-native-maps';
import type { Camera, Size } from '../model';
import { boundsInView, metresPerPoint, zoomShowing } from '../projection';
import { withOpacity } from '../colors';
import { CIRCLE_FILL_OPACITY, CIRCLE_OUTLINE_PT } from './contract';
import type { EngineProps } from './contract';
import { Markers } from './Markers';
import { PlatformLines } from './PlatformLines';
import { PlatformPin } from './PlatformPin';

/** Apple Maps and Google Maps, through react-native-maps. */
export function PlatformEngine({ ref, ...props }: EngineProps): ReactElement {
  const { size, insets, interactive, initialCamera } = props;
  const isGoogle = props.provider.id === 'google';
  const map = useRef<NativeMap>(null);
  const isReady = useRef(false);
  const awaitedCamera = useRef<Camera | null>(null);
  /** While the map is turned, its region is the box round it and tells no zoom. */
  const turnedZoom = useRef<number | null>(null);
  const [settled, setSettled] = useState(initialCamera);
  const [reopenings, setReopenings] = useState(0);
  // The phone's own map reports a drag even when it cannot be moved.
  const onGesture = interactive ? props.onGesture : undefined;

  function moveTo(camera: Camera, durationMs: number): void {
    // Google on iOS drops a jump that comes during a glide.
    const leastMs = isGoogle && Platform.OS === 'ios' ? 1 : 0;
    const { centre, zoom, bearing } = camera;
    if (!isReady.current) awaitedCamera.current = camera;
    else if (bearing === undefined) {
      turnedZoom.current = null;
      map.current?.animateToRegion(regionOf(camera, size), Math.max(durationMs, leastMs));
    } else {
      // A region always has north up, and Apple's camera has no zoom.
      if (turnedZoom.current !== zoom) map.current?.animateToRegion(regionOf(camera, size), leastMs);
      turnedZoom.current = zoom;
      const center = { latitude: centre.lat, longitude: centre.lon };
      map.current?.animateCamera({ center, heading: bearing }, { duration: Math.max(durationMs, 1) });
    }
  }
  useImperativeHandle(ref, () => ({ moveTo }));

  return (
    <NativeMap
      ref={map}
      style={StyleSheet.absoluteFill}
      accessibilityLabel={props.label}
      provider={isGoogle ? PROVIDER_GOOGLE : undefined}
      userInterfaceStyle={props.scheme}
      initialRegion={regionOf(settled, size)}
      scrollEnabled={interactive}
      zoomEnabled={interactive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      legalLabelInsets={{ ...insets, top: 0, left: 0, right: insets.right + 8, bottom: insets.bottom + 8 }}
      onMapReady={() => {
        if (isReady.current) setReopenings((count) => count + 1);
        isReady.current = true;
        props.onDrawn();
        if (awaitedCamera.current) moveTo(awaitedCamera.current, 0);
        awaitedCamera.current = null;
        // Apple says nothing of its tiles, so only being offline counts against them.
        if (!isGoogle) props.onTilesLoaded();
      }}
      onMapLoaded={props.onTilesLoaded}
      // Apple never sets `isGesture`.
      onPanDrag={onGesture}
      onDoublePress={onGesture}
      onRegionChangeStart={(_, { isGesture }) => isGesture && props.onGesture()}
      onRegionChangeComplete={(region) => {
        const shown = cameraOf(region, size, isGoogle);
        const camera = { ...shown, zoom: turnedZoom.current ?? shown.zoom };
        setSettled(camera);
        props.onCameraSettled(camera);
      }}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          props.onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {/* Android reopens on return from another screen, with each shape as it was when first added. */}
      <Fragment key={reopenings}>
        {props.circles.map(({ id, centre, radiusM, color }) => (
          <Circle
            key={id}
            center={{ latitude: centre.lat, longitude: centre.lon }}
            radius={radiusM}
            fillColor={withOpacity(color, CIRCLE_FILL_OPACITY)}
            strokeColor={color}
            strokeWidth={CIRCLE_OUTLINE_PT}
          />
        ))}
        <PlatformLines lines={props.lines} isGoogle={isGoogle} metresPerPoint={metresPerPoint(settled)} />
      </Fragment>
      <Markers Pin={PlatformPin} markers={props.markers} moving={props.moving} />
    </NativeMap>
  );
}

function regionOf(camera: Camera, size: Size): Region {
  const { south, west, north, east } = boundsInView({ ...camera, ...size });
  return {
    latitude: (south + north) / 2,
    longitude: camera.centre.lon,
    latitudeDelta: north - south,
    // Google wraps the corners, so a whole turn would be no width at all.
    longitudeDelta: Math.min(east - west, 359),
  };
}

function cameraOf(
  { latitude, longitude, latitudeDelta, longitudeDelta }: Region,
  size: Size,
  isGoogle: boolean,
): Camera {
  // Android's span comes out negative across the date line.
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  // Google's latitude is the mean of the two edges, which is not the middle of a Mercator map.
  const edgeY = (side: number): number => mercatorY(latitude + (side * latitudeDelta) / 2);
  const lat = isGoogle ? latOfMercatorY((edgeY(1) + edgeY(-1)) / 2) : latitude;
  return { centre: { lat, lon: wrapLon(longitude) }, zoom: zoomShowing(lonSpan, size.width) };
}
