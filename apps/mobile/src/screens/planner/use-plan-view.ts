import { boundsOf } from '@bike/core/geo/bounds';
import type { Bounds } from '@bike/core/geo/bounds';
import { offsetByM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import type { Positions } from '@bike/core/geo/positions';
import { allowsRecording } from '@bike/logbook/recording/readiness';
import type { Plan } from '@bike/logbook/routes/planner';
import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useLiveRideValue } from '../record/use-live-ride';
import { usePermissions } from '../record/use-permissions';
import { usePosition } from '../record/use-position';

const AROUND_M = 2_000;
const WORLD: Bounds = { south: -50, west: -170, north: 70, east: 170 };

export interface PlanView {
  /** It stands still under the rider's taps. */
  readonly fit: Bounds | null;
  /** Changes when the map should leave wherever the rider has moved it. */
  readonly key: number;
  /** Nothing tells where the rider is, so it opened on the whole world. */
  readonly isWorld: boolean;
  readonly position: LatLon | null;
  /** Aims `fit` at what is drawn now. */
  readonly showAll: () => void;
  readonly showLine: (line: Positions) => void;
  readonly showPlace: (place: LatLon) => void;
}

const boundsOfAll = (points: readonly LatLon[]): Bounds =>
  boundsOf({
    lat: Float64Array.from(points, ({ lat }) => lat),
    lon: Float64Array.from(points, ({ lon }) => lon),
  });
const around = (place: LatLon): Bounds =>
  boundsOfAll([-AROUND_M, AROUND_M].map((metres) => offsetByM(place, metres, metres)));

/** Its points and lines, and the corners round what is kept of an opened line. */
function outlineOf({ sketch: { points, links }, lines }: Plan): LatLon[] {
  const kept = links.flatMap((link) => (link.kind === 'kept' ? boundsOf(link.line) : []));
  return [
    ...points,
    ...lines.flatMap((line) => line ?? []),
    ...kept.flatMap(({ south, west, north, east }) => [
      { lat: south, lon: west },
      { lat: north, lon: east },
    ]),
  ];
}

/** Where the planner's map looks: at the opened trip, else at the rider, else where their latest trip began. It asks for no permission. */
export function usePlanView(plan: Plan): PlanView {
  const { sketch } = plan;
  const location = usePermissions()?.location;
  const [isFocused, riding] = [useIsFocused(), useLiveRideValue((live) => live?.lastFix ?? null)];
  const heard = usePosition(isFocused && !riding && location !== undefined && allowsRecording(location));
  const position = riding ?? heard;
  const { data: latest } = useLogbookQuery({
    key: ['latest-start'],
    topics: [],
    async read({ trips }) {
      const listed = (await trips.list({ limit: 10 })).items.find((trip) => trip.hasPlaces && !trip.isIndoor);
      const trip = listed && (await trips.get(listed.id));
      return trip ? { lat: trip.startLat, lon: trip.startLon } : null;
    },
  });
  const [view, setView] = useState<{ fit: Bounds | 'all' | null; key: number }>({
    fit: sketch.points.length > 0 ? 'all' : null,
    key: 0,
  });
  const leapTo = (fit: Bounds): void => setView(({ key }) => ({ fit, key: key + 1 }));
  const nearby = position ?? latest;
  if (view.fit === 'all') setView({ ...view, fit: boundsOfAll(outlineOf(plan)) });
  else if (!view.fit && nearby && (position || sketch.points.length > 0))
    setView({ ...view, fit: around(nearby) });
  return {
    position,
    key: view.key,
    isWorld: !view.fit && !nearby,
    fit: view.fit === 'all' ? null : (view.fit ?? (nearby ? around(nearby) : WORLD)),
    showAll: () => void (sketch.links.length > 0 && setView({ ...view, fit: 'all' })),
    showLine: (line) => leapTo(boundsOf(line)),
    showPlace: (place) => leapTo(around(place)),
  };
}
