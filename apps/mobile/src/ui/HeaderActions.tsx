import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { space } from './theme';

/** Holds the buttons of `headerLeft` or `headerRight`. */
export function HeaderActions({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.actions}>{children}</View>;
}

const styles = StyleSheet.create({
  // The phones' own headers bring a margin.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Platform.select({ web: space.sm }),
  },
});
