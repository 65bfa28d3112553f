import type { Day } from '@bike/core/calendar/days';
import { localDateOf } from '@bike/core/time/local-time';
import type { Context } from '../context.ts';
import type { Job } from '../pace.ts';
import type { RecordingPorts } from '../recording/ports.ts';
import { moveSensors } from '../sensors/roster.ts';
import type { Bike } from '../trips/bikes.ts';
import { isSameLabel, tidyName } from '../trips/labels.ts';
import { bikeIdOf, openBikeShelf, openPartShelf } from './shelves.ts';
import type { BikeDetails, Part } from './shelves.ts';
import { wearOf } from './wear.ts';
import type { Wear } from './wear.ts';

const MOST_SERVICES_KEPT = 20;

/** Its `distanceM` includes `startingM`. */
export interface GarageBike extends Bike, Omit<BikeDetails, 'id'> {}

export type PartDraft = Omit<Part, 'id' | 'sinceMs' | 'services'>;

/** Bikes with what the rider has said about them. Changes announce `trips` or `settings`. */
export interface Garage {
  /** The most recently ridden first, then those without a trip. */
  bikes(): Promise<GarageBike[]>;
  /** Adds the bike if there is none of that name. Gives the name as that bike spells it. */
  describe(name: string, details?: Partial<Omit<BikeDetails, 'id' | 'name'>>): Promise<string>;
  /** Another bike's name merges the two, with their starting distances and parts. Gives the name that it has now. */
  rename(from: string, to: string, job?: Job): Promise<string>;
  /** With its parts. Its trips stay, without a bike. */
  remove(name: string, job?: Job): Promise<void>;
  /** The most worn first. */
  parts(bike: string): Promise<Wear[]>;
  /** The parts of the bikes that are not retired. */
  partsInUse(): Promise<Wear[]>;
  savePart(draft: PartDraft, id?: string): Promise<void>;
  /** Starts its distance and time afresh. */
  markServiced(id: string): Promise<void>;
  removePart(id: string): Promise<void>;
}

export function openGarage(context: Context, { noticeAccess }: Pick<RecordingPorts, 'noticeAccess'>): Garage {
  const { db, trips, settings, clock, newId } = context;
  const [bikeShelf, partShelf] = [openBikeShelf(settings), openPartShelf(settings)];
  const today = (): Day => localDateOf(clock.nowMs(), clock.timeZone());
  const partsOf = (bike: string): Part[] => partShelf.list().filter((part) => isSameLabel(part.bike, bike));

  function detailsOf(name: string): BikeDetails {
    const id = bikeIdOf(name);
    return { id, startingM: 0, isRetired: false, ...bikeShelf.find(id), name };
  }

  async function bikes(): Promise<GarageBike[]> {
    const known = new Map((await trips.bikes.list()).map((bike) => [bikeIdOf(bike.name), bike]));
    // A part can outlive its bike's name, when another device renames the bike meanwhile.
    for (const name of [
      ...bikeShelf.list().map((bike) => bike.name),
      ...partShelf.list().map((part) => part.bike),
    ])
      if (!known.has(bikeIdOf(name))) known.set(bikeIdOf(name), { name, trips: 0, distanceM: 0 });
    return [...known.values()].map((bike) => {
      const { startingM, isRetired } = detailsOf(bike.name);
      return { ...bike, startingM, isRetired, distanceM: startingM + bike.distanceM };
    });
  }

  const find = async (name: string): Promise<GarageBike | undefined> =>
    (await bikes()).find((bike) => isSameLabel(bike.name, name));

  async function wearOfEach(parts: readonly Part[]): Promise<Wear[]> {
    const wear = await Promise.all(parts.map((part) => wearOf(db.read, part, today())));
    return wear.sort((a, b) => (b.share ?? -1) - (a.share ?? -1));
  }

  return {
    bikes,
    async describe(typed, details) {
      const name = (await find(tidyName(typed)))?.name ?? tidyName(typed);
      await bikeShelf.put([{ ...detailsOf(name), ...details }]);
      return name;
    },
    async rename(from, to, job) {
      const typed = tidyName(to);
      const other = isSameLabel(from, typed) ? undefined : await find(typed);
      const name = other?.name ?? typed;
      // Trips first: if that is cut short, the old name keeps its details, and renaming it again merges the rest.
      await trips.bikes.rename(from, name, job);
      await db.write(async (tx) => {
        await moveSensors(tx, settings, from, name);
        const { id, startingM, isRetired } = detailsOf(from);
        const merged = {
          startingM: startingM + (other?.startingM ?? 0),
          isRetired: isRetired && (other?.isRetired ?? true),
        };
        if (id !== bikeIdOf(name)) await bikeShelf.remove([id], tx);
        await bikeShelf.put([{ ...detailsOf(name), ...merged }], tx);
        await partShelf.put(
          partsOf(from).map((part) => ({ ...part, bike: name })),
          tx,
        );
      });
      return name;
    },
    async remove(name, job) {
      await trips.bikes.rename(name, null, job);
      await db.write(async (tx) => {
        await moveSensors(tx, settings, name, null);
        await bikeShelf.remove([bikeIdOf(name)], tx);
        await partShelf.remove(
          partsOf(name).map(({ id }) => id),
          tx,
        );
      });
    },
    parts: (bike) => wearOfEach(partsOf(bike)),
    partsInUse: () => wearOfEach(partShelf.list().filter(({ bike }) => !detailsOf(bike).isRetired)),
    async savePart(draft, id = newId()) {
      const before = partShelf.find(id);
      const sinceNow = draft.sinceDay === today() ? clock.nowMs() : null;
      const sinceMs = before?.sinceDay === draft.sinceDay ? before.sinceMs : sinceNow;
      await partShelf.put([
        { ...draft, id, name: tidyName(draft.name), sinceMs, services: before?.services ?? [] },
      ]);
      // The answer may take long, and without notifications the reminder still shows in the app.
      if (draft.everyM ?? draft.everyMonths) noticeAccess.request().catch(() => undefined);
    },
    async markServiced(id) {
      const part = partShelf.find(id);
      if (!part) return;
      const { wornM } = await wearOf(db.read, part, today());
      const services = [{ day: today(), afterM: wornM }, ...part.services].slice(0, MOST_SERVICES_KEPT);
      await partShelf.put([{ ...part, sinceDay: today(), sinceMs: clock.nowMs(), extraM: 0, services }]);
    },
    removePart: (id) => partShelf.remove([id]),
  };
}
