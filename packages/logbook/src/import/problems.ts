export type ImportProblem =
  | {
      readonly code:
        | 'import-running'
        | 'download-large-zip'
        | 'chosen-file-gone'
        | 'unknown-columns'
        | 'listed-file-missing'
        | 'record-and-gpx-missing'
        | 'entry-closes-app';
    }
  | { readonly code: 'download-refused'; readonly status: number }
  | { readonly code: 'import-too-short'; readonly minDistanceM: number }
  | { readonly code: 'too-many-files'; readonly max: number }
  | { readonly code: 'unreadable-entry'; readonly diagnosis: string };
