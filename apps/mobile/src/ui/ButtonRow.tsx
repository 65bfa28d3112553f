import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from './theme';
import { useLayout } from './use-layout';

/** Buttons that share a line, or stack where text is very large. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const { cramped } = useLayout();
  return (
    <View style={[styles.buttons, !cramped && styles.line]}>
      {Children.map(children, (button) => button && <View style={!cramped && styles.share}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: space.sm },
  line: { flexDirection: 'row' },
  share: { flex: 1 },
});
