import type { HealthAccess } from '@bike/logbook/health/ports';
import { i18n } from '@bike/messages/i18n';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import { type ReactElement, useEffect, useState } from 'react';
import { onForeground } from '../../platform/foreground';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useSettings } from '../../state/use-settings';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';

function subtitleOf(access: HealthAccess | undefined, storeName: string, isWanted: boolean): string {
  if (access === 'absent') return i18n.t('This device has no health store.');
  if (access === 'outdated')
    return i18n.t('{storeName} has to be installed or updated first.', { storeName });
  if (access === 'refused' && isWanted)
    return i18n.t('{storeName} does not let this app write distance. Allow it there.', { storeName });
  return i18n.t('Adds the distance of each ride that you record to {storeName}.', { storeName });
}

export function HealthRow(): ReactElement {
  const { health } = useLogbook();
  const { healthSync } = useSettings();
  const [wasRefused, setRefused] = useState(false);
  const { data: access, refetch } = useLogbookQuery({
    key: ['health-access'],
    topics: [],
    read: () => health.access(),
  });

  // Permission is given and withdrawn outside the app.
  useEffect(() => {
    void refetch({ cancelRefetch: false });
    return onForeground(() => void refetch());
  }, [refetch]);

  const toggle = useAction(async (isOn: boolean) => {
    if (!isOn) await health.turnOff();
    setRefused(isOn && (await health.turnOn()) === 'refused');
    await refetch();
  });
  const openSettings = useAction(() => health.openSettings());

  const isWanted = healthSync || wasRefused;
  return (
    <>
      <SwitchRow
        title={i18n.t('Health sync')}
        icon={HeartPulse}
        subtitle={subtitleOf(access, health.storeName, isWanted)}
        value={healthSync && access !== 'absent'}
        disabled={access === 'absent' || (access === 'outdated' && !healthSync)}
        onChange={toggle.run}
      />
      {(access === 'outdated' || (access === 'refused' && isWanted)) && (
        <Row
          title={
            access === 'outdated'
              ? i18n.t('Get {storeName}', { storeName: health.storeName })
              : i18n.t('Open {storeName}', { storeName: health.storeName })
          }
          tone="accent"
          onPress={openSettings.run}
        />
      )}
    </>
  );
}
