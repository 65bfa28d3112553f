// A stand-in for @maplibre/maplibre-react-native that places layers as the native map does.
import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

export const mapLibre = {
  props: null,
  cameras: [],
  /** Lowest first. */
  layers: [],
  sources: {},
  /** The id of each source, each time that its geometry was sent. */
  sent: [],
  log: () => false,
  providerAnswers: false,
  /** Stands in for `fetch` to a provider. */
  ask: async () => ({ ok: mapLibre.providerAnswers }),
};

// No test reaches a provider.
const { fetch } = globalThis;
globalThis.fetch = async (url, ...rest) =>
  String(url).startsWith('https://tiles.') ? mapLibre.ask(url, ...rest) : fetch(url, ...rest);

export const LogManager = { onLog: (handler) => void (mapLibre.log = handler) };

export function Map({ children, ...props }) {
  useLayoutEffect(() => void (mapLibre.props = props));
  // Android loses the layers when an open map is given another style.
  const [firstStyle] = useState(props.mapStyle);
  const hasLayers = Platform.OS === 'ios' || props.mapStyle === firstStyle;
  return <View testID="maplibre">{hasLayers && children}</View>;
}

export function Camera({ ref, initialViewState }) {
  useImperativeHandle(ref, () => ({ easeTo: (stop) => mapLibre.cameras.push(stop) }));
  return <View testID="camera" {...initialViewState} />;
}

export function GeoJSONSource({ id, data, children }) {
  useLayoutEffect(() => {
    mapLibre.sources[id] = data;
    mapLibre.sent.push(id);
  });
  return children;
}

export function Layer({ id, afterId, source, paint, layout }) {
  // iOS takes a layer off the map to move it, and never puts it back.
  const [firstAfterId] = useState(afterId);
  const isLost = Platform.OS === 'ios' && afterId !== firstAfterId;
  useLayoutEffect(() => {
    if (isLost) return;
    const { layers } = mapLibre;
    const below = layers.findIndex((layer) => layer.id === afterId);
    if (afterId && below < 0) throw new Error(`Layer ${id} waits for ${afterId}, which is not there.`);
    layers.splice(afterId ? below + 1 : layers.length, 0, { id, source, style: {} });
    return () =>
      void layers.splice(
        layers.findIndex((layer) => layer.id === id),
        1,
      );
  }, [id, afterId, source, isLost]);
  // A property that is left out keeps its value.
  useLayoutEffect(
    () => void Object.assign(mapLibre.layers.find((layer) => layer.id === id)?.style ?? {}, paint, layout),
  );
  return null;
}

export function Marker({ onPress, ...props }) {
  // The press bubbles up to the map.
  function press() {
    const event = { nativeEvent: { lngLat: props.lngLat }, stopPropagation: jest.fn() };
    onPress?.(event);
    if (event.stopPropagation.mock.calls.length === 0) mapLibre.props.onPress(event);
  }
  return <View testID="marker" {...props} zIndex={props.style.zIndex} onPress={press} />;
}
