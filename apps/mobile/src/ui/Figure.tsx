import { DASH, textOf, type Parts } from '@bike/core/units/number-format';
import { i18n } from '@bike/messages/i18n';
import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { MAX_SCALE, Text } from './Text';
import { space, type Ink } from './theme';
import { useLayout } from './use-layout';

const SIZES = {
  small: { number: 'heading', unit: 'footnote' },
  regular: { number: 'title', unit: 'callout' },
  large: { number: 'display', unit: 'headline' },
} as const;

interface AmountProps {
  /** From `format.parts`. Null is a dash. */
  value: Parts | null;
  size?: keyof typeof SIZES;
  color?: Ink;
}

export const isKnown = (value: Parts | null): value is Parts => value !== null && value[0].number !== DASH;

/** Large numbers with small units. */
export function Amount({ value, size = 'regular', color }: AmountProps): ReactElement {
  if (!isKnown(value)) {
    return (
      <Text variant={SIZES[size].number} weight="300" color="secondary">
        {DASH}
      </Text>
    );
  }
  return (
    <Text variant={SIZES[size].number} color={color}>
      {value.map(({ number, unit }, index) => (
        <Fragment key={index}>
          {index > 0 ? ` ${number}` : number}
          {unit && (
            <Text
              variant={SIZES[size].unit}
              weight="600"
              color="secondary"
              maxFontSizeMultiplier={MAX_SCALE[SIZES[size].number]}
              style={styles.unit}
            >
              {` ${unit}`}
            </Text>
          )}
        </Fragment>
      ))}
    </Text>
  );
}

interface FigureProps extends AmountProps {
  label: string;
  /** A line under the number, such as the change from last week. */
  note?: string;
  align?: 'start' | 'center';
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

export function Figure({
  label,
  note,
  align = 'start',
  style,
  testID,
  ...amount
}: FigureProps): ReactElement {
  const spoken = isKnown(amount.value) ? textOf(amount.value) : i18n.t('not known');
  return (
    <View
      accessible
      role="group"
      aria-label={`${label}: ${spoken}${note ? `, ${note}` : ''}`}
      testID={testID}
      style={[align === 'center' && styles.centred, style]}
    >
      <Text variant="footnote" weight="500" color="secondary">
        {label}
      </Text>
      <Amount {...amount} />
      {note ? (
        <Text variant="footnote" color="secondary">
          {note}
        </Text>
      ) : null}
    </View>
  );
}

/** Figures in even columns, or in one where text is very large. */
export function FigureGrid({
  children,
  columns = 2,
}: {
  children: ReactNode;
  columns?: number;
}): ReactElement {
  const share = useLayout().cramped ? 100 : Math.floor(100 / columns);
  return (
    <View style={styles.grid}>
      {Children.map(children, (child) => child && <View style={{ width: `${share}%` }}>{child}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  // A nested line height would replace the number's on a phone.
  unit: { letterSpacing: 0, lineHeight: undefined },
  centred: { alignItems: 'center' },
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: space.lg },
});
