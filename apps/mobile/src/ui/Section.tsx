import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';

interface SectionProps {
  children: ReactNode;
  title?: string;
  /** Beside the title. */
  action?: ReactNode;
  /** A sentence under the group. */
  footer?: string;
  /** For content other than rows, which bring their own padding. */
  padded?: boolean;
}

/** An inset group. */
export function Section({ children, title, action, footer, padded }: SectionProps): ReactElement {
  const { colors } = useTheme();
  return (
    <View style={styles.section}>
      {title ? (
        <View style={styles.header}>
          <Text role="heading" aria-level={2} variant="headline" style={styles.title}>
            {title}
          </Text>
          {action}
        </View>
      ) : null}
      <View style={[styles.group, { backgroundColor: colors.surface }]}>
        <View style={padded ? styles.padded : styles.rows}>{children}</View>
      </View>
      {footer ? (
        <Text variant="footnote" color="secondary" style={styles.footer}>
          {footer}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: space.sm },
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingLeft: space.lg },
  title: { flex: 1 },
  group: { borderRadius: radius.lg, overflow: 'hidden' },
  // Every row draws a line above itself, and the first one is pulled out of sight.
  rows: { marginTop: -1 },
  padded: { padding: space.lg, gap: space.lg },
  footer: { paddingHorizontal: space.lg },
});
