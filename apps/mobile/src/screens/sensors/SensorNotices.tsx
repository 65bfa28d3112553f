import { i18n } from '@bike/messages/i18n';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import type { ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { useSettings } from '../../state/use-settings';
import { Banner } from '../../ui/Banner';
import { nameOf } from './sensor-look';
import { useConnectedSensors } from './use-connected';
import { useSearch } from './use-search';
import { usePolling } from './use-sensors';

const LOW_BATTERY_PERCENT = 10;

/** Connects the sensors before Start, and says what only the rider can put right. */
export function SensorNotices({ isRiding }: { isRiding: boolean }): ReactElement | null {
  const { sensors } = useLogbook();
  const paired = useSettings().sensors;
  const { start, isStarting } = useSearch();
  useConnectedSensors();
  usePolling(1000, paired.length > 0);
  const forgotten = paired.find(({ id }) => sensors.statusOf(id).state === 'unknown');
  if (forgotten) {
    return (
      <Banner
        icon={Bluetooth}
        title={i18n.t('{name} is not connected', { name: nameOf(forgotten) })}
        action={{ label: i18n.t('Connect'), onPress: start, busy: isStarting }}
      />
    );
  }
  const weak = paired.find(({ id }) => (sensors.statusOf(id).batteryPercent ?? 100) <= LOW_BATTERY_PERCENT);
  if (!weak || isRiding) return null;
  return (
    <Banner
      tone="warning"
      icon={BatteryLow}
      title={i18n.t('The battery of {name} is low', { name: nameOf(weak) })}
    />
  );
}
