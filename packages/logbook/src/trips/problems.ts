export interface EntryProblem {
  readonly code: 'entry-date' | 'entry-duration' | 'entry-distance' | 'entry-speed' | 'entry-climb';
}

export type TripProblem =
  | EntryProblem
  | { readonly code: 'trip-gone' | 'followed-trip-deleted' | 'name-empty' | 'trip-without-places' }
  | { readonly code: 'photo-not-shareable' | 'photo-unreadable' }
  | { readonly code: 'name-too-long'; readonly max: number }
  | { readonly code: 'notes-too-long'; readonly max: number };
