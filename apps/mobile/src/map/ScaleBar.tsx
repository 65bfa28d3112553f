import { i18n } from '@bike/messages/i18n';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui/Text';
import { useFormat } from '../ui/use-format';
import { useMapColors } from './colors';
import type { Camera } from './model';
import { metresPerPoint } from './projection';
import { scaleLengthM } from './scale';

export function ScaleBar({ camera }: { camera: Camera }): ReactElement {
  const format = useFormat();
  const { town } = useMapColors();
  const lengthM = scaleLengthM(camera, format.units);
  const length =
    lengthM >= format.units.distance.inSi ? format.distance(lengthM, 0) : format.elevation(lengthM);
  return (
    <View accessible role="img" aria-label={i18n.t('Scale: {length}', { length })}>
      <Text variant="caption" maxFontSizeMultiplier={1.3} style={[styles.length, { color: town }]}>
        {length}
      </Text>
      <View style={[styles.bar, { width: lengthM / metresPerPoint(camera), borderColor: town }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  length: { marginLeft: 5, marginBottom: -4 },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0 },
});
