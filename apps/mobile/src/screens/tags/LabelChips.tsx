import type { RideLabels } from '@bike/logbook/recording/schema';
import { MAX_NOTES_LENGTH } from '@bike/logbook/trips/labels';
import { i18n } from '@bike/messages/i18n';
import Bike from 'lucide-react-native/icons/bike';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import Tag from 'lucide-react-native/icons/tag';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { Chip, Chips } from '../../ui/Chip';
import { useDialogs } from '../../ui/dialogs';
import { useAskForBike } from '../bikes/use-choose-bike';
import { useAskForTags } from './use-ask-for-tags';

interface LabelChipsProps {
  readonly labels: RideLabels;
  readonly onChange: (change: Partial<RideLabels>) => Promise<void>;
}

/** The bike, tags and note of a ride that is not saved yet. */
export function LabelChips({ labels, onChange }: LabelChipsProps): ReactElement {
  const dialogs = useDialogs();
  const askForBike = useAskForBike();
  const askForTags = useAskForTags();
  const chooseBike = useAction(() => askForBike(labels.bike, (bike) => onChange({ bike })));
  const chooseTags = useAction(() => askForTags(labels.tags, (tags) => onChange({ tags })));
  const editNotes = useAction(() =>
    dialogs.prompt({
      title: i18n.t('Notes'),
      label: i18n.t('How was the ride?'),
      initialValue: labels.notes,
      multiline: true,
      maxLength: MAX_NOTES_LENGTH,
      save: (notes) => onChange({ notes }),
    }),
  );
  return (
    <Chips>
      <Chip icon={Bike} label={i18n.t('Bike')} value={labels.bike ?? ''} onPress={chooseBike.run} />
      <Chip icon={Tag} label={i18n.t('Tags')} value={labels.tags.join(', ')} onPress={chooseTags.run} />
      <Chip icon={NotebookPen} label={i18n.t('Note')} value={labels.notes} onPress={editNotes.run} />
    </Chips>
  );
}
