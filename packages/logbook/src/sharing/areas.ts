import type { LatLon } from '@bike/core/geo/distance';
import { circleAround, hidesWell, resized } from '@bike/core/privacy/hidden-area';
import type { Lots } from '@bike/core/privacy/hidden-area';
import { Mutex } from 'async-mutex';
import type { Context } from '../context.ts';
import type { HiddenArea } from '../settings/values.ts';

/** Hidden areas are settings, so they travel with the cloud backup and with archives. */
export interface HiddenAreas {
  /**
   * Gives for each place an area that hides it, and makes one only if none does. With a new circle for each share,
   * their centres could be averaged to find the door.
   */
  hide(places: readonly LatLon[]): Promise<HiddenArea[]>;
  resize(id: string, radiusM: number): Promise<void>;
  remove(id: string): Promise<void>;
}

export function createHiddenAreas({ settings, newId }: Context): HiddenAreas {
  const mutex = new Mutex();
  const areas = (): readonly HiddenArea[] => settings.current().hiddenAreas;
  const change = (edit: () => readonly HiddenArea[]): Promise<void> =>
    mutex.runExclusive(() => settings.update({ hiddenAreas: edit() }));

  return {
    hide: (places) =>
      mutex.runExclusive(async () => {
        const all = [...areas()];
        const hiding = places.map((place) => {
          const existing = all.find((area) => hidesWell(area, place));
          if (existing) return existing;
          const made = { id: newId(), ...circleAround(place, lotsIn(newId())) };
          all.push(made);
          return made;
        });
        if (all.length > areas().length) await settings.update({ hiddenAreas: all });
        return hiding;
      }),
    resize: (id, radiusM) =>
      change(() =>
        areas().map((area) => (area.id === id ? { id, ...resized(area, radiusM, lotsIn(id)) } : area)),
      ),
    remove: (id) => change(() => areas().filter((area) => area.id !== id)),
  };
}

/** The last twelve digits of a UUID are all random, and from a secure source. Any other id gives zeros. */
function lotsIn(uuid: string): Lots {
  const fractionOf = (digits: string): number => (Number(`0x${digits}`) || 0) / 16 ** 6;
  return [fractionOf(uuid.slice(-12, -6)), fractionOf(uuid.slice(-6))];
}
