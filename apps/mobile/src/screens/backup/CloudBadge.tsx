import type { CloudState } from '@bike/logbook/trips/trip';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../ui/Icon';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { CLOUD_LOOK } from './cloud-look';
import { useRider } from './use-cloud';

/** Nothing while signed out, when every trip is local. */
export function CloudBadge({ state }: { state: CloudState }): ReactElement | null {
  const { word, icon, color } = CLOUD_LOOK[state];
  if (!useRider()) return null;
  return (
    <View style={styles.badge}>
      <Icon icon={icon} size={14} color={color} />
      <Text variant="caption" color={color}>
        {word()}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ badge: { flexDirection: 'row', alignItems: 'center', gap: space.xs } });
