import type { OptionalColumn } from '../../track/track.ts';
import type { PointCollector } from '../point-collector.ts';
import type { RouteFile } from '../route-file.ts';
import type { GetAttribute } from './xml-stream.ts';

export type PointField = 'lat' | 'lon' | OptionalColumn;

/** For formats in which one element holds all of a point. The dialect then sees nothing inside such an element. */
export interface PointElements {
  /** Where each element's points go. */
  readonly collectors: ReadonlyMap<string, PointCollector>;
  /** By element name. The first value of each field counts. */
  readonly fields: ReadonlyMap<string, PointField>;
  /** Whether `lat` and `lon` are attributes of the point element. */
  readonly hasAttributes: boolean;
}

export type TextSink = (piece: string) => void;

/** What the elements of one XML format mean. */
export interface Dialect {
  readonly points?: PointElements;
  /** May return a sink for an element whose text is too long to be collected. */
  open(name: string, parent: string, attribute: GetAttribute): TextSink | void;
  /** `text` is all since the last tag, with its entities still encoded. */
  close(name: string, parent: string, text: string): void;
  finish(): RouteFile;
}
