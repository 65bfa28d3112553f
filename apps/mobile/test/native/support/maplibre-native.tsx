// A stand-in for @maplibre/maplibre-react-native that places layers as the native map does.
import { useImperativeHandle, useLayoutEffect } from 'react';
import { View } from 'react-native';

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
};

// No test reaches a provider.
const { fetch } = globalThis;
globalThis.fetch = async (url, ...rest) =>
  String(url).startsWith('https://tiles.') ? { ok: mapLibre.providerAnswers } : fetch(url, ...rest);

export const LogManager = { onLog: (handler) => void (mapLibre.log = handler) };

export function Map({ children, ...props }) {
  useLayoutEffect(() => void (mapLibre.props = props));
  return <View testID="maplibre">{children}</View>;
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
  useLayoutEffect(() => {
    const { layers } = mapLibre;
    const below = layers.findIndex((layer) => layer.id === afterId);
    if (afterId && below < 0) throw new Error(`Layer ${id} waits for ${afterId}, which is not there.`);
    layers.splice(afterId ? below + 1 : layers.length, 0, { id, source, style: {} });
    return () =>
      void layers.splice(
        layers.findIndex((layer) => layer.id === id),
        1,
      );
  }, [id, afterId, source]);
  // A property that is left out keeps its value.
  useLayoutEffect(
    () => void Object.assign(mapLibre.layers.find((layer) => layer.id === id).style, paint, layout),
  );
  return null;
}

export function Marker(props) {
  return <View {...props} />;
}
