import { skipToken, useQuery } from '@tanstack/react-query';
import type { UseQueryResult } from '@tanstack/react-query';
import { useNetworkState } from 'expo-network';
import type { StyleSpecification } from 'maplibre-gl';
import { mapSources } from '../platform/map-sources';
import { useLogbook } from '../state/use-logbook';
import { MAP_COLORS } from './colors';
import { drawnAreaOf, tileZoomOf } from './downloaded/drawn-area';
import type { Viewport } from './model';
import { cyclingStyle } from './style/cycling-style';
import { downloadedFiles, providerFiles } from './style/files';
import type { StyleFiles } from './style/files';

const LONGEST_WAIT_MS = 20_000;
/** Each is megabytes. */
const KEPT_MS = 30_000;

/**
 * The app's own map as a data URI, whatever the provider, since Apple's and Google's may not be passed on. Downloads
 * stand in when the provider is out of reach. It has no hill shading, whose edge would show what the rider downloaded.
 */
export function useMapSnapshot(viewport: Viewport | null, scheme: 'light' | 'dark'): UseQueryResult<string> {
  const { maps } = useLogbook();
  const isConnected = useNetworkState().isConnected !== false;

  async function draw(view: Viewport, filesAt: (folderUri: string) => StyleFiles): Promise<string> {
    const { snapshotOf } = await import('./engines/snapshot');
    const look = { scheme, groundColor: MAP_COLORS[scheme].ground };
    const deadline = new AbortController();
    const timer = setTimeout(() => deadline.abort(), LONGEST_WAIT_MS);
    return snapshotOf({
      ...{ viewport: view, maps, signal: deadline.signal },
      styleAt: (folderUri) => withoutIcons(cyclingStyle(look, filesAt(folderUri), null)),
    }).finally(() => clearTimeout(timer));
  }

  function snapshot(view: Viewport): Promise<string> {
    const online = isConnected
      ? draw(view, () => providerFiles(mapSources))
      : Promise.reject(new Error('The device is offline.'));
    const isDownloaded = drawnAreaOf(maps.coverage(), tileZoomOf(view.zoom)).reaches(view);
    return isDownloaded ? online.catch(() => draw(view, downloadedFiles)) : online;
  }

  return useQuery({
    queryKey: ['map-snapshot', viewport, scheme],
    queryFn: viewport ? () => snapshot(viewport) : skipToken,
    ...{ staleTime: Infinity, gcTime: KEPT_MS, retry: false },
  });
}

/** Stations and taps help on the road, and are clutter in a picture. */
function withoutIcons(style: StyleSpecification): StyleSpecification {
  const layers = style.layers.filter((layer) => !(layer.type === 'symbol' && layer.layout?.['icon-image']));
  return { ...style, layers };
}
