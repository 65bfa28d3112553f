import type { LatLon } from '@bike/core/geo/distance';
import { circleAround, HIDDEN_RADIUS_M, hidesWell } from '@bike/core/privacy/hidden-area';
import { Mutex } from 'async-mutex';
import type { Context } from '../context.ts';
import type { HiddenArea } from '../settings/values.ts';

/** Hidden areas are settings, so they travel with the cloud backup and with archives. */
export interface HiddenAreas {
  /**
   * Gives an area that hides the place, and makes one only if none does. With a new circle for each share, their
   * centres could be averaged to find the door.
   */
  hide(place: LatLon): Promise<HiddenArea>;
  resize(id: string, radiusM: number): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createHiddenAreas({ settings, newId }: Context): HiddenAreas {
  const mutex = new Mutex();
  const areas = (): readonly HiddenArea[] => settings.current().hiddenAreas;
  // The last twelve digits of a UUID are all random, and from a secure source.
  const random = (): number => parseInt(newId().slice(-12), 16) / 2 ** 48;
  const change = (edit: () => readonly HiddenArea[]): Promise<void> =>
    mutex.runExclusive(() => settings.update({ hiddenAreas: edit() }));

  return {
    hide: (place) =>
      mutex.runExclusive(async () => {
        const existing = areas().find((area) => hidesWell(area, place));
        if (existing) return existing;
        const area = { id: newId(), ...circleAround(place, random) };
        await settings.update({ hiddenAreas: [...areas(), area] });
        return area;
      }),
    resize(id, wantedM) {
      const radiusM = Math.min(Math.max(wantedM, HIDDEN_RADIUS_M.min), HIDDEN_RADIUS_M.max);
      return change(() => areas().map((area) => (area.id === id ? { ...area, radiusM } : area)));
    },
    remove: (id) => change(() => areas().filter((area) => area.id !== id)),
  };
}
