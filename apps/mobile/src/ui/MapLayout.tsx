import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from './Screen';
import { useTheme } from './theme';
import { useLayout } from './use-layout';

interface MapLayoutProps {
  /** Fills the space that it is given. */
  map: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** The share of a narrow window's height that the map takes. */
  mapShare?: number;
}

const DETAILS_WIDTH = 440;

/** Whether a screen's map stands beside its details rather than above them. */
export function useIsMapBeside(): boolean {
  const { width, height } = useWindowDimensions();
  return useLayout().wide || width > height;
}

/** A map that stays in view while the details scroll: under it on a phone, beside it on a wide screen. */
export function MapLayout({ map, children, footer, mapShare = 0.36 }: MapLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { width, height } = useWindowDimensions();
  const beside = useIsMapBeside();
  return (
    <View style={[styles.fill, beside && styles.beside, { backgroundColor: colors.fill }]}>
      <View style={beside ? styles.fill : { height: Math.round(height * mapShare) }}>{map}</View>
      <View style={beside ? { width: Math.min(DETAILS_WIDTH, width * 0.55) } : styles.fill}>
        <Screen footer={footer}>{children}</Screen>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
});
