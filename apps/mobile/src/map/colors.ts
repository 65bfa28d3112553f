import { getContrast, transparentize } from 'color2k';
import { useTheme } from '../ui/theme';

const LIGHT = {
  ground: '#EDF1EA',
  grid: '#D9E0D6',
  town: '#4C574F',
  casings: ['#FFFFFF', '#1B1D1F'],
  rider: '#0A6CFF',
  /** Low to high. Brightness changes along both, so they read without telling red from green. */
  speedShades: ['#3B1A8C', '#6A22A8', '#A1269E', '#D23380', '#F05A55', '#FA8B2E', '#F5BC1A'],
  gradientShades: ['#1747B5', '#2F7FDB', '#6DB1DE', '#9AA39C', '#F0A33A', '#E5622B', '#B3172B'],
};

export type MapColors = Readonly<typeof LIGHT>;

const DARK: MapColors = {
  ...LIGHT,
  ground: '#141A18',
  grid: '#242E2A',
  town: '#A9B6AE',
  casings: ['#070908', '#FFFFFF'],
  rider: '#3D8DFF',
  speedShades: ['#6B4BE0', '#9446DB', '#C342BD', '#EA4A8E', '#FF705E', '#FFA03D', '#FFDD4A'],
  gradientShades: ['#3A6DF0', '#4396EE', '#7CC0EA', '#AEB7B0', '#F7B450', '#F5763C', '#F03A4B'],
};

export const MAP_COLORS: Record<'light' | 'dark', MapColors> = { light: LIGHT, dark: DARK };

const LEAST_CASING_CONTRAST = 2;

export function useMapColors(): MapColors {
  return useTheme().dark ? DARK : LIGHT;
}

/** The theme's own casing, unless the line is too like it. */
export function casingFor(lineColor: string, { casings: [usual, other] }: MapColors): string {
  return getContrast(lineColor, usual) >= LEAST_CASING_CONTRAST ? usual : other;
}

export function withOpacity(color: string, opacity: number): string {
  return opacity === 1 ? color : transparentize(color, 1 - opacity);
}
