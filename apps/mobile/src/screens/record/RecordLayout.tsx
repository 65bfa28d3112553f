import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDetailsWidth } from '../../ui/MapLayout';
import { space, useTheme } from '../../ui/theme';
import { useClearOfToasts } from '../../ui/toast-floor';
import { PanelWidth } from '../../ui/use-layout';
import { RidingText } from './RidingText';

interface RecordLayoutProps {
  isHeaderless: boolean;
  /** Above the map, or in its place. */
  turn: ReactNode;
  /** Null gives the figures the whole screen. */
  map: ReactNode;
  /** Down the right side of everything. */
  edge: ReactNode;
  status: ReactNode;
  controls: ReactNode;
  /** They keep their room. */
  hidesControls: boolean;
  children: ReactNode;
}

const MIN_MAP_SHARE = 0.2;

/** The figures take the room that they need and the map the rest. State and controls never scroll away. */
export function RecordLayout(props: RecordLayoutProps): ReactElement {
  const { isHeaderless, turn, map, edge, status, controls, hidesControls, children } = props;
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const detailsWidth = useDetailsWidth();
  const panelWidth = map ? detailsWidth : null;
  // Where the map is above the figures, a toast covers none of them.
  const isFocused = useIsFocused();
  const isMapAbove = Boolean(map) && panelWidth === null;
  const onPanelLayout = useClearOfToasts(isFocused && isMapAbove);
  const onControlsLayout = useClearOfToasts(isFocused && !isMapAbove);
  const panel = !map
    ? [styles.fill, { paddingLeft: insets.left, paddingRight: insets.right }]
    : panelWidth === null
      ? styles.shrinks
      : { width: panelWidth + insets.left, paddingLeft: insets.left };
  const ground = { backgroundColor: colors.surface, paddingTop: isHeaderless ? insets.top : 0 };
  return (
    <View style={styles.withEdge}>
      <View style={[styles.fill, panelWidth !== null && styles.beside, ground]}>
        <View style={map ? [styles.fill, { minHeight: height * MIN_MAP_SHARE }] : null}>
          {turn}
          {map}
        </View>
        <PanelWidth value={panelWidth}>
          <View style={panel} onLayout={onPanelLayout}>
            <RidingText>{status}</RidingText>
            <ScrollView tabIndex={0} contentContainerStyle={styles.figures}>
              {children}
            </ScrollView>
            <View
              onLayout={onControlsLayout}
              style={[
                styles.controls,
                { paddingBottom: Math.max(insets.bottom, space.md), opacity: hidesControls ? 0 : 1 },
              ]}
            >
              <RidingText>{controls}</RidingText>
            </View>
          </View>
        </PanelWidth>
      </View>
      {edge}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  withEdge: { flex: 1, flexDirection: 'row' },
  beside: { flexDirection: 'row-reverse' },
  shrinks: { flexShrink: 1 },
  figures: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
  },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
