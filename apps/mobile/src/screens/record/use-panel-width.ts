import { useWindowDimensions } from 'react-native';
import { useIsMapBeside } from '../../ui/MapLayout';

const PANEL_WIDTH = 420;
const MAX_SHARE = 0.55;

/** How wide the figures are where they sit beside the map. Null where they sit under it. */
export function usePanelWidth(): number | null {
  const { width } = useWindowDimensions();
  return useIsMapBeside() ? Math.min(PANEL_WIDTH, width * MAX_SHARE) : null;
}
