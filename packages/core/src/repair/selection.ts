import { fractionalIndexOf } from '../track/interpolation.ts';
import type { TrackFlaw } from './track-flaws.ts';
import type { Repair } from './repair.ts';

/** What a rider picks on the chart, in metres from the start. A trim keeps its range, and a cut removes it. */
export type Selection =
  | { readonly tool: 'trim' | 'cut'; readonly fromM: number; readonly toM: number }
  | { readonly tool: 'split'; readonly atM: number };

export type Tool = Selection['tool'];

/** Where a tool's handles start. */
export function selectionFor(tool: Tool, totalM: number): Selection {
  if (tool === 'split') return { tool, atM: totalM / 2 };
  return tool === 'trim' ? { tool, fromM: 0, toM: totalM } : { tool, fromM: 0.4 * totalM, toM: 0.6 * totalM };
}

/** Opens on the stretch that looks like a drive, if there is one. */
export function firstSelection(flaw: TrackFlaw | null, totalM: number): Selection {
  if (flaw?.kind !== 'vehicle') return selectionFor('trim', totalM);
  const { place, fromM, toM } = flaw;
  if (place === 'end') return { tool: 'trim', fromM: 0, toM: fromM };
  return place === 'start' ? { tool: 'trim', fromM: toM, toM: totalM } : { tool: 'cut', fromM, toM };
}

/** The stretches that a selection leaves, as `[fromM, toM]`. */
export function keptBy(selection: Selection, totalM: number): [fromM: number, toM: number][] {
  if (selection.tool === 'trim') return [[selection.fromM, selection.toM]];
  const [endM, resumeM] =
    selection.tool === 'split' ? [selection.atM, selection.atM] : [selection.fromM, selection.toM];
  return [
    [0, endM],
    [resumeM, totalM],
  ];
}

/** The point that a handle at `metres` stands on. */
export function pointAtDistance(distancesM: Float64Array, metres: number): number {
  return Math.round(fractionalIndexOf(distancesM, metres));
}

/** Null when the selection changes nothing. */
export function repairFor(selection: Selection, distancesM: Float64Array): Repair | null {
  const { length } = distancesM;
  if (selection.tool === 'split') return { type: 'split', at: pointAtDistance(distancesM, selection.atM) };
  const first = pointAtDistance(distancesM, selection.fromM);
  const last = pointAtDistance(distancesM, selection.toM);
  const ranges = (
    selection.tool === 'trim'
      ? [
          { start: 0, end: first },
          { start: last + 1, end: length },
        ]
      : [{ start: first === 0 ? 0 : first + 1, end: last === length - 1 ? length : last }]
  ).filter(({ start, end }) => end > start);
  return ranges.length > 0 ? { type: 'cut', ranges } : null;
}
