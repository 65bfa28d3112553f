import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CONTROL_TEXT_SCALE, Text } from './Text';
import { radius, space, useTheme } from './theme';

/** The tallest of the platforms' headers. */
const HEADER_PT = 64;
const MIN_VISIBLE_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export function showToast(message: string): void {
  const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ type: 'notice', text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

function Notice({ message }: { message?: string }): ReactElement {
  const { colors, shadow } = useTheme();
  return (
    <View role="alert" style={[styles.toast, { backgroundColor: colors.text, boxShadow: shadow }]}>
      <Text
        variant="callout"
        weight="600"
        align="center"
        maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
        style={{ color: colors.surface }}
      >
        {message}
      </Text>
    </View>
  );
}

// The library leaves a hidden toast mounted off screen, where a screen reader would still find it.
const config: ToastConfig = { notice: ({ text1, isVisible }) => isVisible && <Notice message={text1} /> };

/** Goes last in the app, so that it lies over every screen. It stands under the header, clear of the title and of a footer's buttons. */
export function ToastHost(): ReactElement {
  return <Toast config={config} type="notice" topOffset={useSafeAreaInsets().top + HEADER_PT + space.sm} />;
}

const styles = StyleSheet.create({
  toast: {
    maxWidth: 440,
    pointerEvents: 'none',
    marginHorizontal: space.lg,
    paddingVertical: space.md,
    paddingHorizontal: 20,
    borderRadius: radius.xl,
  },
});
