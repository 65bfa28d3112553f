import type { MapArea } from '@bike/logbook/maps/maps';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import MapIcon from 'lucide-react-native/icons/map';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { AreaProgress } from './AreaProgress';

interface AreaRowProps {
  area: MapArea;
  isChosen: boolean;
  onChoose: () => void;
}

export function AreaRow({ area, isChosen, onChoose }: AreaRowProps): ReactElement {
  const { maps, clock } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const { id, name, state, completedAtMs } = area;
  const size = format.bytes(area.sizeBytes);
  const rename = (): void =>
    void dialogs.prompt({
      title: i18n.t('Rename map'),
      label: i18n.t('Name'),
      initialValue: name,
      validate: whyNotAName,
      save: (text) => maps.rename(id, text),
    });
  const update = useAction(async () => {
    const message = i18n.t('About {size} is downloaded again. The map goes on working meanwhile.', { size });
    if (
      await dialogs.confirm({
        title: i18n.t('Update {name}?', { name }),
        message,
        confirmLabel: i18n.t('Update'),
      })
    )
      await maps.update(id);
  });
  const remove = useAction(async () => {
    const question = {
      title: i18n.t('Delete the map {name}?', { name }),
      message: i18n.t('Your trips stay, and so does whatever it shares with another map.'),
    };
    if (await dialogs.confirm({ ...question, confirmLabel: i18n.t('Delete'), destructive: true }))
      await maps.remove(id);
  });

  const subtitle =
    state === 'complete' && completedAtMs !== null
      ? i18n.t('{size} · Downloaded {date}', { size, date: format.date(completedAtMs, clock.timeZone()) })
      : undefined;
  return (
    <>
      <Row title={name} subtitle={subtitle} icon={MapIcon} chevron={!isChosen} onPress={onChoose} />
      {state !== 'complete' && <AreaProgress area={area} />}
      {isChosen && (
        <View style={styles.controls}>
          <Button label={i18n.t('Rename')} variant="secondary" size="small" onPress={rename} />
          {state === 'complete' && (
            <Button label={i18n.t('Update')} variant="secondary" size="small" onPress={update.run} />
          )}
          <IconButton
            icon={Trash}
            label={i18n.t('Delete map')}
            variant="plainDanger"
            style={styles.last}
            onPress={remove.run}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingBottom: space.md,
  },
  last: { marginLeft: 'auto' },
});
