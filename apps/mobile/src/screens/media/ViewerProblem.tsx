import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

/** The stage cannot scroll, so its text grows only as far as a small phone holds it. */
const MAX_TEXT_SCALE = 1.4;

export function ViewerProblem({ title, message }: { title: string; message: string }): ReactElement {
  return (
    <View style={styles.problem}>
      <Icon icon={ImageOff} color="secondary" size={36} />
      <Text
        role="heading"
        aria-level={2}
        variant="heading"
        align="center"
        maxFontSizeMultiplier={MAX_TEXT_SCALE}
      >
        {title}
      </Text>
      <Text variant="callout" color="secondary" align="center" maxFontSizeMultiplier={MAX_TEXT_SCALE}>
        {message}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  problem: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.lg },
});
