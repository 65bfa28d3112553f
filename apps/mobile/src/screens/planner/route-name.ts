import type { PlaceNamer } from '@bike/logbook/places/ports';
import { fitName } from '@bike/logbook/trips/labels';
import { i18n } from '@bike/messages/i18n';
import { isLoop } from '@bike/routing/sketch';
import type { Sketch } from '@bike/routing/sketch';

/** "Utrecht to Zeist", "Utrecht loop, 40 km" or "Utrecht, 7 km". Far from any town, the distance alone. */
export async function suggestName(placeNamer: PlaceNamer, sketch: Sketch, distance: string): Promise<string> {
  const [from, to] = await Promise.all(
    [sketch.points[0], sketch.points[sketch.points.length - 1]].map(
      async ({ lat, lon }) => (await placeNamer.nearest(lat, lon).catch(() => null))?.name,
    ),
  );
  const town = from ?? to;
  if (!town) return distance;
  if (from && to && from !== to) return fitName(i18n.t('{from} to {to}', { from, to }));
  return fitName(
    isLoop(sketch)
      ? i18n.t('{town} loop, {distance}', { town, distance })
      : i18n.t('{town}, {distance}', { town, distance }),
  );
}
