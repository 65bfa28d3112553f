import type { LatLon } from '../geo/distance.ts';
import type { Lap, Waypoint } from '../track/marks.ts';
import type { Pause } from '../track/ride.ts';
import { segmentsOf } from '../track/track.ts';
import type { Track } from '../track/track.ts';
import type { Sport } from './sport.ts';
import { encodeText } from './xml/text.ts';

export interface MediaPin extends LatLon {
  readonly kind: 'photo' | 'video';
  readonly name?: string;
  readonly takenAtMs?: number;
}

/** What an exported file says. */
export interface TripDocument {
  readonly name: string;
  readonly description?: string | null;
  /** Cycling unless given. */
  readonly sport?: Sport | null;
  readonly isIndoor?: boolean;
  /** A way to go. It is written without times, and in FIT as a course. */
  readonly isRoute?: boolean;
  /** False for a workout, which only FIT can hold. */
  readonly hasPlaces?: boolean;
  readonly waypoints?: readonly Waypoint[];
  /** FIT only. */
  readonly laps?: readonly Lap[];
  readonly pauses?: readonly Pause[];
  readonly track: Track;
  /** KML only. */
  readonly media?: readonly MediaPin[];
  /** KML only: a colour as `#rrggbb`, and a width in pixels. */
  readonly line?: { readonly color: string; readonly width: number };
}

export const XML_DECLARATION = '<?xml version="1.0" encoding="UTF-8"?>\n';

const POINTS_PER_PIECE = 1000;

/** Each segment between `open` and `close`, in pieces short enough to write between two frames. */
export function* segmentPieces(
  track: Track,
  open: string,
  pointText: (index: number) => string,
  close: string,
): Iterable<string> {
  let piece = '';
  for (const { start, end } of segmentsOf(track)) {
    piece += open;
    for (let i = start; i < end; i++) {
      piece += pointText(i);
      if ((i + 1) % POINTS_PER_PIECE > 0) continue;
      yield piece;
      piece = '';
    }
    piece += close;
  }
  yield piece;
}

/** One line, or nothing when there is no text. */
export function textElement(indent: string, name: string, text: string | null | undefined): string {
  return text ? `${indent}<${name}>${encodeText(text)}</${name}>\n` : '';
}

/** To a centimetre. `toFixed` never gives an exponent here, which xsd:decimal forbids. */
export function formatDegrees(degrees: number): string {
  return degrees.toFixed(7);
}

export function formatHundredths(value: number): string {
  return String(Math.round(value * 100) / 100);
}

export function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString().replace('.000Z', 'Z');
}
