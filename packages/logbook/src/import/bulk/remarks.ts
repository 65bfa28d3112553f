import type { Problem } from '../../problems.ts';

export type ImportNote =
  | {
      readonly code:
        | 'indoor-ride'
        | 'drive'
        | 'made-up-times'
        | 'damage-cut-off'
        | 'damage-checksum'
        | 'enriched'
        | 'other-sport'
        | 'no-file-at-strava'
        | 'repaired-since'
        | 'undeleted'
        | 'from-gpx-alone';
    }
  | { readonly code: 'listed-sport'; readonly sport: string }
  /** `gear` becomes its bike if the rider says that it is a ride. */
  | { readonly code: 'sport-unclear'; readonly sport: string; readonly gear: string | null }
  | {
      readonly code: 'same-as' | 'partly-there' | 'merged-since' | 'also-from-elsewhere';
      readonly name: string;
    }
  | { readonly code: 'media-missing'; readonly count: number }
  /** A sentence that release 1 stored. */
  | { readonly code: 'as-written'; readonly text: string };

/** What a line of the report says beside its outcome. It is stored, so a released code keeps its name and values. */
export type Remark = ImportNote | Problem;
