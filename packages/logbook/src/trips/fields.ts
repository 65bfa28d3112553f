import type { Lap, Waypoint } from '@bike/core/track/marks';
import { SPORTS } from '@bike/core/formats/sport';
import { integer, text } from 'drizzle-orm/sqlite-core';
import { z } from 'zod';
import { editable, inherited, own } from './field.ts';
import { filingSchema } from './filing.ts';
import type { Filing } from './filing.ts';
import { historySchema } from './history.ts';
import type { History } from './history.ts';
import { identitySchema } from './identity.ts';
import type { RideIdentity } from './identity.ts';
import { fitName, fitNotes, MAX_NOTES_LENGTH, nameProblem, tidyName, tidyNotes, tidyTags } from './labels.ts';
import { lapSchema, waypointSchema } from './landmarks.ts';

const KINDS = ['ride', 'route'] as const;
/** From the most to the least trusted. */
const SOURCES = ['recorded', 'imported', 'manual'] as const;

const flag = (initially: boolean) => integer({ mode: 'boolean' }).notNull().default(initially);
const list = <Item>() => text({ mode: 'json' }).$type<readonly Item[]>().notNull().default([]);

export const instantMs = z.number().min(-1e14).max(1e14);

/**
 * All that a trip holds besides its ride, its media and what is computed from them. Each field is a column, a
 * part of drafts, and travels to the cloud and into archives. A default serves drafts that leave the field out,
 * and objects from before it existed.
 */
export const TRIP_FIELDS = {
  id: own(text().primaryKey(), z.guid()),
  name: editable(
    text().notNull(),
    z.string().refine((name) => nameProblem(name) === null),
    { tidy: tidyName, combine: ([first]) => first.replace(/ \(1\)$/, '') },
  ),
  notes: editable(text().notNull(), z.string().max(MAX_NOTES_LENGTH).default(''), {
    tidy: tidyNotes,
    combine: (all) => fitNotes([...new Set(all.filter(Boolean))].join('\n\n')),
  }),
  bike: editable(text(), z.string().nullable().default(null), {
    tidy: (bike) => fitName(bike ?? '') || null,
    combine: (bikes) => bikes.find((bike) => bike !== null) ?? null,
  }),
  tags: editable(list<string>(), z.array(z.string()).readonly().default([]), {
    tidy: tidyTags,
    combine: (all) => tidyTags(all.flat().sort()),
    isSet: true,
  }),
  /** The tours that it is a stage of. Held here, they follow it through repairs, deletion and sync. */
  tourIds: editable(list<string>(), z.array(z.string()).readonly().default([]), {
    tidy: (ids) => [...new Set(ids)].sort(),
    combine: (all) => [...new Set(all.flat())].sort(),
    isSet: true,
  }),
  filing: editable(text({ mode: 'json' }).$type<Filing>(), filingSchema.nullable().default(null), {
    combine: (all) => all.find((filing) => filing !== null) ?? null,
  }),
  inTotals: editable(integer({ mode: 'boolean' }).notNull(), z.boolean().default(true), {
    combine: (all) => all.includes(true),
  }),
  sport: editable(text({ enum: SPORTS }).notNull().default('cycling'), z.enum(SPORTS).default('cycling')),
  /** On a trainer. Any places that it has are a game's. */
  isIndoor: editable(flag(false), z.boolean().default(false)),
  /** The rider says that it was ridden, though it looks like a drive. */
  isConfirmedRide: editable(flag(false), z.boolean().default(false), {
    combine: (all) => all.includes(true),
  }),
  /** Without, its track is only an odometer, whose positions are never shown or exported. */
  hasPlaces: inherited(flag(true), z.boolean().default(true)),
  /** A route was never ridden as it stands: it is dated by its import and stays out of totals and records. */
  kind: inherited(text({ enum: KINDS }).notNull(), z.enum(KINDS)),
  source: inherited(text({ enum: SOURCES }).notNull(), z.enum(SOURCES), {
    combine: (sources) => SOURCES.findLast((source) => sources.includes(source)) ?? 'recorded',
  }),
  followedTripId: inherited(text(), z.string().nullable().default(null)),
  // Any IANA name: another device may know zones that this one does not.
  timeZone: inherited(text().notNull(), z.string().regex(/^[\w+\-/:]{1,64}$/)),
  waypoints: own(list<Waypoint>(), z.array(waypointSchema).readonly().default([])),
  laps: own(list<Lap>(), z.array(lapSchema).readonly().default([])),
  startedAtMs: own(integer().notNull(), instantMs),
  startPlace: own(text(), z.string().nullable()),
  updatedAtMs: own(integer().notNull(), instantMs),
  /** Read it with `identityOf`. Null for a trip of the first release. */
  identity: own(text({ mode: 'json' }).$type<RideIdentity>(), identitySchema.nullable().default(null)),
  /** Read it with `historyOf`. */
  history: own(text({ mode: 'json' }).$type<History>(), historySchema.nullable().default(null)),
};
