import type { CuePorts, CuePresenter } from './ports.ts';

/** The one way for a ride to reach its rider. No call fails, since a refused notification must not cost a fix. */
export type Cues = Required<CuePresenter>;

export function createCues({ cuePresenters }: CuePorts): Cues {
  async function toEach(call: (presenter: CuePresenter) => Promise<void> | undefined): Promise<void> {
    await Promise.allSettled(cuePresenters.map(async (presenter) => call(presenter)));
  }
  return {
    present: (cue) => toEach((presenter) => presenter.present(cue)),
    schedule: (cue, inS) => toEach((presenter) => presenter.schedule?.(cue, inS)),
    withdraw: (topic) => toEach((presenter) => presenter.withdraw?.(topic)),
  };
}
