import type { ReactElement, ReactNode, Ref } from 'react';
import type { Bounds } from '@bike/core/geo/bounds';
import type { LatLon } from '@bike/core/geo/distance';

/** `[lon, lat]` pairs. Across the date line, longitudes carry on past ±180. */
export type Path = [lon: number, lat: number][];

export interface LineStyle {
  readonly color: string;
  readonly width: number;
  readonly dashed?: boolean;
  readonly opacity?: number;
  /** The contrasting outline, drawn unless this is false. */
  readonly casing?: boolean;
}

/** Geometry goes to the map engine again only when `paths` is a new array, so memoise it. */
export interface MapLine extends LineStyle {
  readonly id: string;
  readonly paths: readonly Path[];
}

export interface MapCircle {
  readonly id: string;
  readonly centre: LatLon;
  readonly radiusM: number;
  readonly color: string;
}

/** As shares of a marker's width and height. */
export const ANCHORS = {
  center: { x: 0.5, y: 0.5 },
  top: { x: 0.5, y: 0 },
  bottom: { x: 0.5, y: 1 },
  left: { x: 0, y: 0.5 },
  right: { x: 1, y: 0.5 },
} as const;
export type Anchor = keyof typeof ANCHORS;

export interface MapMarker {
  readonly id: string;
  readonly position: LatLon;
  /** What a screen reader says. A marker without it is decoration. */
  readonly label?: string;
  /** Only a picture: the map handles the press. */
  readonly content: ReactElement;
  /** The part of the content that sits on the position; its centre by default. */
  readonly anchor?: Anchor;
  /** Roughly what the content covers, where that differs from the usual pins. Town names keep clear of it. */
  readonly size?: Size;
  readonly onPress?: () => void;
  /** Instead of `onPress`: a press moves the camera here, at this zoom or closer. */
  readonly zoomOnPress?: number;
}

/** Zoom as MapLibre counts it: the world is 512 × 2^zoom points wide. */
export interface Camera {
  readonly centre: LatLon;
  readonly zoom: number;
  /** The direction that is up, clockwise from north. */
  readonly bearing?: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Viewport extends Camera, Size {}

/** Markers that depend on what is in view, such as clusters. */
export type MarkerSource = (viewport: Viewport) => MapMarker[];

export interface Insets {
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
  readonly left: number;
}

export const NO_INSETS: Insets = { top: 0, right: 0, bottom: 0, left: 0 };

/** A marker that moves many times a second. Only it is drawn again when it does. */
export interface MovingMarker {
  readonly content: ReactElement;
  readonly subscribe: (onMove: () => void) => () => void;
  readonly getPosition: () => LatLon | null;
}

export interface MapContent {
  /** What a screen reader calls the map. */
  readonly label: string;
  /** The first is lowest, with every provider. */
  readonly lines?: readonly MapLine[];
  readonly circles?: readonly MapCircle[];
  readonly markers?: readonly (MapMarker | MarkerSource)[];
  readonly moving?: MovingMarker;
  /**
   * Keeps this position in the middle. Without one the map shows `fit`, or else its lines and circles. A map that
   * is given this, even as null, asks no provider while it is inside a downloaded area.
   */
  readonly follow?: LatLon | null;
  /** Turns a map that follows, so that this direction is up. */
  readonly headingDeg?: number;
  readonly fit?: Bounds | null;
  /** When this changes, a map that the rider has moved shows `fit` again. */
  readonly subject?: unknown;
  /** The edges that something covers. */
  readonly insets?: Partial<Insets>;
  /** Room above what is fitted, for markers that stand taller than the usual pins. */
  readonly headroomPt?: number;
  readonly interactive?: boolean;
  /** A key to the colours, for the top left corner. */
  readonly legend?: ReactNode;
  /** Buttons in the legend's place. */
  readonly tools?: ReactNode;
  /** Buttons for the top right corner, above the one that recentres. */
  readonly controls?: ReactNode;
  readonly onPress?: (position: LatLon) => void;
  /** Where the map looks, from its first frame on. An engine reports only once it has moved. */
  readonly cameraRef?: Ref<Camera>;
  readonly onCameraSettled?: (camera: Camera) => void;
  /** The rider asks for `fit` or `follow` again. */
  readonly onRecentre?: () => void;
}
