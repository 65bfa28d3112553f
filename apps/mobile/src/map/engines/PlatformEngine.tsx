import type { LatLon } from '@bike/core/geo/distance';
import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import NativeMap, { Circle, Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import type { LatLng, Region } from 'react-native-maps';
import { ANCHORS } from '../model';
import type { Camera, Size } from '../model';
import { boundsInView, metresPerPoint, zoomShowing } from '../projection';
import { withOpacity } from '../colors';
import { CIRCLE_FILL_OPACITY, CIRCLE_OUTLINE_PT } from './contract';
import type { EngineProps } from './contract';
import { Markers } from './Markers';
import type { PinProps } from './Markers';
import { PlatformLines } from './PlatformLines';

/** Google draws a marker as a picture. Time for a thumbnail to load into it before it is frozen. */
const MARKER_SETTLE_MS = 3000;

/** Apple Maps and Google Maps, through react-native-maps. */
export function PlatformEngine({ ref, ...props }: EngineProps): ReactElement {
  const { size, insets, interactive, initialCamera } = props;
  const isGoogle = props.provider.id === 'google';
  const map = useRef<NativeMap>(null);
  const isReady = useRef(false);
  const awaitedCamera = useRef<Camera | null>(null);
  const [settled, setSettled] = useState(initialCamera);

  useImperativeHandle(ref, () => ({
    moveTo(camera, durationMs) {
      // Android throws on a duration of 0.
      if (isReady.current) map.current?.animateToRegion(regionOf(camera, size), Math.max(durationMs, 1));
      else awaitedCamera.current = camera;
    },
  }));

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
        isReady.current = true;
        props.onDrawn();
        if (awaitedCamera.current) map.current?.animateToRegion(regionOf(awaitedCamera.current, size), 1);
        awaitedCamera.current = null;
        // Apple says nothing of its tiles, so only being offline counts against them.
        if (!isGoogle) props.onTilesLoaded();
      }}
      onMapLoaded={props.onTilesLoaded}
      onPanDrag={props.onGesture}
      onRegionChangeStart={(_, { isGesture }) => isGesture && props.onGesture()}
      onRegionChangeComplete={(region) => {
        const camera = cameraOf(region, size);
        setSettled(camera);
        props.onCameraSettled(camera);
      }}
      onPress={({ nativeEvent: { action, coordinate } }) => {
        if (action !== 'marker-press')
          props.onPress?.({ lat: coordinate.latitude, lon: coordinate.longitude });
      }}
    >
      {props.circles.map(({ id, centre, radiusM, color }) => (
        <Circle
          key={id}
          center={latLngOf(centre)}
          radius={radiusM}
          fillColor={withOpacity(color, CIRCLE_FILL_OPACITY)}
          strokeColor={color}
          strokeWidth={CIRCLE_OUTLINE_PT}
        />
      ))}
      <PlatformLines lines={props.lines} isGoogle={isGoogle} metresPerPoint={metresPerPoint(settled)} />
      <Markers Pin={PlatformPin} markers={props.markers} moving={props.moving} />
    </NativeMap>
  );
}

function PlatformPin({
  marker: { position, anchor, label, content, onPress },
  order,
}: PinProps): ReactElement {
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  const look = `${label} ${size.width}`;
  const [frozenLook, freeze] = useState<string>();
  useEffect(() => {
    const timer = setTimeout(() => freeze(look), MARKER_SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);

  const { x, y } = ANCHORS[anchor ?? 'center'];
  return (
    <Marker
      coordinate={latLngOf(position)}
      zIndex={order}
      anchor={{ x, y }}
      centerOffset={{ x: (0.5 - x) * size.width, y: (0.5 - y) * size.height }}
      tracksViewChanges={frozenLook !== look}
      accessibilityLabel={label}
      onPress={onPress}
    >
      <View onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>{content}</View>
    </Marker>
  );
}

function latLngOf({ lat, lon }: LatLon): LatLng {
  return { latitude: lat, longitude: lon };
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

function cameraOf({ latitude, longitude, longitudeDelta }: Region, size: Size): Camera {
  // Android's span comes out negative across the date line.
  const lonSpan = longitudeDelta > 0 ? longitudeDelta : longitudeDelta + 360;
  return { centre: { lat: latitude, lon: longitude }, zoom: zoomShowing(lonSpan, size.width) };
}
