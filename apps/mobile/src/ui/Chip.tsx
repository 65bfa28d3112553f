import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type Glyph } from './Icon';
import { Pressable } from './Pressable';
import { pressedBySpace } from './space-key';
import { Text } from './Text';
import { radius, size, space, useTheme } from './theme';

interface ChipProps {
  label: string;
  /** Shown in place of the label, which screen readers still say. */
  value?: string;
  icon?: Glyph;
  /** Makes it one of several to tick. */
  checked?: boolean;
  onPress: () => void;
}

/** A small choice. It is tinted once it has a value or a tick. */
export function Chip({ label, value, icon, checked, onPress }: ChipProps): ReactElement {
  const { colors } = useTheme();
  const isOn = checked ?? Boolean(value);
  const ink = isOn ? 'accent' : 'text';
  return (
    <Pressable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      aria-label={value ? `${label}, ${value}` : label}
      onPress={() => onPress()}
      {...(checked !== undefined && pressedBySpace(onPress))}
      style={({ pressed }) => [styles.target, pressed && styles.pressed]}
    >
      <View style={[styles.chip, { backgroundColor: isOn ? colors.accentSoft : colors.fill }]}>
        {icon && <Icon icon={icon} color={ink} size={16} />}
        <Text variant="callout" weight="600" color={ink} numberOfLines={1} style={styles.label}>
          {value || label}
        </Text>
      </View>
    </Pressable>
  );
}

export function Chips({ children }: { children: ReactNode }): ReactElement {
  return <View style={styles.chips}>{children}</View>;
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: 240,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pressed: { opacity: 0.65 },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingVertical: space.sm,
    paddingHorizontal: space.md,
    borderRadius: radius.full,
  },
  label: { flexShrink: 1 },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 6 },
});
