import type { TripColumn } from '../../track/track.ts';
import type { FilePoints } from '../file-points.ts';
import type { RawFile } from '../route-file.ts';
import type { GetAttribute } from './xml-stream.ts';

export type PointField = 'lat' | 'lon' | 'odometerM' | TripColumn;

/** For formats in which one element holds all of a point. The dialect then sees nothing inside such an element. */
export interface PointElements {
  /** Where each element's points go. */
  readonly collectors: ReadonlyMap<string, FilePoints>;
  /** By element name. The first value of each field counts. */
  readonly fields: ReadonlyMap<string, PointField>;
  /** Whether `lat` and `lon` are attributes of the point element. */
  readonly hasAttributes: boolean;
}

export type TextSink = (piece: string) => void;

/** What the elements of one XML format mean. */
export interface Dialect {
  readonly points?: PointElements;
  /** Finds, with the `g` flag, the tags at which a run may start that is quicker to read without the XML parser. */
  readonly runStart: RegExp | null;
  /** For a format without `points`: reads the whole elements that it can from `start` on, and returns where they end. */
  readRun?(text: string, start: number): number;
  /** May return a sink for an element whose text is too long to be collected. */
  open(name: string, parent: string, attribute: GetAttribute): TextSink | void;
  /** `text` is all since the last tag, with its entities still encoded. */
  close(name: string, parent: string, text: string): void;
  finish(): RawFile;
}
