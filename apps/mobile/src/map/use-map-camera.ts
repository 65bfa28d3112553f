import type { Bounds } from '@bike/core/geo/bounds';
import type { LatLon } from '@bike/core/geo/distance';
import { useEffect, useRef, useState } from 'react';
import type { RefObject } from 'react';
import type { EngineHandle } from './engines/contract';
import type { Camera, Insets, Size } from './model';
import { cameraFitting, cameraOn } from './projection';

const WORLD: Camera = { centre: { lat: 30, lon: 0 }, zoom: 0 };
const FOLLOW_ZOOM = 15;
/** A zoom that the rider chose is kept after recentring, unless streets could not be told apart at it. */
const FARTHEST_FOLLOW_ZOOM = 11;
const LEAST_ZOOM_STEP = 1.4;
const GLIDE_MS = 400;

interface Aim {
  readonly fit: Bounds | null;
  readonly subject?: unknown;
  readonly follow: LatLon | null;
  readonly headingDeg?: number;
  readonly size: Size;
  readonly insets: Insets;
  /** Kept free around `fit`, within the insets. */
  readonly margin: Insets;
}

export interface MapCamera {
  readonly engine: RefObject<EngineHandle | null>;
  /** Where the camera last came to rest. */
  readonly current: Camera;
  /** Where an engine that opens now should look. */
  readonly initial: Camera;
  /** The rider has moved the map, so it no longer follows or fits by itself. */
  readonly isFree: boolean;
  readonly release: () => void;
  readonly settle: (camera: Camera) => void;
  /** For a new engine, which opens on `initial` and may never say so. */
  readonly reopen: () => void;
  readonly recentre: () => void;
  readonly zoomIn: (camera: Camera) => void;
}

export function useMapCamera({ fit, subject, follow, headingDeg, size, insets, margin }: Aim): MapCamera {
  const engine = useRef<EngineHandle>(null);
  const [isFree, setFree] = useState(false);
  const [lastSubject, setLastSubject] = useState(subject);
  if (subject !== lastSubject) {
    setLastSubject(subject);
    setFree(false);
  }
  const [settled, setSettled] = useState<Camera | null>(null);
  const [followZoom, setFollowZoom] = useState(FOLLOW_ZOOM);
  const target = follow
    ? cameraOn(follow, followZoom, insets)
    : fit
      ? cameraFitting(fit, size, added(insets, margin))
      : WORLD;
  const current = settled ?? target;

  const { lat, lon } = target.centre;
  const { zoom } = target;
  const bearing = follow ? headingDeg : undefined;
  const lastZoom = useRef(zoom);
  useEffect(() => {
    // A glide down from the whole world would only be a blur.
    const isLeap = Math.abs(zoom - lastZoom.current) > 4;
    lastZoom.current = zoom;
    if (!isFree) engine.current?.moveTo({ centre: { lat, lon }, zoom, bearing }, isLeap ? 0 : GLIDE_MS);
  }, [isFree, lat, lon, zoom, bearing]);

  return {
    engine,
    current,
    initial: isFree ? current : target,
    isFree,
    release: () => setFree(true),
    settle: setSettled,
    reopen: () => setSettled(isFree ? settled : null),
    recentre() {
      setFollowZoom(current.zoom >= FARTHEST_FOLLOW_ZOOM ? current.zoom : FOLLOW_ZOOM);
      setFree(false);
    },
    zoomIn({ centre, zoom: wanted }) {
      setFree(true);
      engine.current?.moveTo({ centre, zoom: Math.max(wanted, current.zoom + LEAST_ZOOM_STEP) }, GLIDE_MS);
    },
  };
}

function added(a: Insets, b: Insets): Insets {
  return { top: a.top + b.top, right: a.right + b.right, bottom: a.bottom + b.bottom, left: a.left + b.left };
}
