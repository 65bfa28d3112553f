export interface Library {
  readonly id: string;
  readonly name: string;
  readonly version?: string;
  readonly licence?: string;
  /** Where its source code is. */
  readonly url?: string;
  readonly text: string;
}

/** Filled in by metro/with-licences.js, once Metro knows what the bundle holds. */
declare const __BUNDLED_LIBRARIES__: readonly Library[];

export const BUNDLED_LIBRARIES: readonly Library[] = __BUNDLED_LIBRARIES__;
