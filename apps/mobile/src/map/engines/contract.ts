import type { Ref } from 'react';
import type { LatLon } from '@bike/core/geo/distance';
import type { Camera, Insets, MapCircle, MapLine, MapMarker, MovingMarker, Size } from '../model';
import type { MapProvider } from '../providers';

export interface DrawnLine extends MapLine {
  readonly casingColor: string | null;
}

export interface EngineHandle {
  /** A duration of 0 jumps. */
  moveTo(camera: Camera, durationMs: number): void;
}

/** What every map engine is given. Engines draw and report; `MapView` decides. */
export interface EngineProps {
  readonly ref: Ref<EngineHandle>;
  readonly provider: MapProvider;
  /** Draws the downloaded map in place of the provider's. */
  readonly isDownloaded: boolean;
  readonly label: string;
  readonly scheme: 'light' | 'dark';
  /** Shown where there are no tiles. */
  readonly groundColor: string;
  readonly size: Size;
  /** Keeps the provider's logo and attribution clear of what lies over the map. */
  readonly insets: Insets;
  readonly initialCamera: Camera;
  readonly interactive: boolean;
  readonly offline: boolean;
  /** Lowest first, as are the markers. */
  readonly lines: readonly DrawnLine[];
  readonly circles: readonly MapCircle[];
  readonly markers: readonly MapMarker[];
  readonly moving?: MovingMarker;
  readonly onPress?: (position: LatLon) => void;
  /** The engine is showing its lines, with or without tiles. */
  readonly onDrawn: () => void;
  readonly onGesture: () => void;
  readonly onCameraSettled: (camera: Camera) => void;
  readonly onTilesLoaded: () => void;
  readonly onTilesFailed: () => void;
}

/** How often a provider whose style did not come is asked again. */
export const STYLE_RETRY_MS = 60_000;
export const MIN_ZOOM = 0;
export const MAX_ZOOM = 19;
/** How far the casing shows on each side of a line. */
export const CASING_PT = 1.5;
/** Dash and gap, in line widths. */
export const DASH_PATTERN = [2.5, 1.5] as const;
export const CIRCLE_FILL_OPACITY = 0.18;
export const CIRCLE_OUTLINE_PT = 1.5;
