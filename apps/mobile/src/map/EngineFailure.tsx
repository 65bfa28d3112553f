import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { space } from '../ui/theme';

/** Stands in for an engine that cannot start, as in a browser without WebGL. The rest of the screen works on. */
export function EngineFailure(): ReactElement {
  return (
    <View style={styles.centred}>
      <Text variant="callout" color="secondary" align="center">
        The map cannot be drawn here. Everything else works without it.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  centred: { flex: 1, justifyContent: 'center', paddingHorizontal: 2 * space.xxl },
});
