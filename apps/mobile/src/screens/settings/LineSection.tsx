import { LINE_WIDTHS } from '@bike/logbook/settings/values';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSettings } from '../../state/use-settings';
import { useUpdateSettings } from '../../state/use-update-settings';
import { IconButton } from '../../ui/IconButton';
import { Pressable } from '../../ui/Pressable';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { pressedBySpace } from '../../ui/space-key';
import { Text } from '../../ui/Text';
import { radius, size, space, useTheme } from '../../ui/theme';
import { LinePreview } from './LinePreview';

const COLORS = {
  Magenta: '#e6197a',
  Red: '#e5372b',
  Orange: '#ff8a00',
  Green: '#12a150',
  Blue: '#0a6cff',
  Violet: '#7a3ff2',
  Black: '#16161a',
};

const STYLES = [
  { value: 'solid', label: 'Solid' },
  { value: 'dashed', label: 'Dashed' },
] as const;

export function LineSection(): ReactElement {
  const { colors } = useTheme();
  const { lineColor, lineWidth, lineStyle } = useSettings();
  const update = useUpdateSettings();
  return (
    <Section title="Route line" padded>
      <LinePreview />
      <View role="radiogroup" aria-label="Line colour" style={styles.swatches}>
        {Object.entries(COLORS).map(([name, color]) => {
          const isChosen = color === lineColor.toLowerCase();
          const choose = (): void => update({ lineColor: color });
          return (
            <Pressable
              key={name}
              role="radio"
              aria-label={name}
              aria-checked={isChosen}
              onPress={choose}
              {...pressedBySpace(choose)}
              style={({ pressed }) => [
                styles.swatch,
                (isChosen || pressed) && { borderColor: isChosen ? colors.text : colors.muted },
              ]}
            >
              <View style={[styles.paint, { backgroundColor: color, borderColor: colors.muted }]} />
            </Pressable>
          );
        })}
      </View>
      <View style={styles.width}>
        <Text style={styles.label}>Width</Text>
        <IconButton
          icon={Minus}
          label="Thinner line"
          variant="secondary"
          disabled={lineWidth <= LINE_WIDTHS.min}
          onPress={() => update({ lineWidth: lineWidth - 1 })}
        />
        <Text aria-live="polite" variant="headline" align="center" style={styles.number}>
          {lineWidth}
        </Text>
        <IconButton
          icon={Plus}
          label="Thicker line"
          variant="secondary"
          disabled={lineWidth >= LINE_WIDTHS.max}
          onPress={() => update({ lineWidth: lineWidth + 1 })}
        />
      </View>
      <SegmentedControl
        label="Line style"
        options={STYLES}
        value={lineStyle}
        onChange={(style) => update({ lineStyle: style })}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 2 },
  swatch: {
    width: size.touch,
    height: size.touch,
    padding: 3,
    borderWidth: 2,
    borderColor: 'transparent',
    borderRadius: radius.full,
  },
  paint: { flex: 1, borderRadius: radius.full, borderWidth: StyleSheet.hairlineWidth },
  width: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  label: { flex: 1 },
  number: { minWidth: 28 },
});
