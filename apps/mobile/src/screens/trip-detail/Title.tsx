import { nameProblem } from '@bike/logbook/trips/labels';
import type { Trip } from '@bike/logbook/trips/trip';
import Pencil from 'lucide-react-native/icons/pencil';
import { useRef } from 'react';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { IconButton } from '../../ui/IconButton';
import { Text } from '../../ui/Text';
import { space } from '../../ui/theme';
import { useFormat } from '../../ui/use-format';

/** The trip's name, which can be changed, and when and where it began. */
export function Title({ trip }: { trip: Trip }): ReactElement {
  const format = useFormat();
  const { trips } = useLogbook();
  const dialogs = useDialogs();
  // What was typed is offered again if saving it fails.
  const unsaved = useRef<string>(null);
  const rename = useAction(async () => {
    const name = await dialogs.prompt({
      title: 'Rename trip',
      label: 'Name',
      initialValue: unsaved.current ?? trip.name,
      validate: nameProblem,
    });
    unsaved.current = name;
    if (name !== null && name !== trip.name) await trips.edit(trip.id, { name });
    unsaved.current = null;
  });

  const { startedAtMs, timeZone, startPlace } = trip;
  const when =
    trip.kind === 'route'
      ? `Route, added ${format.date(startedAtMs, timeZone)}`
      : format.dateTime(startedAtMs, timeZone);
  return (
    <View style={styles.title}>
      <View style={styles.words}>
        <Text role="heading" aria-level={2} variant="title">
          {trip.name}
        </Text>
        <Text variant="callout" color="secondary">
          {startPlace && !trip.name.includes(startPlace) ? `${when} · ${startPlace}` : when}
        </Text>
      </View>
      {trip.deletedAtMs === null && <IconButton label="Rename" icon={Pencil} onPress={rename.run} />}
    </View>
  );
}

const styles = StyleSheet.create({
  title: { flexDirection: 'row', alignItems: 'flex-start', gap: space.sm, marginBottom: -space.sm },
  words: { flex: 1, gap: 2 },
});
