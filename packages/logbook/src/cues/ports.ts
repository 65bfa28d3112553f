import type { Cue, CueTopic } from './cue.ts';

/** One way of reaching the rider, such as haptics or notifications. It passes over the cues that do not suit it. */
export interface CuePresenter {
  present(cue: Cue): Promise<void>;
  /** Has the system present the cue after `inS`, even when the app is no longer running. */
  schedule?(cue: Cue, inS: number): Promise<void>;
  /** Takes back what is scheduled or still showing. */
  withdraw?(topic: CueTopic): Promise<void>;
}

export interface CuePorts {
  readonly cuePresenters: readonly CuePresenter[];
}
