import { clamp } from '@bike/core/math/clamp';
import { useEffect, useState } from 'react';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Screen } from './Screen';
import { space, useTheme } from './theme';
import { PanelWidth, useLayout } from './use-layout';

interface MapLayoutProps {
  /** Fills the space that it is given. Null for a trip without places, whose details take the screen. */
  map: ReactNode;
  children: ReactNode;
  footer?: ReactNode;
  /** The share of a narrow window's height that the map takes. */
  mapShare?: number;
  /** On a phone, the map gives way as the details scroll. */
  collapses?: boolean;
  /** Only where `useRoomUnderMap` says so. */
  underMap?: ReactNode;
}

const DETAILS_WIDTH = 440;
const MOST_DETAILS_SHARE = 0.55;
const COLLAPSED_SHARE = 0.2;
const TALL_WINDOW = 640;
const REST_MS = 150;

/** The width of the details where a screen's map stands beside them, or null where it stands above. */
export function useDetailsWidth(): number | null {
  const { width, height } = useWindowDimensions();
  const { wide, textScale } = useLayout();
  return wide || width > height
    ? Math.min(DETAILS_WIDTH * Math.max(textScale, 1), width * MOST_DETAILS_SHARE)
    : null;
}

/** A map that stays in view while the details scroll: above them on a phone, beside them on a wide screen. */
export function MapLayout({
  map,
  underMap,
  children,
  footer,
  mapShare = 0.36,
  collapses,
}: MapLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const width = useDetailsWidth();
  const beside = width !== null;
  const fullHeight = Math.round(height * mapShare);
  const { shown, drawn, onScroll } = useCollapse(
    fullHeight,
    collapses && !beside ? height * COLLAPSED_SHARE : fullHeight,
  );
  if (map === null) return <Screen footer={footer}>{children}</Screen>;
  return (
    <View style={[styles.fill, beside && styles.beside, { backgroundColor: colors.fill }]}>
      <View
        style={
          beside ? styles.fill : [collapses && styles.above, { height: shown, backgroundColor: colors.fill }]
        }
      >
        <View style={beside ? styles.fill : { height: drawn }}>{map}</View>
        {underMap ? (
          <ScrollView
            tabIndex={0}
            style={[styles.under, { backgroundColor: colors.background }]}
            contentContainerStyle={styles.padded}
          >
            {underMap}
          </ScrollView>
        ) : null}
      </View>
      <View style={beside ? { width } : styles.fill}>
        <PanelWidth value={width}>
          <Screen footer={footer} {...(collapses && !beside && { headroom: fullHeight, onScroll })}>
            {children}
          </Screen>
        </PanelWidth>
      </View>
    </View>
  );
}

/** Whether a map has room under it for charts. */
export function useRoomUnderMap(): boolean {
  const { height } = useWindowDimensions();
  return useLayout().wide && height >= TALL_WINDOW;
}

/** The map's frame follows the finger. The map itself is resized once scrolling rests, since that draws it afresh. */
function useCollapse(
  fullHeight: number,
  leastHeight: number,
): { shown: number; drawn: number; onScroll: (offset: number) => void } {
  const room = Math.max(fullHeight - Math.round(leastHeight), 0);
  const [scrolled, setScrolled] = useState(0);
  const [rested, setRested] = useState(0);
  useEffect(() => {
    const timer = setTimeout(() => setRested(scrolled), REST_MS);
    return () => clearTimeout(timer);
  }, [scrolled]);
  const shown = fullHeight - Math.min(scrolled, room);
  return {
    shown,
    drawn: scrolled < rested ? fullHeight : fullHeight - Math.min(rested, room),
    onScroll: (offset) => setScrolled(clamp(Math.round(offset), 0, room)),
  };
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
  above: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    overflow: 'hidden',
    justifyContent: 'center',
  },
  under: { flexGrow: 0, maxHeight: '54%' },
  padded: { padding: space.lg, paddingLeft: 0 },
});
