import type * as Phone from './svg-picture';

/** A browser scales the drawing to the size that is asked for. */
export const captureOf: typeof Phone.captureOf = (pixels) => ({ layout: pixels, options: pixels });
