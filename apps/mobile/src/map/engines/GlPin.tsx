import { Marker } from 'maplibre-gl';
import type { Map as GlMap } from 'maplibre-gl';
import { createContext, use, useLayoutEffect, useMemo } from 'react';
import type { ReactElement } from 'react';
import { createPortal } from 'react-dom';
import { View } from 'react-native';
import { Pressable } from '../../ui/Pressable';
import type { PinProps } from './Markers';

export const GlMapContext = createContext<GlMap | null>(null);

export function GlPin({ marker, order }: PinProps): ReactElement {
  const { position, label, content, anchor = 'center', onPress } = marker;
  const map = use(GlMapContext);
  const pin = useMemo(
    () => new Marker({ element: document.createElement('div'), anchor, subpixelPositioning: true }),
    [anchor],
  );

  useLayoutEffect(() => {
    pin.setLngLat([position.lon, position.lat]);
  }, [pin, position.lat, position.lon]);

  useLayoutEffect(() => {
    Object.assign(pin.getElement().style, { zIndex: order, pointerEvents: onPress ? 'auto' : 'none' });
  }, [pin, order, onPress]);

  useLayoutEffect(() => {
    if (map) pin.addTo(map);
    return () => void pin.remove();
  }, [pin, map]);

  return createPortal(
    onPress ? (
      <Pressable role="button" aria-label={label} onPress={onPress}>
        {content}
      </Pressable>
    ) : (
      <View role="img" aria-label={label} aria-hidden={!label}>
        {content}
      </View>
    ),
    pin.getElement(),
  );
}
