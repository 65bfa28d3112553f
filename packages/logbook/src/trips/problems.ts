export type TripProblem =
  | { readonly code: 'trip-gone' | 'followed-trip-deleted' | 'name-empty' | 'trip-without-places' }
  | { readonly code: 'name-too-long'; readonly max: number }
  | { readonly code: 'notes-too-long'; readonly max: number };
