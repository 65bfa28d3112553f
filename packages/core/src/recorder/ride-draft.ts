import { TrackBuilder } from '../track/builder.ts';
import { sliceTrack } from '../track/edit.ts';
import type { Pause, Ride } from '../track/ride.ts';

export interface DraftSize {
  readonly points: number;
  readonly pauses: number;
}

/** The points and closed pauses of a ride under way. Only its end is ever revised. */
export class RideDraft {
  readonly builder: TrackBuilder;
  readonly pauses: Pause[] = [];

  constructor(expectedPoints?: number) {
    this.builder = new TrackBuilder(expectedPoints);
  }

  get size(): DraftSize {
    return { points: this.builder.length, pauses: this.pauses.length };
  }

  truncate({ points, pauses }: DraftSize): void {
    this.builder.truncate(points);
    this.pauses.length = pauses;
  }

  /** What was added between two of its sizes. It begins with the point before, so that it shows how it joins on. */
  pieceBetween(from: DraftSize, to: DraftSize): Ride {
    return {
      track: sliceTrack(this.builder.build(), { start: Math.max(from.points - 1, 0), end: to.points }),
      pauses: this.pauses.slice(from.pauses, to.pauses),
    };
  }

  addPiece({ track, pauses }: Ride): void {
    this.builder.addTrack(track, this.builder.length > 0 ? 1 : 0);
    for (const pause of pauses) this.pauses.push(pause);
  }
}
