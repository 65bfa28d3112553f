import type { Context } from '../context.ts';
import { SHELF_KEY_PREFIX } from '../settings/entries.ts';
import { tidyName } from '../trips/labels.ts';
import type { TripEvent } from '../trips/trip.ts';
import type { FrequentEnd } from './frequent-ends.ts';
import { isMisfiled, openPlaces, PLACES_SHELF } from './places.ts';
import type { NamedPlace } from './places.ts';

const ALL_RIDES = 'all';

/** Rides between the rider's named places are named and tagged in the background, old ones too. */
export interface Commutes {
  places(): readonly NamedPlace[];
  /** Adds a place, or with an `id` changes it. */
  name(place: Omit<NamedPlace, 'id'> & { readonly id?: string }): Promise<void>;
  /** Its rides get their former names back. */
  forget(id: string): Promise<void>;
  /** Spots that may be worth a name. */
  frequentEnds(): Promise<FrequentEnd[]>;
}

export function createCommutes(context: Context): Commutes {
  const { db, settings, trips, outbox, newId } = context;
  const shelf = openPlaces(settings);
  const jobs = outbox.queue('commutes', async (key) => {
    const { fileRides } = await import('./file-rides.ts');
    await fileRides(context, shelf.list(), key === ALL_RIDES ? undefined : key);
    return 'done';
  });

  settings.observe(async (tx, entries) => {
    if (entries.some(({ key }) => key.startsWith(`${SHELF_KEY_PREFIX}${PLACES_SHELF}/`)))
      await jobs.add(tx, ALL_RIDES);
  });
  trips.observe(async (tx, event) => {
    const places = shelf.list();
    if (places.length > 0 && mayBeFiled(event) && isMisfiled(places, event.trip))
      await jobs.add(tx, event.trip.id);
  });

  return {
    places: shelf.list,
    name: async ({ id = newId(), name, rideName, ...place }) =>
      shelf.put([{ ...place, id, name: tidyName(name), rideName: tidyName(rideName) }]),
    forget: (id) => shelf.remove([id]),
    frequentEnds: async () => (await import('./frequent-ends.ts')).frequentEnds(db.read, shelf.list()),
  };
}

/** A filing from elsewhere stands, since its places may have yet to arrive. A part of a commute stays one. */
function mayBeFiled(event: TripEvent): boolean {
  const { trip, origin } = event;
  if (event.type === 'added')
    return trip.filing === null || (origin === 'rider' && event.replaces.length === 0);
  return event.type === 'restored' && origin === 'rider';
}
