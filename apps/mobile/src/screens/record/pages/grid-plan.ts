import type { Parts } from '@bike/core/units/number-format';

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Cell extends Size {
  readonly left: number;
  readonly top: number;
  /** The most that its number may have, so that neighbours agree. */
  readonly fontSize: number;
}

/** In ems of the system's bold type, with a little to spare. */
const EMS = { digit: 0.64, mark: 0.36, letter: 0.62, percent: 1 };
/** As of "24.3 km/h", whose unit counts for more at a small size. */
const USUAL_EMS = { first: 3, other: 3.8 };
export const LINE_EMS = 1.12;
export const MARGIN_PT = 4;
/** How much taller the first figure's row is than another. */
const FIRST_ROW = 1.9;
const MOST_COLUMNS = 4;

export const unitSizeOf = (fontSize: number): number =>
  Math.max(0.25 * fontSize, Math.min(0.55 * fontSize, 14));

/** The largest size up to the cell's own at which `value` fits its width. */
export function fittedSize(value: Parts, { width, fontSize }: Cell): number {
  const emsOf = (sign: string): number =>
    sign === '%' ? EMS.percent : /[.,:\s]/.test(sign) ? EMS.mark : EMS.digit;
  const numberEms = [...value.map(({ number }) => number).join(' ')].reduce(
    (sum, sign) => sum + emsOf(sign),
    0,
  );
  const unitEms = value.reduce(
    (sum, { unit }) => sum + (unit ? EMS.mark + Math.max(unit.length * EMS.letter, 1.1) : 0),
    0,
  );
  let size = Math.floor(fontSize);
  while (size > 1 && size * numberEms + unitSizeOf(size) * unitEms > width - MARGIN_PT) size--;
  return size;
}

function cellIn(box: Omit<Cell, 'fontSize'>, ems: number, labelPt: number): Cell {
  const fontSize = Math.min((box.height - labelPt - MARGIN_PT) / LINE_EMS, (box.width - MARGIN_PT) / ems);
  return { ...box, fontSize: Math.max(fontSize, 1) };
}

/** A last row that is not full is spread over the width. */
function gridIn(box: Omit<Cell, 'fontSize'>, count: number, columns: number, labelPt: number): Cell[] {
  const height = box.height / Math.ceil(count / columns);
  const { fontSize } = cellIn({ ...box, width: box.width / columns, height }, USUAL_EMS.other, labelPt);
  return Array.from({ length: count }, (_, i) => {
    const row = Math.floor(i / columns);
    const width = box.width / Math.min(columns, count - row * columns);
    return { left: box.left + (i % columns) * width, top: box.top + row * height, width, height, fontSize };
  });
}

/**
 * Cells for `count` figures: the first large, above the others or beside them, and those in as many columns as make
 * them largest. It keeps `cornerPt` clear at both upper corners, for the pager's buttons.
 */
export function planGrid(size: Size, count: number, labelPt: number, cornerPt: number): Cell[] {
  const { width, height } = size;
  const inner = { left: cornerPt, top: 0, width: width - 2 * cornerPt, height };
  if (count === 1) return [cellIn(inner, USUAL_EMS.first, labelPt)];
  const plans: Cell[][] = [];
  for (let columns = 1; columns <= Math.min(count - 1, MOST_COLUMNS); columns++) {
    const rows = Math.ceil((count - 1) / columns);
    const top = (height * FIRST_ROW) / (rows + FIRST_ROW);
    plans.push([
      cellIn({ ...inner, height: top }, USUAL_EMS.first, labelPt),
      ...gridIn({ left: 0, top, width, height: height - top }, count - 1, columns, labelPt),
    ]);
    const firstWidth = inner.width * 0.4;
    plans.push([
      cellIn({ ...inner, width: firstWidth }, USUAL_EMS.first, labelPt),
      ...gridIn(
        { ...inner, left: cornerPt + firstWidth, width: inner.width - firstWidth },
        count - 1,
        columns,
        labelPt,
      ),
    ]);
  }
  const scoreOf = ([first, other]: Cell[]): number => first.fontSize * other.fontSize;
  return plans.reduce((best, plan) => (scoreOf(plan) > scoreOf(best) ? plan : best));
}
