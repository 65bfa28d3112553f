import { LINE_WIDTHS } from '@bike/logbook/settings/values';
import { i18n } from '@bike/messages/i18n';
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

const swatches = () => [
  { color: '#e6197a', name: i18n.t('Magenta') },
  { color: '#e5372b', name: i18n.t('Red') },
  { color: '#ff8a00', name: i18n.t('Orange') },
  { color: '#12a150', name: i18n.t('Green') },
  { color: '#0a6cff', name: i18n.t('Blue') },
  { color: '#7a3ff2', name: i18n.t('Violet') },
  { color: '#16161a', name: i18n.t('Black') },
];

const lineStyles = () =>
  [
    { value: 'solid', label: i18n.t('Solid') },
    { value: 'dashed', label: i18n.t('Dashed') },
  ] as const;

export function LineSection(): ReactElement {
  const { colors } = useTheme();
  const { lineColor, lineWidth, lineStyle } = useSettings();
  const update = useUpdateSettings();
  return (
    <Section title={i18n.t('Route line')} padded>
      <LinePreview />
      <View role="radiogroup" aria-label={i18n.t('Line colour')} style={styles.swatches}>
        {swatches().map(({ name, color }) => {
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
        <Text style={styles.label}>{i18n.t('Width')}</Text>
        <IconButton
          icon={Minus}
          label={i18n.t('Thinner line')}
          variant="secondary"
          disabled={lineWidth <= LINE_WIDTHS.min}
          onPress={() => update({ lineWidth: lineWidth - 1 })}
        />
        <Text aria-live="polite" variant="headline" align="center" style={styles.number}>
          {lineWidth}
        </Text>
        <IconButton
          icon={Plus}
          label={i18n.t('Thicker line')}
          variant="secondary"
          disabled={lineWidth >= LINE_WIDTHS.max}
          onPress={() => update({ lineWidth: lineWidth + 1 })}
        />
      </View>
      <SegmentedControl
        label={i18n.t('Line style')}
        options={lineStyles()}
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
