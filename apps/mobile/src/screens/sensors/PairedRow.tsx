import { CIRCUMFERENCES_M, USUAL_CIRCUMFERENCE_M } from '@bike/core/sensors/circumference';
import type { PairedSensor } from '@bike/logbook/sensors/paired-sensor';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Bike from 'lucide-react-native/icons/bike';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Plus from 'lucide-react-native/icons/plus';
import Ruler from 'lucide-react-native/icons/ruler';
import Trash from 'lucide-react-native/icons/trash-2';
import User from 'lucide-react-native/icons/user';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { useFormat } from '../../ui/use-format';
import { iconOf, nameOf, wordStatus } from './sensor-look';

interface PairedRowProps {
  sensor: PairedSensor;
  onReconnect: () => void;
}

const toMm = (metres: number): number => Math.round(metres * 1000);

export function PairedRow({ sensor, onReconnect }: PairedRowProps): ReactElement {
  const { sensors, garage } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const { id, bike, wheel, kinds } = sensor;
  const status = sensors.statusOf(id);

  async function chooseOwner(): Promise<void> {
    const ridden = (await (await garage()).bikes()).flatMap(({ name, isRetired }) =>
      isRetired ? [] : [name],
    );
    const names = [...new Set([...ridden, ...sensors.list().flatMap((other) => other.bike ?? [])])];
    const choices = [null, ...names];
    const chosen = await dialogs.choose({
      title: i18n.t('Belongs to'),
      message: i18n.t(
        'A ride gets the bike whose sensors turn, and ignores the sensors of your other bikes.',
      ),
      options: [
        { value: 0, label: i18n.t('Me, on every ride'), icon: User },
        ...names.map((label, i) => ({ value: i + 1, label, icon: Bike })),
        { value: -1, label: i18n.t('New bike'), icon: Plus },
      ],
      selected: choices.indexOf(bike),
    });
    if (chosen === null) return;
    if (chosen >= 0) return sensors.change(id, { bike: choices[chosen] });
    await dialogs.prompt({
      title: i18n.t('New bike'),
      label: i18n.t('Name'),
      validate: whyNotAName,
      save: (name) => sensors.change(id, { bike: name }),
    });
  }

  async function setWheel(): Promise<void> {
    const range = { min: toMm(CIRCUMFERENCES_M.min), max: toMm(CIRCUMFERENCES_M.max) };
    await dialogs.prompt({
      title: i18n.t('Wheel circumference'),
      message: i18n.t('Leave it empty, and it is learned from GPS as you ride.'),
      label: i18n.t('Millimetres'),
      inputMode: 'numeric',
      initialValue: wheel?.isTyped ? String(toMm(wheel.circumferenceM)) : '',
      validate: (text) =>
        text === '' || (Number(text) >= range.min && Number(text) <= range.max)
          ? null
          : i18n.t('Enter a number from {min} to {max}.', { min: range.min, max: range.max }),
      save: (text) =>
        sensors.change(id, {
          wheel: text
            ? { circumferenceM: Number(text) / 1000, isTyped: true }
            : wheel?.isTyped
              ? null
              : wheel,
        }),
    });
  }

  const offer = useAction(async () => {
    const reconnect = { value: onReconnect, label: i18n.t('Connect'), icon: Bluetooth };
    const circumference = {
      value: setWheel,
      label: i18n.t('Wheel circumference'),
      subtitle: wordWheel(wheel),
      icon: Ruler,
    };
    const chosen = await dialogs.choose<() => Promise<void> | void>({
      title: nameOf(sensor),
      options: [
        ...(status.state === 'unknown' ? [reconnect] : []),
        {
          value: chooseOwner,
          label: i18n.t('Belongs to'),
          subtitle: bike ?? i18n.t('Me, on every ride'),
          icon: Bike,
        },
        ...(kinds.includes('speed') ? [circumference] : []),
        {
          value: () => sensors.forget(id),
          label: i18n.t('Forget this sensor'),
          icon: Trash,
          destructive: true,
        },
      ],
    });
    await chosen?.();
  });

  return (
    <Row
      icon={iconOf(kinds)}
      title={nameOf(sensor)}
      subtitle={wordStatus(status, format)}
      chevron
      onPress={offer.run}
    />
  );
}

function wordWheel(wheel: PairedSensor['wheel']): string {
  const mm = toMm(wheel?.circumferenceM ?? USUAL_CIRCUMFERENCE_M);
  if (!wheel) return i18n.t('{mm} mm, until it is learned', { mm });
  return wheel.isTyped ? i18n.t('{mm} mm', { mm }) : i18n.t('{mm} mm, learned from GPS', { mm });
}
