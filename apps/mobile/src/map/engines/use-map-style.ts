import type { StyleSpecification } from 'maplibre-gl';
import { useMemo } from 'react';
import { mapSources } from '../../platform/map-sources';
import { useCoverage } from '../downloaded/use-coverage';
import { cyclingStyle } from '../style/cycling-style';
import { downloadedFiles, downloadedTerrain, providerFiles } from '../style/files';
import type { EngineProps } from './contract';

/** The URL of a provider's style, or else the app's own. `folderUri` is where this engine finds downloads. */
export function useMapStyle(
  { provider, scheme, groundColor, isDownloaded }: Omit<EngineProps, 'ref'>,
  folderUri: string,
): string | StyleSpecification {
  const hasTerrain = !useCoverage().isEmpty;
  const url = isDownloaded ? undefined : provider.styleUrls?.[scheme];
  return useMemo(
    () =>
      url ??
      cyclingStyle(
        { scheme, groundColor },
        isDownloaded ? downloadedFiles(folderUri) : providerFiles(mapSources),
        hasTerrain ? downloadedTerrain(folderUri) : null,
      ),
    [url, scheme, groundColor, isDownloaded, hasTerrain, folderUri],
  );
}
