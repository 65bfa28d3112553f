import { withoutGaps } from '@bike/core/digest/profile';
import { boundsOf } from '@bike/core/geo/bounds';
import { extent } from '@bike/core/math/extent';
import type { Track } from '@bike/core/track/track';
import type { Size, Viewport } from '../../../map/model';
import { cameraFitting } from '../../../map/projection';

export const PIXELS_PER_POINT = 2;
export const MARGIN = 36;
export const FIGURE_ROW = 70;

/** In points. Apps lay their own controls over the top and the foot of a story. */
const SHAPES = {
  post: { width: 540, height: 675, top: 44, foot: 0 },
  story: { width: 540, height: 960, top: 120, foot: 84 },
} as const;
export type Shape = keyof typeof SHAPES;

const MOST_IN_ONE_ROW = 4;
const COLUMNS = 3;
const PROFILE = 56;
const CREDIT = 30;
const TITLE = 76;
/** So that a flat ride does not look like the Alps. */
const LEAST_RELIEF_M = 100;
/** SVG does not measure text. A bold letter is at most about this wide for its size. */
const LETTER_WIDTH = 0.6;

/** Where the parts begin, from the top. The route takes what the words leave. */
export interface Layout extends Size {
  readonly viewport: Viewport;
  readonly titleY: number;
  readonly figuresY: number;
  readonly columns: number;
  readonly profileY: number;
  readonly creditY: number;
}

/** The view is fitted to the visible line alone, so it says nothing of what is hidden. */
export function layoutOf(outline: Track, shape: Shape, figureCount: number, hasProfile: boolean): Layout {
  const { width, height, top, foot } = SHAPES[shape];
  const columns = figureCount === MOST_IN_ONE_ROW ? MOST_IN_ONE_ROW : COLUMNS;
  const creditY = height - foot - CREDIT;
  const profileY = creditY - (hasProfile ? PROFILE : 0);
  const figuresY = profileY - Math.ceil(figureCount / columns) * FIGURE_ROW;
  const titleY = figuresY - TITLE;
  const insets = { top, left: 1.5 * MARGIN, right: 1.5 * MARGIN, bottom: height - titleY + 1.5 * MARGIN };
  const viewport = { width, height, ...cameraFitting(boundsOf(outline), { width, height }, insets) };
  return { width, height, viewport, titleY, figuresY, columns, profileY, creditY };
}

/** The ridge from margin to margin, and the area under it. */
export function profilePaths(
  elevM: Float64Array,
  { width, profileY }: Layout,
): { ridge: string; area: string } {
  const [lowest, highest] = extent(elevM);
  const [floor, relief] = [profileY + PROFILE, 0.75 * PROFILE];
  const corners = Array.from(withoutGaps(elevM), (value, i) => {
    const x = MARGIN + (i * (width - 2 * MARGIN)) / (elevM.length - 1);
    const y = profileY + relief * (1 - (value - lowest) / Math.max(highest - lowest, LEAST_RELIEF_M));
    return `${x.toFixed(1)} ${y.toFixed(1)}`;
  });
  const ridge = `M${corners.join('L')}`;
  return { ridge, area: `${ridge}V${floor}H${MARGIN}Z` };
}

/** East Asian letters and emoji are square. */
const widthOf = (letters: readonly string[]): number =>
  letters.reduce((sum, letter) => sum + (letter > '\u2e7f' ? 1.1 : LETTER_WIDTH), 0);

export function fittedSize(text: string, largest: number, width: number): number {
  return Math.min(largest, width / widthOf([...text]));
}

/** One line, cut where it would not fit at `size`, and without the characters that XML forbids. */
export function fittedLine(text: string, size: number, width: number): string {
  const letters = [...text.replace(/[\s\p{Cc}\p{Cs}\ufffe\uffff]+/gu, ' ')];
  if (widthOf(letters) * size <= width) return letters.join('');
  while (widthOf([...letters, '…']) * size > width) letters.pop();
  return `${letters.join('').trimEnd()}…`;
}
