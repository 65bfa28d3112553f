import { isDay } from '@bike/core/calendar/days';
import { foldText } from '@bike/core/text/fold';
import { z } from 'zod';
import type { Context } from '../context.ts';
import type { Settings } from '../settings/settings.ts';
import { openShelf } from '../settings/shelves.ts';
import type { Shelf } from '../settings/shelves.ts';
import { lastRecordedBike } from '../trips/bikes.ts';

export const MOST_MONTHS = 240;

const day = z.string().refine(isDay);
const metres = z.number().nonnegative();

const detailsSchema = z.object({
  /** From `bikeIdOf`, so that two devices which describe one bike make one entry. */
  id: z.string(),
  name: z.string(),
  /** What it had covered before its first trip here. */
  startingM: metres,
  isRetired: z.boolean(),
});

const partSchema = z.object({
  id: z.string(),
  bike: z.string(),
  name: z.string(),
  /** When it was fitted or last serviced. With `sinceMs`, that day's earlier rides did not wear it. */
  sinceDay: day,
  sinceMs: z.number().nullable(),
  /** Wear since then that no trip holds. */
  extraM: metres,
  /** It is due after whichever comes first. */
  everyM: z.number().positive().nullable(),
  everyMonths: z.number().int().positive().max(MOST_MONTHS).nullable(),
  /** The latest first, each with the distance since the one before. */
  services: z.array(z.object({ day, afterM: metres })),
});

export type BikeDetails = Readonly<z.infer<typeof detailsSchema>>;
export type Part = Readonly<z.infer<typeof partSchema>>;

export const bikeIdOf = (name: string): string => foldText(name);

export const openBikeShelf = (settings: Settings): Shelf<BikeDetails> =>
  openShelf(settings, 'bikes', detailsSchema);
export const openPartShelf = (settings: Settings): Shelf<Part> => openShelf(settings, 'parts', partSchema);

/** The bike of the last recording, unless it has been retired since. */
export async function bikeForNewRide({
  db,
  settings,
}: Pick<Context, 'db' | 'settings'>): Promise<string | null> {
  const name = await lastRecordedBike(db.read);
  return name !== null && openBikeShelf(settings).find(bikeIdOf(name))?.isRetired ? null : name;
}
