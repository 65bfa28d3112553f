import { i18n } from '@bike/messages/i18n';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon, type Glyph } from './Icon';
import { IconButton } from './IconButton';
import { Pressable } from './Pressable';
import { Text } from './Text';
import { radius, space, useTheme } from './theme';
import { useLayout } from './use-layout';

const TONES = {
  info: { ground: 'fill', ink: 'text', icon: Info },
  accent: { ground: 'accentSoft', ink: 'accent', icon: CircleCheck },
  warning: { ground: 'warningSoft', ink: 'warning', icon: TriangleAlert },
  danger: { ground: 'dangerSoft', ink: 'danger', icon: CircleAlert },
} as const;

interface BannerProps {
  tone?: keyof typeof TONES;
  icon?: Glyph;
  title?: string;
  message?: string;
  action?: { label: string; onPress: () => void; busy?: boolean };
  onDismiss?: () => void;
  /** Makes the whole banner lead somewhere. Not together with `action` or `onDismiss`. */
  onPress?: () => void;
  children?: ReactNode;
  testID?: string;
}

/** A notice in the flow of a screen: what happened, and what to do. */
export function Banner(props: BannerProps): ReactElement {
  const { tone = 'info', icon, title, message, action, onDismiss, onPress, children, testID } = props;
  const look = TONES[tone];
  const { cramped } = useLayout();
  const frame = [styles.banner, { backgroundColor: useTheme().colors[look.ground] }];
  const content = (
    <>
      {!cramped && <Icon icon={icon ?? look.icon} color={look.ink} />}
      <View style={styles.words}>
        {title ? (
          <Text variant="callout" weight="600">
            {title}
          </Text>
        ) : null}
        {message ? <Text variant="callout">{message}</Text> : null}
        {children}
        {action && <Button {...action} variant="plain" size="small" style={styles.action} />}
      </View>
      {onDismiss && (
        <IconButton icon={X} label={i18n.t('Dismiss')} onPress={onDismiss} style={styles.dismiss} />
      )}
    </>
  );
  if (!onPress) {
    return (
      <View role={tone === 'danger' ? 'alert' : undefined} style={frame} testID={testID}>
        {content}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      testID={testID}
      style={({ pressed }) => [frame, styles.link, pressed && styles.pressed]}
    >
      {content}
      <Icon icon={ChevronRight} color={look.ink} size={18} />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
    borderRadius: radius.lg,
  },
  link: { alignItems: 'center' },
  pressed: { opacity: 0.65 },
  words: { flex: 1, gap: 2 },
  action: { alignSelf: 'flex-start', marginLeft: -space.md, marginBottom: -space.sm },
  dismiss: { margin: -space.md },
});
