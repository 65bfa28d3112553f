// A stand-in for react-native-maps that stacks lines as the two native maps do.
import { useImperativeHandle, useLayoutEffect, useState } from 'react';
import { Platform, View } from 'react-native';

export const PROVIDER_GOOGLE = 'google';

export const platformMap = {
  props: null,
  regions: [],
  /** A region puts north up again. */
  heading: 0,
  overlays: [],
  redraws: 0,
  /** Android does this on return from another screen, and adds each line again as it was at first. */
  reopen() {
    for (const overlay of platformMap.overlays) Object.assign(overlay, { props: overlay.firstProps });
    platformMap.props.onMapReady();
  },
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
      platformMap.regions.push({ ...region, durationMs });
      platformMap.heading = 0;
    },
    animateCamera({ heading }) {
      platformMap.heading = heading;
    },
  }));
  return <View testID="platform-map">{children}</View>;
}

export function Polyline(props) {
  const [overlay] = useState(() => ({ props, firstProps: props }));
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

export function Marker({ ref, zIndex, ...props }) {
  useImperativeHandle(ref, () => ({ redraw: () => void platformMap.redraws++ }));
  // Android never changes a marker's zIndex.
  const [firstZIndex] = useState(zIndex);
  return <View testID="marker" {...props} zIndex={Platform.OS === 'android' ? firstZIndex : zIndex} />;
}
