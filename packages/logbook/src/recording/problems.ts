export type RecordingProblem =
  | { readonly code: 'location-not-started' | 'not-recording' | 'ridden-since-stop' | 'riding-indoors' }
  | { readonly code: 'ride-too-short'; readonly minDistanceM: number };
