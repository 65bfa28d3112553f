import { i18n } from '@bike/messages/i18n';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/Button';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';

export function SavingNotice({ onShowMap }: { onShowMap: () => void }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon icon={BatteryLow} color="warning" />
      <Text variant="footnote" color="secondary" style={styles.words}>
        {i18n.t('The map is off to save the battery.')}
      </Text>
      <Button label={i18n.t('Show map')} variant="secondary" size="small" onPress={onShowMap} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  words: { flex: 1 },
});
