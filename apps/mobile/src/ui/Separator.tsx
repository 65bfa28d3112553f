import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, useTheme } from './theme';

/** The line along the top of a row, starting where the row's text does. */
export function Separator({ inset = space.lg }: { inset?: number }): ReactElement {
  return <View style={[styles.line, { left: inset, backgroundColor: useTheme().colors.separator }]} />;
}

const styles = StyleSheet.create({
  line: { position: 'absolute', top: 0, right: 0, height: StyleSheet.hairlineWidth },
});
