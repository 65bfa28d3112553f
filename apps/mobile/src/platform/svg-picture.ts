import { PixelRatio, Platform } from 'react-native';
import type { HostInstance } from 'react-native';
import type Svg from 'react-native-svg';

export interface PictureSize {
  readonly width: number;
  readonly height: number;
}

/** An `Svg`, and the view that it fills. */
export interface Drawing {
  readonly svg: Svg;
  readonly frame: HostInstance;
}

let imageCount = 0;

/** A data URI whose image will say when it has loaded. Android does not say so of one that it has cached. */
export const uncached = (dataUri: string): string =>
  Platform.OS === 'android' ? dataUri.replace(';base64,', `;n=${++imageCount};base64,`) : dataUri;

/**
 * How to lay out an `Svg` for a picture of so many pixels. iOS draws it at the size of its layout whatever size is
 * asked for, and leaves the rest blank, so the layout must be the picture's own.
 */
export function layoutFor({ width, height }: PictureSize): PictureSize {
  return { width: width / PixelRatio.get(), height: height / PixelRatio.get() };
}

/** A PNG in Base64. Null when it cannot be drawn. */
export function pngOf({ svg }: Drawing): Promise<string | null> {
  return new Promise((resolve) => svg.toDataURL((png?: string) => resolve(png ?? null)));
}
