import type { Pace } from '@bike/core/pace';
import type { Ride } from '@bike/core/track/ride';
import type { Reader, Transaction } from '../db/database.ts';
import type { PlaceNamer } from '../places/ports.ts';
import type { Trip, TripEvent } from '../trips/trip.ts';

/** What derivations start from. It holds nothing that a rider can edit, so no edit outdates a value. */
export interface Subject extends Pick<Trip, 'id' | 'kind' | 'source' | 'hasPlaces'> {
  /** The track as it is stored, with the pauses that it came with. */
  readonly given: Ride;
  readonly db: Reader;
  readonly placeNamer: PlaceNamer;
  readonly pace?: Pace;
}

export interface Storing {
  /** As it is in this transaction, with its new columns. */
  readonly trip: Trip;
  /** The originals, when a repair adds the trip. */
  readonly replaces: readonly Trip[];
}

/** One thing that is computed from a track. Without `columns` or `store`, it is a step that others need. */
export interface Derivation<Value = unknown, Inputs = Record<string, unknown>> {
  /** Stored with each trip. */
  readonly name: string;
  /** Raise it when the value or its stored form changes. Old trips then get it afresh, with all that needs it. */
  readonly version: number;
  readonly needs: { readonly [Name in keyof Inputs]: Derivation<Inputs[Name]> };
  /** Runs before the transaction, and does the heavy work there in paced steps. */
  compute(subject: Subject, inputs: Inputs): Promise<Value>;
  /** Whether the value only stands in for one that could not be had, so that a later rebuild tries again. */
  isMissing?(value: Value): boolean;
  /** What it sets in the trip's own row. */
  columns?(value: Value): Partial<Trip>;
  /** Puts the value in the place of an earlier one, if there is one, and keeps any sums over trips right. */
  store?(tx: Transaction, value: Value, storing: Storing): Promise<void>;
  /** Keeps those sums right when a trip is edited, deleted, restored or erased. */
  onChange?(tx: Transaction, event: Exclude<TripEvent, { type: 'added' }>): Promise<void>;
}

/** Types the inputs by `needs`, and the other members by what `compute` gives. */
export function derivation<Value, Inputs extends Record<string, unknown>>(
  entry: Derivation<Value, Inputs>,
): Derivation<Value> {
  return entry;
}
