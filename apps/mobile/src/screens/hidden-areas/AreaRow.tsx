import { HIDDEN_RADIUS_M } from '@bike/core/privacy/hidden-area';
import type { HiddenArea } from '@bike/logbook/settings/values';
import { i18n } from '@bike/messages/i18n';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';
import { usePlaceName } from './use-place-name';

interface AreaRowProps {
  area: HiddenArea;
  isChosen: boolean;
  onChoose: () => void;
}

export function AreaRow({ area, isChosen, onChoose }: AreaRowProps): ReactElement {
  const { sharing } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const { id, radiusM } = area;
  const placeName = usePlaceName(area);
  const resize = useAction((stepM: number) => sharing.areas.resize(id, radiusM + stepM));
  const remove = useAction(async () => {
    const message = i18n.t(
      'Rides that pass through it are then shared in full. Sharing one that starts, ends or stays here brings the same circle back.',
    );
    if (
      await dialogs.confirm({
        title: i18n.t('Remove this area?'),
        message,
        confirmLabel: i18n.t('Remove'),
        destructive: true,
      })
    )
      await sharing.areas.remove(id);
  });

  return (
    <>
      <Row
        title={placeName ? i18n.t('Near {placeName}', { placeName }) : i18n.t('Hidden area')}
        subtitle={i18n.t('{distance} radius', { distance: format.shortDistance(radiusM) })}
        icon={EyeOff}
        chevron={!isChosen}
        onPress={onChoose}
      />
      {isChosen && (
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            label={i18n.t('Smaller area')}
            variant="secondary"
            disabled={radiusM <= HIDDEN_RADIUS_M.min}
            onPress={() => resize.run(-HIDDEN_RADIUS_M.step)}
          />
          <IconButton
            icon={Plus}
            label={i18n.t('Larger area')}
            variant="secondary"
            disabled={radiusM >= HIDDEN_RADIUS_M.max}
            onPress={() => resize.run(HIDDEN_RADIUS_M.step)}
          />
          <IconButton
            icon={Trash}
            label={i18n.t('Remove area')}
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
  controls: { flexDirection: 'row', gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.md },
  last: { marginLeft: 'auto' },
});
