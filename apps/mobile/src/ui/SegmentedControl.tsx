import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Pressable } from './Pressable';
import { pressedBySpace } from './space-key';
import { CONTROL_TEXT_SCALE, Text } from './Text';
import { radius, size, space, useTheme } from './theme';

interface SegmentedControlProps<Value> {
  /** What is being chosen, for screen readers. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const { colors } = useTheme();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, { backgroundColor: colors.fill }]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Pressable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            {...pressedBySpace(() => onChange(option.value))}
            style={({ pressed }) => [styles.target, pressed && styles.pressed]}
          >
            <View style={[styles.segment, chosen && { backgroundColor: colors.selected }]}>
              <Text
                variant="callout"
                weight={chosen ? '600' : '400'}
                align="center"
                maxFontSizeMultiplier={CONTROL_TEXT_SCALE}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: radius.md },
  target: { flexGrow: 1, minWidth: size.touch, minHeight: size.touch, padding: 3 },
  pressed: { opacity: 0.65 },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 3,
  },
});
