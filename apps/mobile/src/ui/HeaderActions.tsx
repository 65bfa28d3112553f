import type { ReactElement, ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { TextScaleLimit } from './Text';
import { space } from './theme';

/** A header does not grow with the rider's text size. */
const MAX_TEXT_SCALE = 1.15;

/** Holds the buttons of `headerLeft` or `headerRight`. */
export function HeaderActions({ children }: { children: ReactNode }): ReactElement {
  return (
    <View style={styles.actions}>
      <TextScaleLimit value={MAX_TEXT_SCALE}>{children}</TextScaleLimit>
    </View>
  );
}

const styles = StyleSheet.create({
  // The phones' own headers bring a margin.
  actions: {
    flexDirection: 'row',
    alignItems: 'center',
    marginHorizontal: Platform.select({ web: space.sm }),
  },
});
