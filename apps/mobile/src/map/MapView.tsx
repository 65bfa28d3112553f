import { useState } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { LayoutChangeEvent, StyleProp, ViewStyle } from 'react-native';
import { useMapColors } from './colors';
import type { MapContent, Size } from './model';
import { SizedMap } from './SizedMap';

interface MapViewProps extends MapContent {
  readonly style?: StyleProp<ViewStyle>;
}

/** The app's one map. It fills its parent, and draws with the provider that the rider chose. */
export function MapView({ style, ...props }: MapViewProps): ReactElement {
  const [size, setSize] = useState<Size | null>(null);
  const measure = ({ nativeEvent: { layout } }: LayoutChangeEvent): void => {
    // A screen that another one covers measures as nothing in a browser.
    if (layout.width > 0 && layout.height > 0) setSize({ width: layout.width, height: layout.height });
  };
  return (
    <View
      testID="map"
      onLayout={measure}
      style={[styles.map, { backgroundColor: useMapColors().ground }, style]}
    >
      {size && <SizedMap {...props} size={size} />}
    </View>
  );
}

const styles = StyleSheet.create({ map: { flex: 1, overflow: 'hidden' } });
