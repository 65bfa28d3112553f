import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDetailsWidth } from '../../ui/MapLayout';
import { space, useTheme } from '../../ui/theme';
import { PanelWidth } from '../../ui/use-layout';

interface RecordLayoutProps {
  isHeaderless: boolean;
  map: ReactNode;
  status: ReactNode;
  controls: ReactNode;
  children: ReactNode;
}

const MIN_MAP_SHARE = 0.2;

/** The figures take the room that they need and the map the rest. State and controls never scroll away. */
export function RecordLayout({
  isHeaderless,
  map,
  status,
  controls,
  children,
}: RecordLayoutProps): ReactElement {
  const { colors } = useTheme();
  const { height } = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const panelWidth = useDetailsWidth();
  const beside = panelWidth !== null;
  const panel = beside ? { width: panelWidth + insets.left, paddingLeft: insets.left } : styles.shrinks;
  return (
    <View style={[styles.fill, beside && styles.beside, { backgroundColor: colors.surface }]}>
      <View
        style={[styles.fill, { minHeight: height * MIN_MAP_SHARE, marginTop: isHeaderless ? insets.top : 0 }]}
      >
        {map}
      </View>
      <PanelWidth value={panelWidth}>
        <View style={panel}>
          {status}
          <ScrollView tabIndex={0} contentContainerStyle={styles.figures}>
            {children}
          </ScrollView>
          <View style={[styles.controls, { paddingBottom: Math.max(insets.bottom, space.md) }]}>
            {controls}
          </View>
        </View>
      </PanelWidth>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  beside: { flexDirection: 'row-reverse' },
  shrinks: { flexShrink: 1 },
  figures: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
  controls: { gap: space.sm, paddingHorizontal: space.lg, paddingTop: space.xs },
});
