import { PbfReader, PbfWriter } from 'pbf';
import { finish } from './steps.ts';
import type { Steps } from './steps.ts';
import { mapOptionalColumns, OPTIONAL_COLUMNS } from './track.ts';
import type { IndexRange, OptionalColumn, Track } from './track.ts';

// A chunk is a run of varints: version, point count, a bit for each optional column present, the number of
// segment starts and their indices, then each column. A value is 0 when unknown, else 1 + the zigzag of its
// difference from the last known one.
const FORMAT_VERSION = 1;
const POINTS_PER_CHUNK = 4096;

export const STEPS_PER_DEGREE = 1e7;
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
  recordedElevM: 100,
};
/** Beyond this a difference is no longer an exact integer. No real value comes near it. */
const LARGEST_STEP = 2 ** 50;
const LONGEST_CODE_BYTES = 8;

export function encodeTrack(track: Track): Uint8Array[] {
  return finish(encodeSteps(track));
}

export function* encodeSteps(track: Track): Steps<Uint8Array[]> {
  const chunks: Uint8Array[] = [];
  let nextSegment = 0;
  for (let start = 0; start < track.length; start += POINTS_PER_CHUNK) {
    const end = Math.min(start + POINTS_PER_CHUNK, track.length);
    const firstSegment = nextSegment;
    while (track.segmentStarts[nextSegment] < end) nextSegment++;
    chunks.push(encodeChunk(track, { start, end }, track.segmentStarts.slice(firstSegment, nextSegment)));
    yield;
  }
  return chunks;
}

function encodeChunk(track: Track, { start, end }: IndexRange, starts: readonly number[]): Uint8Array {
  const writer = new PbfWriter(new Uint8Array((end - start) * 16 + 64));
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

/** Columns do their own varints, since a call for each value would double an interpreter's time. */
export function writeColumn(writer: PbfWriter, values: Float64Array, stepsPerUnit: number): void {
  const { length } = values;
  const { round } = Math;
  writer.realloc(length * LONGEST_CODE_BYTES);
  const { buf } = writer;
  let { pos } = writer;
  let previous = 0;
  for (let i = 0; i < length; i++) {
    const step = round(values[i] * stepsPerUnit);
    let code = 0;
    if (step < LARGEST_STEP && step > -LARGEST_STEP) {
      const difference = step - previous;
      code = difference < 0 ? -2 * difference : 2 * difference + 1;
      previous = step;
    }
    for (; code > 127; code = (code - (code % 128)) / 128) buf[pos++] = (code % 128) | 128;
    buf[pos++] = code;
  }
  writer.pos = pos;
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
  const { buf } = reader;
  let { pos } = reader;
  let step = 0;
  for (let i = 0, { length } = values; i < length; i++) {
    let byte = buf[pos++];
    let code = byte & 127;
    for (let scale = 128; byte > 127; scale *= 128) code += ((byte = buf[pos++]) & 127) * scale;
    step += code & 1 ? (code - 1) / 2 : -code / 2;
    values[i] = code === 0 ? NaN : step / stepsPerUnit;
  }
  reader.pos = pos;
}

function damaged(): Error {
  return new Error('The stored track is damaged.');
}
