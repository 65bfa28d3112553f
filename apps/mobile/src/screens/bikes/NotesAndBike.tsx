import { MAX_NOTES_LENGTH } from '@bike/logbook/trips/labels';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Bike from 'lucide-react-native/icons/bike';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { useChooseBike } from './use-choose-bike';

/** Rows for a `Section`. */
export function NotesAndBike({ trip }: { trip: Trip }): ReactElement {
  const { trips } = useLogbook();
  const dialogs = useDialogs();
  const chooseBike = useChooseBike();
  const editNotes = useAction(() =>
    dialogs.prompt({
      title: i18n.t('Notes'),
      label: i18n.t('How was the ride?'),
      initialValue: trip.notes,
      multiline: true,
      maxLength: MAX_NOTES_LENGTH,
      save: (notes) => trips.edit(trip.id, { notes }),
    }),
  );
  return (
    <>
      <Row
        icon={Bike}
        title={i18n.t('Bike')}
        value={trip.bike ?? i18n.t('None')}
        chevron
        onPress={() => chooseBike.run([trip.id], trip.bike)}
      />
      <Row
        icon={NotebookPen}
        title={trip.notes ? i18n.t('Notes') : i18n.t('Add notes')}
        subtitle={trip.notes}
        chevron
        onPress={editNotes.run}
      />
    </>
  );
}
