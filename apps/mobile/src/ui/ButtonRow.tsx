import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';
import { useLayout } from './use-layout';

/** Buttons that share a line evenly. Where text is very large, each takes what it needs, and they may wrap. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { cramped } = useLayout();
  return (
    <View style={[styles.buttons, cramped && styles.wrap]}>
      {Children.map(
        children,
        (button) => button && <View style={cramped ? styles.grow : styles.share}>{button}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: space.sm },
  wrap: { flexWrap: 'wrap' },
  grow: { flexGrow: 1, flexShrink: 1 },
  share: { flex: 1 },
});
