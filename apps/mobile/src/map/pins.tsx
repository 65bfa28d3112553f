import { distanceBetweenM, wrapLon } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { i18n } from '@bike/messages/i18n';
import Flag from 'lucide-react-native/icons/flag';
import Ghost from 'lucide-react-native/icons/ghost';
import MapPin from 'lucide-react-native/icons/map-pin';
import Play from 'lucide-react-native/icons/play';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radius, themes } from '../ui/theme';
import { useMapColors, withOpacity } from './colors';
import type { MapMarker, Path } from './model';

// Pins lie on the map, not on the app's surfaces, so they look the same in both themes.
const INK = themes.light.colors;

/** A ride that ends this near its start gets one pin for both. */
const LOOP_M = 60;

function Disc({
  color,
  size,
  children,
}: {
  color: string;
  size: number;
  children?: ReactNode;
}): ReactElement {
  return <View style={[styles.disc, { width: size, height: size, backgroundColor: color }]}>{children}</View>;
}

export function RiderDot(): ReactElement {
  const { rider } = useMapColors();
  return (
    <View testID="rider-dot" style={[styles.halo, { backgroundColor: withOpacity(rider, 0.2) }]}>
      <Disc color={rider} size={20} />
    </View>
  );
}

export function GhostDot(): ReactElement {
  return (
    <Disc color={INK.secondary} size={28}>
      <Ghost size={15} color={INK.knob} strokeWidth={2.5} />
    </Disc>
  );
}

export function WaypointPin(): ReactElement {
  return (
    <Disc color={INK.secondary} size={24}>
      <MapPin size={12} color={INK.knob} strokeWidth={2.5} />
    </Disc>
  );
}

const START = (
  <Disc color={INK.graphic} size={24}>
    <Play size={10} color={INK.knob} fill={INK.knob} />
  </Disc>
);
const finishPin = (color: string): ReactElement => (
  <Disc color={color} size={24}>
    <Flag size={11} color={INK.knob} fill={INK.knob} />
  </Disc>
);

/** Pins for the start and the finish of a route. */
export function endMarkers(paths: readonly Path[]): MapMarker[] {
  const [start, finish] = [paths.at(0)?.at(0), paths.at(-1)?.at(-1)].map(
    (point): LatLon | undefined => point && { lat: point[1], lon: wrapLon(point[0]) },
  );
  if (!start || !finish) return [];
  if (distanceBetweenM(start, finish) < LOOP_M) {
    return [
      { id: 'loop', position: start, label: i18n.t('Start and finish'), content: finishPin(INK.graphic) },
    ];
  }
  return [
    { id: 'finish', position: finish, label: i18n.t('Finish'), content: finishPin(INK.text) },
    {
      id: 'start',
      position: start,
      label: i18n.t({ id: 'Start (of a route)', message: 'Start' }),
      content: START,
    },
  ];
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    borderWidth: 2.5,
    borderColor: '#FFFFFF',
    boxShadow: '0 1px 4px rgba(0, 0, 0, 0.35)',
  },
  halo: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: radius.full },
});
