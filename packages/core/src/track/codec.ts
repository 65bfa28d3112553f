import { PbfReader, PbfWriter } from 'pbf';
import { finish } from './steps.ts';
import type { Steps } from './steps.ts';
import { mapOptionalColumns, OPTIONAL_COLUMNS } from './track.ts';
import type { OptionalColumn, Track } from './track.ts';

// A chunk is a run of varints: version, point count, a bit for each optional column present, the number of
// segment starts and their indices, then each column. A value is 0 when unknown, else 1 + the zigzag of its
// difference from the last known one.
const FORMAT_VERSION = 1;
const POINTS_PER_CHUNK = 4096;

const STEPS_PER_DEGREE = 1e7;
const STEPS_PER_UNIT: Record<OptionalColumn, number> = {
  timeMs: 1,
  elevM: 100,
  speedMps: 100,
  accuracyM: 10,
  heartRateBpm: 1,
  cadenceRpm: 1,
  powerW: 1,
  verticalAccuracyM: 10,
  pressureHPa: 1000,
};
/** Beyond this a difference is no longer an exact integer. No real value comes near it. */
const LARGEST_STEP = 2 ** 50;

export function encodeTrack(track: Track): Uint8Array[] {
  return finish(encodeSteps(track));
}

export function* encodeSteps(track: Track): Steps<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  for (let start = 0; start < track.length; start += POINTS_PER_CHUNK) {
    chunks.push(encodeChunk(track, start, Math.min(start + POINTS_PER_CHUNK, track.length)));
    yield;
  }
  return chunks;
}

function encodeChunk(track: Track, start: number, end: number): Uint8Array {
  const writer = new PbfWriter(new Uint8Array((end - start) * 16 + 64));
  const starts = track.segmentStarts.filter((index) => index >= start && index < end);
  writer.writeVarint(FORMAT_VERSION);
  writer.writeVarint(end - start);
  writer.writeVarint(OPTIONAL_COLUMNS.reduce((bits, name, i) => (track[name] ? bits | (1 << i) : bits), 0));
  writer.writeVarint(starts.length);
  for (const index of starts) writer.writeVarint(index - start);
  writeColumn(writer, track.lat.subarray(start, end), STEPS_PER_DEGREE);
  writeColumn(writer, track.lon.subarray(start, end), STEPS_PER_DEGREE);
  for (const name of OPTIONAL_COLUMNS) {
    const column = track[name];
    if (column) writeColumn(writer, column.subarray(start, end), STEPS_PER_UNIT[name]);
  }
  return writer.finish().slice();
}

export function writeColumn(writer: PbfWriter, values: Float64Array, stepsPerUnit: number): void {
  let previous = 0;
  for (let i = 0; i < values.length; i++) {
    const step = Math.round(values[i] * stepsPerUnit);
    if (step < LARGEST_STEP && step > -LARGEST_STEP) {
      const difference = step - previous;
      writer.writeVarint(difference < 0 ? -2 * difference : 2 * difference + 1);
      previous = step;
    } else {
      writer.writeVarint(0);
    }
  }
}

/** Throws when a chunk is damaged or comes from a newer release. */
export function decodeTrack(chunks: readonly Uint8Array[]): Track {
  return finish(decodeSteps(chunks));
}

export function* decodeSteps(chunks: readonly Uint8Array[]): Steps<Track> {
  const opened = chunks.map(openChunk);
  const length = opened.reduce((sum, chunk) => sum + chunk.count, 0);
  const lat = new Float64Array(length);
  const lon = new Float64Array(length);
  const columns: Partial<Record<OptionalColumn, Float64Array>> = {};
  const segmentStarts: number[] = [];
  let start = 0;
  for (const { reader, count, columnBits, starts } of opened) {
    const end = start + count;
    for (const index of starts) segmentStarts.push(start + index);
    readColumn(reader, lat.subarray(start, end), STEPS_PER_DEGREE);
    readColumn(reader, lon.subarray(start, end), STEPS_PER_DEGREE);
    for (const name of OPTIONAL_COLUMNS.filter((_, i) => columnBits & (1 << i))) {
      const column = (columns[name] ??= new Float64Array(length).fill(NaN));
      readColumn(reader, column.subarray(start, end), STEPS_PER_UNIT[name]);
    }
    if (reader.pos !== reader.length) throw damaged();
    start = end;
    yield;
  }
  if (length > 0 && segmentStarts[0] !== 0) throw damaged();
  return { length, lat, lon, segmentStarts, ...mapOptionalColumns((name) => columns[name] ?? null) };
}

interface OpenChunk {
  reader: PbfReader;
  count: number;
  columnBits: number;
  starts: number[];
}

function openChunk(bytes: Uint8Array): OpenChunk {
  const reader = new PbfReader(bytes);
  if (reader.readVarint() !== FORMAT_VERSION) throw new Error('The track was stored by a newer release.');
  const count = reader.readVarint();
  const columnBits = reader.readVarint();
  const startCount = reader.readVarint();
  if (count > POINTS_PER_CHUNK || count > bytes.length || startCount > count) throw damaged();
  const starts = Array.from({ length: startCount }, () => reader.readVarint());
  if (starts.some((index, i) => index >= count || index <= starts[i - 1])) throw damaged();
  return { reader, count, columnBits, starts };
}

export function readColumn(reader: PbfReader, values: Float64Array, stepsPerUnit: number): void {
  let step = 0;
  for (let i = 0; i < values.length; i++) {
    const code = reader.readVarint();
    if (code === 0) {
      values[i] = NaN;
    } else {
      step += code % 2 === 0 ? -code / 2 : (code - 1) / 2;
      values[i] = step / stepsPerUnit;
    }
  }
}

function damaged(): Error {
  return new Error('The stored track is damaged.');
}
