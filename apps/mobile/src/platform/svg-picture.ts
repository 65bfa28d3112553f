import { PixelRatio } from 'react-native';

export interface PictureSize {
  readonly width: number;
  readonly height: number;
}

/**
 * How to lay out an `Svg` and call its `toDataURL` for a picture of so many pixels. iOS draws it at the size of its
 * layout whatever size is asked for, and leaves the rest blank, so the layout must be the picture's own.
 */
export function captureOf({ width, height }: PictureSize): { layout: PictureSize; options?: PictureSize } {
  return { layout: { width: width / PixelRatio.get(), height: height / PixelRatio.get() } };
}
