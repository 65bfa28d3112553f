export type RepairProblem =
  | {
      readonly code:
        | 'merge-needs-two'
        | 'merge-mixes-kinds'
        | 'merge-mixes-sports'
        | 'merge-trip-deleted'
        | 'merge-too-large'
        | 'repair-not-undoable'
        | 'repair-too-brief'
        | 'terrain-missing';
    }
  | { readonly code: 'merge-overlaps'; readonly earlierName: string; readonly laterName: string }
  | { readonly code: 'merge-counts-twice'; readonly name: string; readonly twinName: string }
  | { readonly code: 'repair-too-short'; readonly minDistanceM: number }
  | { readonly code: 'repair-outdated'; readonly name: string };
