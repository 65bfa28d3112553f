import { useEffect, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Marker } from 'react-native-maps';
import type { MapMarker } from 'react-native-maps';
import { ANCHORS } from '../model';
import type { Size } from '../model';
import type { PinProps } from './Markers';

/** Google draws a marker as a picture. Time for a thumbnail to load into it before it is frozen. */
const SETTLE_MS = 3000;
const REDRAW_MS = 250;
/**
 * Above every line's. React Native sorts a map's children by zIndex, and a line that a pin passes is added
 * again: on top with Apple, and with its first coordinates on Android.
 */
const LOWEST_Z_INDEX = 500;

export function PlatformPin({
  marker: { position, anchor, label, content, onPress },
  order,
}: PinProps): ReactElement {
  const marker = useRef<MapMarker>(null);
  const [size, setSize] = useState<Size>({ width: 0, height: 0 });
  // Android reads zIndex only as it creates a marker.
  const key = Platform.OS === 'android' ? order : 0;
  const look = `${key} ${label} ${size.width}`;
  const [frozenLook, freeze] = useState<string>();
  const isSettling = frozenLook !== look;

  useEffect(() => {
    const timer = setTimeout(() => freeze(look), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [look]);

  useEffect(() => {
    if (!isSettling || Platform.OS !== 'android') return;
    // There `tracksViewChanges` notices a new layout, but not an image that loads.
    const timer = setInterval(() => marker.current?.redraw(), REDRAW_MS);
    return () => clearInterval(timer);
  }, [isSettling]);

  const { x, y } = ANCHORS[anchor ?? 'center'];
  return (
    <Marker
      key={key}
      ref={marker}
      coordinate={{ latitude: position.lat, longitude: position.lon }}
      zIndex={LOWEST_Z_INDEX + order}
      anchor={{ x, y }}
      centerOffset={{ x: (0.5 - x) * size.width, y: (0.5 - y) * size.height }}
      tracksViewChanges={isSettling}
      // Google on iOS centres the map on any marker that takes a tap.
      tappable={onPress !== undefined}
      onPress={onPress}
    >
      {/* A marker takes its size from its first native child, and only its children are on Apple's screen. */}
      <View
        collapsable={false}
        accessible={label !== undefined}
        accessibilityLabel={label}
        accessibilityRole={onPress ? 'button' : 'image'}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
      >
        {content}
      </View>
    </Marker>
  );
}
