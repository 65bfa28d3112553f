import { HIDDEN_RADIUS_M } from '@bike/core/privacy/hidden-area';
import type { HiddenArea } from '@bike/logbook/settings/values';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Row } from '../../ui/Row';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

const STEP_M = 100;

interface AreaRowProps {
  area: HiddenArea;
  isChosen: boolean;
  onChoose: () => void;
}

export function AreaRow({ area, isChosen, onChoose }: AreaRowProps): ReactElement {
  const { sharing, placeNamer } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const { id, lat, lon, radiusM } = area;
  const { data: place } = useLogbookQuery({
    key: ['place', lat, lon],
    topics: [],
    read: () => placeNamer.nearest(lat, lon),
    keepPrevious: true,
  });
  const resize = useAction((stepM: number) => sharing.areas.resize(id, radiusM + stepM));
  const remove = useAction(async () => {
    const message =
      'Sharing a ride from here again makes a new circle, and someone who has rides with both can narrow the place down.';
    if (
      await dialogs.confirm({
        title: 'Remove this area?',
        message,
        confirmLabel: 'Remove',
        destructive: true,
      })
    )
      await sharing.areas.remove(id);
  });

  return (
    <>
      <Row
        title={place ? `Near ${place.name}` : 'Hidden area'}
        subtitle={`${format.shortDistance(radiusM)} radius`}
        icon={EyeOff}
        chevron={!isChosen}
        onPress={onChoose}
      />
      {isChosen && (
        <View style={styles.controls}>
          <IconButton
            icon={Minus}
            label="Smaller area"
            variant="secondary"
            disabled={radiusM <= HIDDEN_RADIUS_M.min}
            onPress={() => resize.run(-STEP_M)}
          />
          <IconButton
            icon={Plus}
            label="Larger area"
            variant="secondary"
            disabled={radiusM >= HIDDEN_RADIUS_M.max}
            onPress={() => resize.run(STEP_M)}
          />
          <IconButton
            icon={Trash}
            label="Remove area"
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
