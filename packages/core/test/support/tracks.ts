import { TrackBuilder } from '../../src/track/builder.ts';

/** A track from an array of points for each segment. */
export function trackOf(segments) {
  const builder = new TrackBuilder();
  for (const points of segments) {
    builder.startSegment();
    for (const point of points) builder.addPoint(point);
  }
  return builder.build();
}
