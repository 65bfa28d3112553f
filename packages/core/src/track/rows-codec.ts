import type { PbfReader, PbfWriter } from 'pbf';
import { readColumn, writeColumn } from './codec.ts';
import { POINTS_PER_STEP } from './steps.ts';
import type { Steps } from './steps.ts';

// A list of any length as blocks: a count, then one column for each field, coded as a track's are. A count of 0 ends it.

export interface RowLayout<Row> {
  readonly fields: readonly (readonly [valueOf: (row: Row) => number, stepsPerUnit: number])[];
  /** From the values of `fields`, in their order. */
  readonly rowOf: (values: number[]) => Row;
}

export function* writeRows<Row>(
  writer: PbfWriter,
  rows: readonly Row[],
  { fields }: RowLayout<Row>,
): Steps<void> {
  for (let start = 0; start < rows.length; start += POINTS_PER_STEP) {
    const block = rows.slice(start, start + POINTS_PER_STEP);
    writer.writeVarint(block.length);
    for (const [valueOf, steps] of fields) writeColumn(writer, new Float64Array(block.map(valueOf)), steps);
    yield;
  }
  writer.writeVarint(0);
}

export function* readRows<Row>(reader: PbfReader, { fields, rowOf }: RowLayout<Row>): Steps<Row[]> {
  const rows: Row[] = [];
  for (let count = reader.readVarint(); count > 0; count = reader.readVarint()) {
    const columns = fields.map(([, stepsPerUnit]) => {
      const column = new Float64Array(count);
      readColumn(reader, column, stepsPerUnit);
      return column;
    });
    for (let i = 0; i < count; i++) rows.push(rowOf(columns.map((column) => column[i])));
    yield;
  }
  return rows;
}
