import { addMonths, daysBetween } from '@bike/core/calendar/days';
import type { Day } from '@bike/core/calendar/days';
import { and, gte, sql } from 'drizzle-orm';
import type { Reader } from '../db/database.ts';
import { passing } from '../overview/filter.ts';
import { trips } from '../trips/schema.ts';
import type { Part } from './shelves.ts';

export interface Wear {
  readonly part: Part;
  readonly wornM: number;
  readonly dueOn: Day | null;
  /** Of the interval that runs out first, so it is due from 1 on. Null without a reminder. */
  readonly share: number | null;
  readonly isDue: boolean;
}

/** It is worked out from the trips each time, so a ride that is imported, repaired or moved to another bike is right. */
export async function wearOf(reader: Reader, part: Part, today: Day): Promise<Wear> {
  const { bike, sinceDay, sinceMs, everyM, everyMonths } = part;
  const isSince = sinceMs === null ? gte(trips.localDate, sinceDay) : gte(trips.startedAtMs, sinceMs);
  const [{ riddenM }] = await reader
    .select({ riddenM: sql<number>`total(${trips.distanceM})` })
    .from(trips)
    .where(and(await passing(reader, { bike }), isSince));
  const wornM = part.extraM + riddenM;
  const dueOn = everyMonths === null ? null : addMonths(sinceDay, everyMonths);
  const shares = [
    ...(everyM === null ? [] : [wornM / everyM]),
    ...(dueOn === null ? [] : [daysBetween(sinceDay, today) / daysBetween(sinceDay, dueOn)]),
  ];
  const share = shares.length > 0 ? Math.max(0, ...shares) : null;
  return { part, wornM, dueOn, share, isDue: share !== null && share >= 1 };
}
