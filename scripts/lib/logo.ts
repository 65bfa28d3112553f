const GREEN = '#34D15F';
const INK = '#06210F';

/** A bicycle whose frame is a recorded line, climbing to a map pin. Drawn in a square of 100. */
function bicycle(colour: string): string {
  return `<g fill="none" stroke="${colour}" stroke-width="6" stroke-linecap="round" stroke-linejoin="round">
    <circle cx="18" cy="70" r="16"/><circle cx="82" cy="70" r="16"/>
    <path d="M18 70 34 42 49 68 69 43 82 70M28 41.5h12"/>
  </g>
  <path fill="${colour}" fill-rule="evenodd"
    d="M69 37C63 30 58 25.5 58 19.5a11 11 0 0 1 22 0C80 25.5 75 30 69 37ZM69 15a4.3 4.3 0 1 0 .01 0Z"/>`;
}

export interface Logo {
  /** The share of the picture's width that the bicycle takes. */
  scale: number;
  ground: 'square' | 'rounded' | 'none';
  colour?: string;
}

export function logoSvg({ scale, ground, colour = INK }: Logo): string {
  const backdrop = `<linearGradient id="g" x2="0" y2="1"><stop stop-color="#5BE67F"/><stop offset="1" stop-color="${GREEN}"/></linearGradient>
    <rect width="100" height="100" rx="${ground === 'rounded' ? 22 : 0}" fill="url(#g)"/>`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${ground === 'none' ? '' : backdrop}
    <g transform="translate(50 50) scale(${scale}) translate(-50 -50)">${bicycle(colour)}</g></svg>`;
}
