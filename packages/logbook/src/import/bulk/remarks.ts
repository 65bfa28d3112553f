import type { Problem } from '../../problems.ts';

export type ImportNote =
  | {
      readonly code:
        | 'virtual-ride'
        | 'other-sport'
        | 'no-file-at-strava'
        | 'repaired-since'
        | 'undeleted'
        | 'from-gpx-alone';
    }
  | { readonly code: 'listed-sport'; readonly sport: string }
  | { readonly code: 'same-as'; readonly name: string }
  | { readonly code: 'media-missing'; readonly count: number }
  /** A sentence that release 1 stored. */
  | { readonly code: 'as-written'; readonly text: string };

/** What a line of the report says beside its outcome. It is stored, so a released code keeps its name and values. */
export type Remark = ImportNote | Problem;
