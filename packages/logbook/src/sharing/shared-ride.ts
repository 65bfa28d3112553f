import type { Profile } from '@bike/core/digest/profile';
import type { TripDocument } from '@bike/core/formats/trip-document';
import type { LatLon } from '@bike/core/geo/distance';
import type { Figures } from '@bike/core/track/ride';
import type { Track } from '@bike/core/track/track';
import type { HiddenArea } from '../settings/values.ts';
import type { MediaItem } from '../trips/media-item.ts';

/** All that a friend gets. Each part is worked out from the visible points alone. */
export interface SharedRide {
  readonly document: TripDocument;
  /** Of the visible line, as a file gives them. */
  readonly figures: Figures;
  /** For a picture or a page: they stand for the whole ride, without measuring what is hidden. */
  readonly totals: Figures;
  /** Of the first visible point. Null for a route. */
  readonly startedAtMs: number | null;
  readonly profile: Profile;
  /** The track simplified for drawing. */
  readonly outline: Track;
}

/** A place on the way where the rider stayed twenty minutes or more. */
export interface Stay {
  readonly id: number;
  readonly place: LatLon;
  readonly arrivedAtMs: number;
  readonly durationS: number;
  /** Also when the rider chose to show it, while its area holds a place that is still hidden. */
  readonly isHidden: boolean;
}

export interface SharePreview {
  /** Null when the whole ride lies in hidden areas. */
  readonly ride: SharedRide | null;
  /** The areas that take something out of this ride. They are for the rider's eyes only. */
  readonly areas: readonly HiddenArea[];
  /** Those that the rider may choose from. Only `Sharing.photo` and their places may go out, never their times. */
  readonly photos: readonly MediaItem[];
  readonly stays: readonly Stay[];
  readonly hidesAnEnd: boolean;
  readonly timeZone: string;
}
