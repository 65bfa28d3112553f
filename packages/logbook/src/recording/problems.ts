export type RecordingProblem =
  | { readonly code: 'location-not-started' | 'not-recording' | 'ridden-since-stop' }
  | { readonly code: 'ride-too-short'; readonly minDistanceM: number };
