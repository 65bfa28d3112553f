import { i18n } from '@bike/messages/i18n';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useLayout } from './use-layout';

interface EmptyStateProps {
  icon: Glyph;
  title: string;
  message?: string;
  tone?: 'accent' | 'warning' | 'danger';
  /** Buttons for what to do next. */
  children?: ReactNode;
}

export function EmptyState({
  icon,
  title,
  message,
  tone = 'accent',
  children,
}: EmptyStateProps): ReactElement {
  const { colors } = useTheme();
  const { cramped } = useLayout();
  return (
    <View style={[styles.state, cramped && styles.tight]}>
      {!cramped && (
        <View style={[styles.disc, { backgroundColor: colors[`${tone}Soft`] }]}>
          <Icon icon={icon} color={tone} size={36} />
        </View>
      )}
      <Text role="heading" aria-level={2} variant="heading" align="center" style={styles.column}>
        {title}
      </Text>
      {message ? (
        <Text variant="callout" color="secondary" align="center" style={styles.column}>
          {message}
        </Text>
      ) : null}
      {children ? <View style={[styles.column, styles.actions]}>{children}</View> : null}
    </View>
  );
}

interface ErrorStateProps {
  title?: string;
  message: string;
  onRetry?: () => void;
  children?: ReactNode;
}

export function ErrorState({
  title = i18n.t('Something went wrong'),
  message,
  onRetry,
  children,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState icon={CircleAlert} tone="danger" title={title} message={message}>
      {onRetry && <Button label={i18n.t('Try again')} onPress={onRetry} />}
      {children}
    </EmptyState>
  );
}

export function Loading({ label = i18n.t('Loading') }: { label?: string }): ReactElement {
  return (
    <View style={styles.state}>
      <ActivityIndicator aria-label={label} size="large" color={useTheme().colors.muted} />
      <Text aria-hidden variant="callout" color="secondary" align="center">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: space.sm, padding: space.xl },
  tight: { padding: space.sm },
  disc: { padding: 22, marginBottom: space.sm, borderRadius: radius.full },
  column: { width: '100%', maxWidth: 340 },
  actions: { marginTop: space.lg, gap: space.sm },
});
