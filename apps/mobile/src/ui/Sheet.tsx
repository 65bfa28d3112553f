import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from './Overlay';
import { Rising } from './Rising';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useClearOfToasts } from './toast-floor';
import { useLayout } from './use-layout';
import { useTap } from './use-tap';

interface SheetProps {
  title: string;
  message?: string;
  /** Called for a tap outside, Back and Escape. */
  onClose: () => void;
  visible?: boolean;
  /** Room to leave free under the card. */
  clearance?: number;
  children: ReactNode;
}

/** A card over the screen: within the thumb's reach on a phone, centred on a wide screen. */
export function Sheet({ visible = true, ...props }: SheetProps): ReactElement | null {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ title, message, onClose, clearance = 0, children }: SheetProps): ReactElement {
  const { colors, shadow } = useTheme();
  const { wide, cramped } = useLayout();
  const insets = useSafeAreaInsets();
  const onLayout = useClearOfToasts(!wide);

  const onTapOutside = useTap(() => onClose());
  const card = {
    backgroundColor: colors.raised,
    boxShadow: shadow,
    marginTop: insets.top + space.sm,
    marginBottom: Math.max(insets.bottom, space.sm) + clearance,
  };
  return (
    <Overlay label={title} onClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.window, wide && styles.centred, { backgroundColor: colors.scrim }]}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onTapOutside}
          style={StyleSheet.absoluteFill}
        />
        {/* The card takes the focus, so that a held Enter confirms nothing. */}
        <Rising tabIndex={-1} style={[styles.card, card]}>
          <ScrollView
            onLayout={onLayout}
            keyboardShouldPersistTaps="handled"
            bounces={false}
            contentContainerStyle={[styles.content, cramped && styles.tight]}
          >
            <Text role="heading" aria-level={2} variant="heading">
              {title}
            </Text>
            {message ? (
              <Text variant="callout" color="secondary" style={styles.message}>
                {message}
              </Text>
            ) : null}
            {children}
          </ScrollView>
        </Rising>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', paddingHorizontal: space.sm },
  centred: { justifyContent: 'center' },
  card: {
    flexShrink: 1,
    width: '100%',
    maxWidth: 440,
    borderRadius: radius.xl,
    overflow: 'hidden',
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  content: { padding: 20, gap: space.md },
  tight: { padding: space.lg },
  message: { marginTop: -space.sm },
});
