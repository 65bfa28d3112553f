import { i18n } from '@bike/messages/i18n';
import { useNetworkState } from 'expo-network';
import { useEffect, useMemo, useState } from 'react';
import { showToast } from '../ui/toast';
import { drawnAreaOf, tileZoomOf } from './downloaded/drawn-area';
import type { DrawnArea } from './downloaded/drawn-area';
import { useCoverage } from './downloaded/use-coverage';
import { useDeadConnection } from './downloaded/use-dead-connection';
import type { Viewport } from './model';
import { useTileHealth } from './use-tile-health';

/** A rider has left an area once this share of the view is clear of it, so that its edge flips nothing to and fro. */
const LEAVING_SHARE = 0.3;

/** One toast for each outage, however many maps the rider opens during it. */
let riderWasTold = false;

/** What lies under the lines. */
export interface Basemap {
  /** Null while the provider draws. */
  readonly downloaded: DrawnArea | null;
  readonly needsGrid: boolean;
  readonly offline: boolean;
  /** Changes when the engine should be opened afresh. */
  readonly engineKey: string;
  readonly onTilesLoaded: () => void;
  readonly onTilesFailed: () => void;
}

const ignore = (): void => undefined;

/** The downloaded map stands in for a provider that is out of reach. A map that follows the rider takes it first. */
export function useBasemap(source: string, view: Viewport, followsRider: boolean): Basemap {
  const coverage = useCoverage();
  const tileZoom = tileZoomOf(view.zoom);
  const area = useMemo(() => drawnAreaOf(coverage, tileZoom), [coverage, tileZoom]);
  const isInView = area.reaches(view);

  const [wasInside, setInside] = useState(false);
  // Before its first fix, a map shows the whole world.
  const hasEntered = tileZoom === 0 ? isInView : coverage.has(view.centre);
  const isInside = followsRider && (hasEntered || (wasInside && area.reaches(view, LEAVING_SHARE)));
  if (isInside !== wasInside) setInside(isInside);

  const isConnected = useNetworkState().isConnected !== false;
  const isDead = useDeadConnection(isConnected && isInView && !isInside);
  const offline = !isConnected || isDead;
  const tiles = useTileHealth(isInside ? null : source, offline);
  const unavailable = offline || tiles.status === 'failed';
  const isDownloaded = isInside || (unavailable && isInView);

  useEffect(() => {
    if (isDownloaded) return;
    if (unavailable && !riderWasTold) showToast(i18n.t('Map unavailable'));
    if (unavailable || tiles.status === 'loaded') riderWasTold = unavailable;
  }, [isDownloaded, unavailable, tiles.status]);

  if (!isDownloaded)
    return { ...tiles, downloaded: null, needsGrid: unavailable, offline, engineKey: tiles.attempt };
  return {
    ...{ downloaded: area, needsGrid: true, offline, onTilesLoaded: ignore, onTilesFailed: ignore },
    // An engine never asks again for a tile that was not there.
    engineKey: `downloaded:${coverage.size}`,
  };
}
