import type { ReactElement } from 'react';
import { AccessibilityInfo, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { CONTROL_TEXT_SCALE, Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useToastFloor } from './toast-floor';

/** Over a tall sheet, it stays in the window. */
const HIGHEST_SHARE = 0.8;
const MIN_VISIBLE_MS = 3000;
const READING_MS_PER_CHARACTER = 70;

export function showToast(message: string): void {
  const visibilityTime = Math.max(MIN_VISIBLE_MS, message.length * READING_MS_PER_CHARACTER);
  Toast.show({ type: 'notice', text1: message, visibilityTime });
  AccessibilityInfo.announceForAccessibility(message);
}

function Notice({ message }: { message?: string }): ReactElement {
  const { colors, shadow } = useTheme();
  const floor = Math.max(useToastFloor(), useSafeAreaInsets().bottom);
  const marginBottom = Math.min(floor, useWindowDimensions().height * HIGHEST_SHARE) + space.md;
  return (
    <View
      role="alert"
      style={[styles.toast, { backgroundColor: colors.text, boxShadow: shadow, marginBottom }]}
    >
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

/** Goes last in the app, so that it lies over every screen. Titles, search and map buttons are at the top, so it stands at the bottom. */
export function ToastHost(): ReactElement {
  return <Toast config={config} type="notice" position="bottom" bottomOffset={0} />;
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
