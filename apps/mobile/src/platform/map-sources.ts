import type { MapSources } from '@bike/logbook/maps/ports';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Where offline maps come from, whichever provider draws the map online. VersaTiles forbids downloads. */
export const mapSources: MapSources = {
  tiles: process.env.EXPO_PUBLIC_MAP_TILES ?? 'https://tiles.openfreemap.org/planet',
  glyphs: process.env.EXPO_PUBLIC_MAP_GLYPHS ?? 'https://tiles.openfreemap.org/fonts/{fontstack}/{range}.pbf',
  sprite: process.env.EXPO_PUBLIC_MAP_SPRITE ?? 'https://tiles.openfreemap.org/sprites/ofm_f384/ofm',
  terrain:
    process.env.EXPO_PUBLIC_MAP_TERRAIN ??
    'https://s3.amazonaws.com/elevation-tiles-prod/terrarium/{z}/{x}/{y}.png',
  userAgent:
    // eslint-disable-next-line lingui/no-unlocalized-strings -- an HTTP header
    Platform.OS === 'web' ? null : `BikeTripRecorder/${Constants.expoConfig?.version} (${Platform.OS})`,
};
