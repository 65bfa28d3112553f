import { PbfReader, PbfWriter } from 'pbf';
import { PAUSE_LAYOUT } from '../pauses/codec.ts';
import { readColumn, writeColumn } from '../track/codec.ts';
import { readRows, writeRows } from '../track/rows-codec.ts';
import type { RowLayout } from '../track/rows-codec.ts';
import type { Steps } from '../track/steps.ts';
import { valueAt } from '../track/track.ts';
import type { Digest } from './digest.ts';
import type { Profile } from './profile.ts';
import type { RouteLine } from './route-line.ts';
import type { Split } from './splits.ts';
import type { Stop } from './stops.ts';

// A digest is its version, a JSON header, then columns coded as a track's are, each after its length, and the stops.
// Raise the version when the layout changes, together with that of the logbook's derivation.
const FORMAT_VERSION = 2;

/** Steps per unit, in the order stored. */
const LINE_COLUMNS = { lat: 1e6, lon: 1e6, distancesM: 10 };
const PROFILE_COLUMNS = {
  movingS: 100,
  speedMps: 100,
  elevM: 10,
  gradient: 1000,
  heartRateBpm: 1,
  cadenceRpm: 1,
  powerW: 1,
};
const SPLIT_COLUMNS = { toM: 1000, movingS: 100, elevChangeM: 10 };
const STOP_LAYOUT: RowLayout<Stop> = {
  fields: [[({ distanceM }) => distanceM, 10], [({ movingS }) => movingS, 1000], ...PAUSE_LAYOUT.fields],
  rowOf: ([distanceM, movingS, ...pause]) => ({ ...PAUSE_LAYOUT.rowOf(pause), distanceM, movingS }),
};

type Columns<Name extends string> = Record<Name, Float64Array | null>;
type Header = Pick<RouteLine, 'length' | 'segmentStarts' | 'errorM'> & Pick<Profile, 'distanceM'>;

export function* encodeDigestSteps({ line, profile, stops, splits }: Digest): Steps<Uint8Array> {
  const { length, segmentStarts, errorM } = line;
  const header: Header = { length, segmentStarts, errorM, distanceM: profile.distanceM };
  const writer = new PbfWriter(new Uint8Array(16_384));
  writer.writeVarint(FORMAT_VERSION);
  writer.writeString(JSON.stringify(header));
  writeColumns(writer, LINE_COLUMNS, (name) => line[name]);
  writeColumns(writer, PROFILE_COLUMNS, (name) => profile[name]);
  for (const list of [splits.metric, splits.imperial]) {
    writeColumns(writer, SPLIT_COLUMNS, (name) => Float64Array.from(list, (split) => split[name] ?? NaN));
  }
  yield* writeRows(writer, stops, STOP_LAYOUT);
  return writer.finish().slice();
}

/** Null for a digest of another version. */
export function* decodeDigestSteps(bytes: Uint8Array): Steps<Digest | null> {
  const reader = new PbfReader(bytes);
  if (reader.readVarint() !== FORMAT_VERSION) return null;
  const { distanceM, ...shape } = JSON.parse(reader.readString()) as Header;
  return {
    line: { ...shape, ...readColumns(reader, LINE_COLUMNS) } as RouteLine,
    profile: { distanceM, ...readColumns(reader, PROFILE_COLUMNS) },
    splits: { metric: readSplits(reader), imperial: readSplits(reader) },
    stops: yield* readRows(reader, STOP_LAYOUT),
  };
}

function writeColumns<Name extends string>(
  writer: PbfWriter,
  layout: Record<Name, number>,
  columnOf: (name: Name) => Float64Array | null,
): void {
  for (const name of Object.keys(layout) as Name[]) {
    const column = columnOf(name);
    writer.writeVarint(column?.length ?? 0);
    if (column) writeColumn(writer, column, layout[name]);
  }
}

function readColumns<Name extends string>(reader: PbfReader, layout: Record<Name, number>): Columns<Name> {
  const columns = Object.entries<number>(layout).map(([name, stepsPerUnit]) => {
    const column = new Float64Array(reader.readVarint());
    readColumn(reader, column, stepsPerUnit);
    return [name, column.length > 0 ? column : null];
  });
  return Object.fromEntries(columns) as Columns<Name>;
}

function readSplits(reader: PbfReader): Split[] {
  const { toM, movingS, elevChangeM } = readColumns(reader, SPLIT_COLUMNS);
  return Array.from(toM ?? [], (end, i) => ({
    fromM: toM?.[i - 1] ?? 0,
    toM: end,
    movingS: valueAt(movingS, i) || null,
    elevChangeM: valueAt(elevChangeM, i),
  }));
}
