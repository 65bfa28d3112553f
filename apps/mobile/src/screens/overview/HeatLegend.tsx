import { HEAT_THRESHOLDS } from '@bike/core/heatmap/layers';
import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { MapLegend } from '../../map/MapLegend';
import { Text } from '../../ui/Text';
import { radius, useTheme } from '../../ui/theme';

export function HeatLegend(): ReactElement {
  const { heat } = useTheme();
  return (
    <MapLegend label={i18n.t('Line colours by number of rides')}>
      <Text variant="caption" color="secondary">
        {i18n.t('Rides')}
      </Text>
      {HEAT_THRESHOLDS.map((rides, i) => (
        <View key={rides} style={styles.step}>
          <View style={[styles.swatch, { backgroundColor: heat[i] }]} />
          <Text variant="caption">{`${rides}+`}</Text>
        </View>
      ))}
    </MapLegend>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', alignItems: 'center', gap: 3 },
  swatch: { width: 8, height: 8, borderRadius: radius.full },
});
