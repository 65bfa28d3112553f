import { i18n } from '@bike/messages/i18n';
import LockOpen from 'lucide-react-native/icons/lock-open';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../../ui/Icon';
import { Overlay } from '../../ui/Overlay';
import { Pressable } from '../../ui/Pressable';
import { Text } from '../../ui/Text';
import { radius, size, space, useTheme } from '../../ui/theme';
import { useRadarWidth } from '../sensors/RadarStrip';

/** Longer than a drop of rain stays in one place. */
const HOLD_MS = 1200;

/** Takes every touch and shows Record through. A hold ends it, as do Back, Escape and a screen reader's double tap. */
export function TouchLock({ onUnlock }: { onUnlock: () => void }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const margins = { bottom: Math.max(insets.bottom, space.md), marginRight: useRadarWidth() };
  return (
    <Overlay label={i18n.t('The screen is locked')} onClose={onUnlock}>
      <View onStartShouldSetResponder={() => true} style={StyleSheet.absoluteFill} />
      <View style={[styles.foot, margins]}>
        <Pressable
          role="button"
          aria-label={i18n.t('Hold to unlock')}
          accessibilityActions={[{ name: 'activate' }]}
          onAccessibilityAction={onUnlock}
          delayLongPress={HOLD_MS}
          onLongPress={onUnlock}
          style={({ pressed }) => [
            styles.button,
            { backgroundColor: pressed ? colors.accentSoft : colors.fill },
          ]}
        >
          <Icon icon={LockOpen} color="text" size={26} />
          <Text variant="heading" weight="600" selectable={false} style={styles.label}>
            {i18n.t('Hold to unlock')}
          </Text>
        </Pressable>
      </View>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  foot: { position: 'absolute', left: space.lg, right: space.lg, alignItems: 'center' },
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    width: '100%',
    maxWidth: 440,
    minHeight: size.glove,
    paddingHorizontal: space.lg,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
});
