export type SegmentProblem =
  | { readonly code: 'segment-too-short'; readonly minDistanceM: number }
  | { readonly code: 'segment-has-gap' | 'segment-gone' };
