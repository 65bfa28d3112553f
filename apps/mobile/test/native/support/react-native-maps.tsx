// A stand-in for react-native-maps that stacks lines as the two native maps do.
import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const platformMap = {
  props: null,
  regions: [],
  overlays: [],
  /** Lowest first. Apple ignores zIndex: the line that was added or changed last is on top. */
  lines() {
    const lines = platformMap.overlays.map(({ props }) => props);
    return platformMap.props.provider === PROVIDER_GOOGLE ? lines.sort((a, b) => a.zIndex - b.zIndex) : lines;
  },
};

export default function MapView({ ref, children, ...props }) {
  useLayoutEffect(() => void (platformMap.props = props));
  useImperativeHandle(ref, () => ({
    animateToRegion(region, durationMs) {
      if (!(durationMs > 0)) throw new Error('durationMs must be positive');
      platformMap.regions.push(region);
    },
  }));
  return <View testID="platform-map">{children}</View>;
}

export function Polyline(props) {
  const [overlay] = useState(() => ({ props }));
  const signature = JSON.stringify(props);
  useLayoutEffect(() => {
    // Google keeps a pattern that is taken away.
    const drawn = JSON.parse(signature);
    Object.assign(overlay, {
      props: { ...drawn, lineDashPattern: drawn.lineDashPattern ?? overlay.props.lineDashPattern },
    });
    platformMap.overlays.push(overlay);
    return () => void platformMap.overlays.splice(platformMap.overlays.indexOf(overlay), 1);
  }, [overlay, signature]);
  return null;
}

export function Circle(props) {
  return <View testID="circle" {...props} />;
}

export function Marker(props) {
  return <View accessible {...props} />;
}
