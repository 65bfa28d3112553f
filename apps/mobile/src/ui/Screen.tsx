import { HeaderHeightContext } from '@react-navigation/elements';
import { useIsFocused } from '@react-navigation/native';
import { use, type ReactElement, type ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { CONTROL_TEXT_SCALE, TextScaleLimit } from './Text';
import { size, space, useTheme } from './theme';
import { useClearOfToasts } from './toast-floor';

interface ScreenProps {
  children: ReactNode;
  /** The main action, pinned under the content and above the keyboard. */
  footer?: ReactNode;
  /** False for content that scrolls by itself, which then gets the full width and no padding. */
  scroll?: boolean;
  /** What something laid over the top of the screen covers before any scrolling. */
  headroom?: number;
  onScroll?: (offset: number) => void;
}

/** The body of a screen under its header. Children are stacked with even gaps. */
export function Screen({
  children,
  footer,
  scroll = true,
  headroom = 0,
  onScroll,
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={use(HeaderHeightContext) ?? 0}
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {scroll ? (
        <ScrollView
          tabIndex={0}
          scrollEventThrottle={16}
          onScroll={onScroll && (({ nativeEvent }) => onScroll(nativeEvent.contentOffset.y))}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.column,
            styles.content,
            { paddingTop: space.lg + headroom, paddingBottom: space.xl + (footer ? 0 : insets.bottom) },
          ]}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? <Footer>{footer}</Footer> : null}
    </KeyboardAvoidingView>
  );
}

function Footer({ children }: { children: ReactNode }): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const onLayout = useClearOfToasts(useIsFocused());
  return (
    <View
      onLayout={onLayout}
      style={[styles.footer, { backgroundColor: colors.surface, borderColor: colors.separator }]}
    >
      <View style={[styles.column, styles.actions, { paddingBottom: Math.max(space.md, insets.bottom) }]}>
        <TextScaleLimit value={CONTROL_TEXT_SCALE}>{children}</TextScaleLimit>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', maxWidth: size.readableWidth, alignSelf: 'center', paddingHorizontal: space.lg },
  content: { flexGrow: 1, gap: space.xl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth },
  actions: { paddingTop: space.md, gap: space.sm },
});
