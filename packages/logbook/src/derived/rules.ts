import { and, eq, sql } from 'drizzle-orm';
import type { SQL } from 'drizzle-orm';
import type { Transaction } from '../db/database.ts';
import { trips } from '../trips/schema.ts';
import type { Trip, TripObserver } from '../trips/trip.ts';
import type { Derivation, Storing, Subject } from './derivation.ts';
import { derivedVersions } from './schema.ts';
import type { Versions } from './schema.ts';

/** Values that wait for their transaction. */
export interface Computed {
  readonly columns: Partial<Trip>;
  valueOf<Value>(entry: Derivation<Value>): Value;
  /** Marks the trip as current, too. */
  store(tx: Transaction, storing: Storing): Promise<void>;
}

/** A registry of derivations, put to work on one trip at a time. */
export interface Rules {
  readonly versions: Versions;
  /** Computes what `stored` shows to be missing or outdated, and `also` in any case. */
  compute(subject: Subject, stored?: Versions, also?: Derivation): Promise<Computed>;
  /** A condition on `trips`: the entry, and all that it needs, was computed by today's rules. */
  isCurrent(entry: Derivation): SQL;
  readonly observer: TripObserver;
}

export function rulesOf(registry: readonly Derivation[]): Rules {
  const versions: Versions = Object.fromEntries(registry.map(({ name, version }) => [name, version]));
  const lineages = lineagesOf(registry);

  return {
    versions,
    async compute(subject, stored = {}, also) {
      const due = registry.filter(({ name }) =>
        lineages[name].some((each) => each === also?.name || stored[each] !== versions[each]),
      );
      const needed = new Set(due.flatMap(({ name }) => lineages[name]));
      const values: Record<string, unknown> = {};
      for (const entry of registry.filter(({ name }) => needed.has(name))) {
        const inputs = Object.entries(entry.needs).map(([key, { name }]) => [key, values[name]] as const);
        values[entry.name] = await entry.compute(subject, Object.fromEntries(inputs));
        await subject.pace?.();
      }
      const isPostponed = (entry: Derivation): boolean => entry.isMissing?.(values[entry.name]) ?? false;
      return {
        columns: due.reduce((all, entry) => ({ ...all, ...entry.columns?.(values[entry.name]) }), {}),
        valueOf: <Value>({ name }: Derivation<Value>) => values[name] as Value,
        async store(tx, storing) {
          for (const entry of due) await entry.store?.(tx, values[entry.name], storing);
          const set = {
            versions: {
              ...versions,
              ...Object.fromEntries(due.filter(isPostponed).map(({ name }) => [name, 0])),
            },
          };
          await tx
            .insert(derivedVersions)
            .values({ tripId: storing.trip.id, ...set })
            .onConflictDoUpdate({ target: derivedVersions.tripId, set });
        },
      };
    },
    isCurrent({ name }) {
      const matches = lineages[name].map(
        (each) => sql`${derivedVersions.versions} ->> ${each} = ${versions[each]}`,
      );
      return sql`exists (select 1 from ${derivedVersions} where ${and(eq(derivedVersions.tripId, trips.id), ...matches)})`;
    },
    async observer(tx, event) {
      if (event.type !== 'added') for (const entry of registry) await entry.onChange?.(tx, event);
    },
  };
}

/** For each entry its own name, and those of all that it needs, directly or not. */
function lineagesOf(registry: readonly Derivation[]): Record<string, readonly string[]> {
  const lineages: Record<string, readonly string[]> = {};
  for (const { name, needs } of registry) {
    const needed = Object.values(needs).map((need) => need.name);
    if (name in lineages || !needed.every((each) => each in lineages))
      throw new Error(`The derivation "${name}" must be registered once, after all that it needs.`);
    lineages[name] = [...new Set([name, ...needed.flatMap((each) => lineages[each])])];
  }
  return lineages;
}
