import { distanceBetweenM } from '@bike/core/geo/distance';
import type { LatLon } from '@bike/core/geo/distance';
import { circleAround, covers, SAME_DOOR_M } from '@bike/core/privacy/hidden-area';
import { resizedArea, withPlacesHidden } from '@bike/core/privacy/one-circle';
import { Mutex } from 'async-mutex';
import { and } from 'drizzle-orm';
import type { Context } from '../context.ts';
import { isKept, isOutdoors } from '../trips/conditions.ts';
import { removedAreasIn } from '../settings/entries.ts';
import type { HiddenArea } from '../settings/values.ts';
import { trips } from '../trips/schema.ts';

/** Hidden areas are settings, so they travel with the cloud backup and with archives. */
export interface HiddenAreas {
  /** Gives for each place the area that hides it. It makes one only for a place that has never lain in any. */
  hide(places: readonly LatLon[]): Promise<HiddenArea[]>;
  /** All areas as they would be after `hide`. Nothing is stored. */
  hiding(places: readonly LatLon[]): Promise<readonly HiddenArea[]>;
  resize(id: string, radiusM: number): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createHiddenAreas({ db, settings, newId }: Context): HiddenAreas {
  const mutex = new Mutex();
  const areas = (): readonly HiddenArea[] => settings.current().hiddenAreas;
  const change = (edit: () => readonly HiddenArea[]): Promise<void> =>
    mutex.runExclusive(() => settings.update({ hiddenAreas: edit() }));
  const startsOldestFirst = (): Promise<LatLon[]> =>
    db.read
      .select({ lat: trips.startLat, lon: trips.startLon })
      .from(trips)
      .where(and(isKept, isOutdoors))
      .orderBy(trips.startedAtMs, trips.id);

  async function hiding(places: readonly LatLon[]): Promise<readonly HiddenArea[]> {
    const needsArea = places.some((place) => !areas().some((area) => covers(area, place)));
    const starts = needsArea ? await startsOldestFirst() : [];
    return withPlacesHidden(areas(), places, {
      removed: removedAreasIn(settings.entries()),
      make(place) {
        // Fixes at one door can fall either side of a cell's edge. Devices agree on the oldest.
        const door = { ...place, radiusM: SAME_DOOR_M };
        return { id: newId(), ...circleAround(starts.find((start) => covers(door, start)) ?? place) };
      },
    });
  }

  return {
    hiding,
    hide: (places) =>
      mutex.runExclusive(async () => {
        const all = await hiding(places);
        const isChanged = all.length !== areas().length || all.some((area) => !areas().includes(area));
        if (isChanged) await settings.update({ hiddenAreas: all });
        return places.map((place) => deepestAt(place, all));
      }),
    resize: (id, radiusM) =>
      change(() => areas().map((area) => (area.id === id ? resizedArea(area, radiusM) : area))),
    remove: (id) => change(() => areas().filter((area) => area.id !== id)),
  };
}

function deepestAt(place: LatLon, areas: readonly HiddenArea[]): HiddenArea {
  const depthM = (area: HiddenArea): number => area.radiusM - distanceBetweenM(area, place);
  return areas.reduce((deepest, area) => (depthM(area) > depthM(deepest) ? area : deepest));
}
