const LIGHT = {
  built: '#E6E6E0',
  building: '#D8D6CE',
  wood: '#CBE0BD',
  grass: '#DDEBCF',
  bare: '#E9E4D6',
  water: '#AED3EC',
  border: '#A59BB0',
  rail: '#A3A6A8',
  casing: '#C3C5BE',
  street: '#FFFFFF',
  mainRoad: '#FCEBB4',
  motorway: '#CFCFD4',
  footway: '#A9ADA5',
  unpaved: '#96682F',
  cycleway: '#0A8594',
  shadow: 'rgba(52, 66, 48, 0.55)',
  highlight: 'rgba(255, 255, 255, 0.4)',
  place: '#23292B',
  label: '#474F4B',
  waterLabel: '#27567A',
  halo: '#F7F9F5',
};

export type Palette = Readonly<typeof LIGHT>;

const DARK: Palette = {
  built: '#1B201F',
  building: '#272D2C',
  wood: '#16291D',
  grass: '#18231A',
  bare: '#23231E',
  water: '#12304A',
  border: '#625A70',
  rail: '#4E5456',
  casing: '#0C100F',
  street: '#444C4A',
  mainRoad: '#6B6548',
  motorway: '#383A42',
  footway: '#58605B',
  unpaved: '#B98D55',
  cycleway: '#35B5C4',
  shadow: 'rgba(0, 0, 0, 0.8)',
  highlight: 'rgba(190, 210, 195, 0.22)',
  place: '#EEF2EF',
  label: '#C2CCC6',
  waterLabel: '#8DB9DD',
  halo: '#101513',
};

/** Quiet, so that the ride is the strongest line on the map, and cycleways the next. */
export const PALETTES = { light: LIGHT, dark: DARK };
