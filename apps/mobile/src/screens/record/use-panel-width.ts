import { useWindowDimensions } from 'react-native';
import { useLayout } from '../../ui/use-layout';

const PANEL_WIDTH = 420;
const MAX_SHARE = 0.55;

/** How wide the figures are where they sit beside the map. Null where they sit under it. */
export function usePanelWidth(): number | null {
  const { width, height } = useWindowDimensions();
  return useLayout().wide || width > height ? Math.min(PANEL_WIDTH, width * MAX_SHARE) : null;
}
