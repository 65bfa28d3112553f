import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Pressable } from './Pressable';
import { Separator } from './Separator';
import { pressedBySpace } from './space-key';
import { Text } from './Text';
import { size, space, useTheme } from './theme';
import { useLayout } from './use-layout';

export interface RowProps {
  title: string;
  subtitle?: string;
  /** Cuts a long subtitle short, where it is not the row's point. */
  subtitleLines?: number;
  /** Shown at the end of the row. */
  value?: string;
  icon?: Glyph;
  leading?: ReactNode;
  /** Any text that `leading` shows. */
  leadingLabel?: string;
  /** A control goes here only in a row without `onPress`. */
  trailing?: ReactNode;
  onPress?: () => void;
  /** Makes the words a larger target for the control in `trailing`, which is what screen readers and keyboards reach. */
  onPressWords?: () => void;
  /** Says that pressing leads to another screen. */
  chevron?: boolean;
  /** Makes the row one of a set of choices. */
  checked?: boolean;
  tone?: 'text' | 'accent' | 'danger';
  busy?: boolean;
  disabled?: boolean;
  testID?: string;
}

export function Row(props: RowProps): ReactElement {
  const { title, subtitle, value, onPress, checked, busy = false, disabled = false, testID } = props;
  const { colors } = useTheme();
  if (!onPress) {
    return (
      <View style={styles.row} testID={testID}>
        <RowContent {...props} />
      </View>
    );
  }
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'radio'}
      aria-label={[props.leadingLabel, title, subtitle, value].filter(Boolean).join(', ')}
      aria-checked={checked}
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      {...(checked !== undefined && !disabled && pressedBySpace(onPress))}
      testID={testID}
      style={({ pressed }) => [
        styles.row,
        pressed && { backgroundColor: colors.fill },
        disabled && styles.disabled,
      ]}
    >
      <RowContent {...props} />
    </Pressable>
  );
}

function RowContent(props: RowProps): ReactElement {
  const { title, subtitle, value, icon, leading, trailing, chevron, checked, tone = 'text', busy } = props;
  const { colors } = useTheme();
  const { cramped } = useLayout();
  const { onPressWords } = props;
  const titleText = <Text color={props.disabled ? 'secondary' : tone}>{title}</Text>;
  // Where a title and its value do not fit on one line, the value goes under it and no word is broken.
  const isPair = Boolean(value) && !subtitle && !cramped;
  const words = (
    <>
      {isPair ? (
        <View style={styles.pair}>
          {titleText}
          <Text color="secondary">{value}</Text>
        </View>
      ) : (
        titleText
      )}
      {subtitle ? (
        <Text variant="footnote" color="secondary" numberOfLines={props.subtitleLines}>
          {subtitle}
        </Text>
      ) : null}
    </>
  );
  const valueText =
    value && !isPair ? (
      <Text color="secondary" align={cramped ? 'left' : 'right'} style={!cramped && styles.value}>
        {value}
      </Text>
    ) : null;
  return (
    <>
      <Separator inset={icon && !cramped ? space.lg + size.icon + space.md : space.lg} />
      {icon && !cramped && <Icon icon={icon} color={tone === 'danger' ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.words}>
        {onPressWords ? (
          <Pressable accessible={false} tabIndex={-1} style={styles.wordsTarget} onPress={onPressWords}>
            {words}
          </Pressable>
        ) : (
          words
        )}
        {cramped && valueText}
        {cramped && trailing ? <View style={styles.under}>{trailing}</View> : null}
      </View>
      {!cramped && valueText}
      {!cramped && trailing}
      {busy && <ActivityIndicator aria-hidden color={colors.secondary} />}
      {checked && <Icon icon={Check} color="accent" />}
      {chevron && !busy && <Icon icon={ChevronRight} color="muted" size={18} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: 52,
    paddingVertical: 10,
    paddingHorizontal: space.lg,
  },
  words: { flex: 1, gap: 2 },
  pair: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between', columnGap: space.md },
  wordsTarget: { gap: 2, marginVertical: -10, paddingVertical: 10 },
  under: { flexDirection: 'row', marginTop: space.sm },
  value: { maxWidth: '55%' },
  disabled: { opacity: 0.45 },
});
