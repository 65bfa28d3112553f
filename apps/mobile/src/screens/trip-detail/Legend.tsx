import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapLegend } from '../../map/MapLegend';
import { Text } from '../../ui/Text';
import { radius } from '../../ui/theme';

interface LegendProps {
  readonly shades: readonly string[];
  readonly low: string;
  readonly high: string;
}

/** What the colours of a shaded line mean. */
export function Legend({ shades, low, high }: LegendProps): ReactElement {
  return (
    <MapLegend label={i18n.t('Line colours from {low} to {high}', { low, high })}>
      <Text variant="caption">{low}</Text>
      <View style={styles.ramp}>
        {shades.map((backgroundColor) => (
          <View key={backgroundColor} style={[styles.shade, { backgroundColor }]} />
        ))}
      </View>
      <Text variant="caption">{high}</Text>
    </MapLegend>
  );
}

const styles = StyleSheet.create({
  ramp: { flexDirection: 'row', borderRadius: radius.full, overflow: 'hidden' },
  shade: { width: 10, height: 8 },
});
