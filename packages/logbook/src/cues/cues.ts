import type { CuePorts, CuePresenter } from './ports.ts';

/** The one way for a ride to reach its rider. No call fails, since a refused notification must not cost a fix. */
export interface Cues extends Required<CuePresenter> {
  /** For a presenter that is loaded later. */
  add(presenter: CuePresenter): void;
}

export function createCues({ cuePresenters }: CuePorts): Cues {
  const presenters = [...cuePresenters];
  async function toEach(call: (presenter: CuePresenter) => Promise<void> | undefined): Promise<void> {
    await Promise.allSettled(presenters.map(async (presenter) => call(presenter)));
  }
  return {
    add: (presenter) => void presenters.push(presenter),
    present: (cue) => toEach((presenter) => presenter.present(cue)),
    schedule: (cue, inS) => toEach((presenter) => presenter.schedule?.(cue, inS)),
    withdraw: (topic) => toEach((presenter) => presenter.withdraw?.(topic)),
  };
}
