import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Job } from '../pace.ts';
import { openShelf } from '../settings/shelves.ts';
import { tidyName, tidyNotes } from '../trips/labels.ts';
import type { MediaItem } from '../trips/media-item.ts';
import { stagesOf } from './stages.ts';
import type { Stage } from './stages.ts';
import { tourOf } from './tour.ts';
import type { Tour } from './tour.ts';

// A tour's name, order and notes are apart, so that two devices' changes to them are all kept.
const nameSchema = z.object({ id: z.string(), name: z.string() });
const orderSchema = z.object({ id: z.string(), routesAtMs: z.array(z.number()) });
/** Each saving is a new item that removes those that it has seen. Notes written on two devices then both stay. */
const noteSchema = z.object({ id: z.string(), tourId: z.string(), text: z.string() });

export type TourName = z.output<typeof nameSchema>;

export interface TourPhoto {
  readonly stage: Stage;
  readonly item: MediaItem;
}

/** Named groups of rides and routes. Changes announce 'trips' or 'settings'. Nothing here reads a track. */
export interface Tours {
  names(): readonly TourName[];
  /** Those that are only planned, and then the latest first. */
  list(): Promise<Tour[]>;
  find(id: string): Promise<Tour | null>;
  /** Of all stages, in order of time. */
  photos(id: string): Promise<TourPhoto[]>;
  /** Gives its id. */
  create(name: string): Promise<string>;
  rename(id: string, name: string): Promise<void>;
  /** Gives the way to save what the rider makes of the present notes, which spares any that arrive meanwhile. */
  editNotes(id: string): (notes: string) => Promise<void>;
  orderRoutes(id: string, routes: readonly Pick<Stage, 'startedAtMs'>[]): Promise<void>;
  add(id: string, tripIds: readonly string[], job?: Job): Promise<void>;
  takeOut(id: string, tripIds: readonly string[], job?: Job): Promise<void>;
  /** Its trips stay as they are. */
  remove(id: string): Promise<void>;
}

export function createTours({ db, settings, trips, newId }: Context): Tours {
  const names = openShelf(settings, 'tours', nameSchema);
  const orders = openShelf(settings, 'tourOrders', orderSchema);
  const notes = openShelf(settings, 'tourNotes', noteSchema);
  const notesOf = (id: string) => notes.list().filter(({ tourId }) => tourId === id);

  const withStages = ({ id, name }: TourName, stages: readonly Stage[]): Tour =>
    tourOf(
      { id, name, notes: [...new Set(notesOf(id).map(({ text }) => text))].join('\n\n') },
      stages.filter(({ tourIds }) => tourIds.includes(id)),
      orders.find(id)?.routesAtMs ?? [],
    );

  const setStages = (isIn: boolean) => (id: string, tripIds: readonly string[], job?: Job) =>
    trips.changeEach(
      tripIds,
      async (writer, tripId) => {
        const { tourIds } = await writer.get(tripId);
        if (tourIds.includes(id) === isIn) return;
        await writer.edit(tripId, {
          tourIds: isIn ? [...tourIds, id] : tourIds.filter((each) => each !== id),
        });
      },
      job,
    );

  return {
    names: names.list,
    async list() {
      const stages = await stagesOf(db.read);
      const lastDayOf = ({ days }: Tour): string => days?.to ?? '9999';
      return names
        .list()
        .map((tour) => withStages(tour, stages))
        .sort((a, b) => lastDayOf(b).localeCompare(lastDayOf(a)) || a.name.localeCompare(b.name));
    },
    async find(id) {
      const tour = names.find(id);
      return tour ? withStages(tour, await stagesOf(db.read, id)) : null;
    },
    async photos(id) {
      const photos = new Map<string, TourPhoto>();
      for (const stage of await stagesOf(db.read, id))
        for (const item of await trips.media(stage.id)) photos.set(item.id, { stage, item });
      return [...photos.values()];
    },
    async create(name) {
      const id = newId();
      await names.put([{ id, name: tidyName(name) }]);
      return id;
    },
    rename: async (id, name) => names.put([{ id, name: tidyName(name) }]),
    editNotes(tourId) {
      const seenIds = notesOf(tourId).map(({ id }) => id);
      return (text) =>
        db.write(async (tx) => {
          await notes.remove(seenIds, tx);
          if (text) await notes.put([{ id: newId(), tourId, text: tidyNotes(text) }], tx);
        });
    },
    orderRoutes: (id, routes) => orders.put([{ id, routesAtMs: routes.map((route) => route.startedAtMs) }]),
    add: setStages(true),
    takeOut: setStages(false),
    remove: (id) =>
      db.write(async (tx) => {
        await names.remove([id], tx);
        await orders.remove([id], tx);
        await notes.remove(
          notesOf(id).map((note) => note.id),
          tx,
        );
      }),
  };
}
