import type { Ride } from '@bike/core/track/ride';
import type { Transaction } from '../db/database.ts';
import type { FieldName, FieldValues } from './field-values.ts';
import type { MediaItem } from './media-item.ts';
import type { trips } from './schema.ts';

/** All that lists show. The track is loaded apart, and never changes. */
export type Trip = Readonly<typeof trips.$inferSelect>;
export type DeletionReason = NonNullable<Trip['deletedBecause']>;
export type CloudState = Trip['cloudState'];

/** What a rider can change on a saved trip. */
export type TripEdit = Partial<FieldValues<FieldName<'editable'>>>;

type Needed = 'name' | 'source' | 'timeZone';

/** A trip to save. What is left out is worked out from the ride. */
export interface TripDraft extends FieldValues<Needed>, Partial<Omit<FieldValues, Needed>> {
  readonly ride: Ride;
  readonly media?: readonly MediaItem[];
}

/** A saved trip with nothing left out. Saving it on another device gives an equal trip. */
export type WholeTrip = Required<TripDraft>;

/** Who made a change: the rider on this device, sync, sync's settling of a ride that is there twice, or the import of one of the app's own archives. */
export type Origin = 'rider' | 'cloud' | 'doubles' | 'archive';

/** `trip` is the row after the change; for 'erased', which comes just before the rows go, as it was. */
export type TripEvent = { readonly trip: Trip; readonly origin: Origin } & (
  | { readonly type: 'added'; readonly replaces: readonly Trip[] }
  | {
      readonly type: 'edited';
      readonly before: Trip;
      readonly detached: readonly MediaItem[];
      readonly wasInCloudFirst?: boolean;
    }
  | { readonly type: 'deleted' }
  | { readonly type: 'restored'; readonly replaces: readonly Pick<Trip, 'id'>[] }
  | { readonly type: 'erased'; readonly media: readonly MediaItem[] }
);

/** Runs in the transaction of the change, so a failure undoes both. */
export type TripObserver = (tx: Transaction, event: TripEvent) => Promise<void>;
