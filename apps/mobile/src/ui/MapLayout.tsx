import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from './Screen';
import { useTheme } from './theme';
import { PanelWidth, useLayout } from './use-layout';

interface MapLayoutProps {
  /** Fills the space that it is given. Null for a trip without places, whose details take the screen. */
  map: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** The share of a narrow window's height that the map takes. */
  mapShare?: number;
}

const DETAILS_WIDTH = 440;
const MOST_DETAILS_SHARE = 0.55;

/** The width of the details where a screen's map stands beside them, or null where it stands above. */
export function useDetailsWidth(): number | null {
  const { width, height } = useWindowDimensions();
  const { wide, textScale } = useLayout();
  return wide || width > height
    ? Math.min(DETAILS_WIDTH * Math.max(textScale, 1), width * MOST_DETAILS_SHARE)
    : null;
}

/** A map that stays in view while the details scroll: under it on a phone, beside it on a wide screen. */
export function MapLayout({ map, children, footer, mapShare = 0.36 }: MapLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const width = useDetailsWidth();
  const beside = width !== null;
  if (map === null) return <Screen footer={footer}>{children}</Screen>;
  return (
    <View style={[styles.fill, beside && styles.beside, { backgroundColor: colors.fill }]}>
      <View style={beside ? styles.fill : { height: Math.round(height * mapShare) }}>{map}</View>
      <View style={beside ? { width } : styles.fill}>
        <PanelWidth value={width}>
          <Screen footer={footer}>{children}</Screen>
        </PanelWidth>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
});
