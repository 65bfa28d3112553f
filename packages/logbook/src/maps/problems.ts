export type MapProblem =
  | { readonly code: 'map-area-too-large' | 'map-no-room' | 'map-files-lost' }
  | { readonly code: 'map-provider-busy' | 'map-not-a-map' | 'map-not-found' }
  | { readonly code: 'map-refused'; readonly status: number }
  | { readonly code: 'map-tiles-bad'; readonly count: number };
