import type * as Phone from './svg-picture';

export const uncached: typeof Phone.uncached = (dataUri) => dataUri;

export const layoutFor: typeof Phone.layoutFor = (pixels) => pixels;

/** The library's own `toDataURL` rewrites the quotes in a text, and never answers when it fails. */
export const pngOf: typeof Phone.pngOf = async ({ frame }) => {
  const { offsetWidth: width, offsetHeight: height, children } = frame as unknown as HTMLElement;
  const svg = children[0].cloneNode(true) as SVGElement;
  svg.setAttribute('width', String(width));
  svg.setAttribute('height', String(height));
  const image = new Image();
  image.src = `data:image/svg+xml,${encodeURIComponent(new XMLSerializer().serializeToString(svg))}`;
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  return image.decode().then(
    () => {
      canvas.getContext('2d')?.drawImage(image, 0, 0);
      return canvas.toDataURL().split(',')[1];
    },
    () => null,
  );
};
