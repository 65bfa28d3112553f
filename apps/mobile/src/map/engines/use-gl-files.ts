import { onDemand } from '@bike/logbook/on-demand';
import { useQuery } from '@tanstack/react-query';
import { prewarm, setWorkerUrl } from 'maplibre-gl';

const RETRY_MS = 3000;

export const installGlFiles = onDemand(install);

/**
 * Whether maplibre-gl has its worker and its stylesheet. Left to itself, it would keep a worker that failed to
 * download, and no map would be drawn until the page is loaded again.
 */
export function useGlFiles(): boolean {
  return useQuery({
    queryKey: ['map-engine-files'],
    queryFn: installGlFiles,
    staleTime: 'static',
    gcTime: Infinity,
    refetchInterval: ({ state }) => !state.data && RETRY_MS,
  }).isSuccess;
}

async function install(): Promise<true> {
  const [worker, styles] = await Promise.all([
    download('maplibre-gl-worker.mjs'),
    download('maplibre-gl.css'),
  ]);
  // Metro would not load a stylesheet that a lazy module imports.
  document.head.append(Object.assign(document.createElement('style'), { textContent: await styles.text() }));
  setWorkerUrl(URL.createObjectURL(worker));
  // Keeps the worker running between maps, so that only the first waits for it.
  prewarm();
  return true;
}

async function download(name: string): Promise<Blob> {
  const response = await fetch(`/maplibre/${name}`);
  if (!response.ok) throw new Error(`${name} answered ${response.status}.`);
  return response.blob();
}
