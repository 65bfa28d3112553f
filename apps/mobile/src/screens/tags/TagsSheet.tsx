import { isSameLabel, MAX_NAME_LENGTH, tidyTags } from '@bike/logbook/trips/labels';
import { i18n } from '@bike/messages/i18n';
import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { Chip, Chips } from '../../ui/Chip';
import { FormSheet } from '../../ui/FormSheet';
import { IconButton } from '../../ui/IconButton';
import { TextField } from '../../ui/TextField';

interface TagsSheetProps {
  readonly known: readonly string[];
  readonly initial: readonly string[];
  readonly save: (tags: readonly string[]) => Promise<unknown>;
  readonly onClose: () => void;
}

export function TagsSheet({ known, initial, save, onClose }: TagsSheetProps): ReactElement {
  const [chosen, setChosen] = useState(initial);
  const [typed, setTyped] = useState('');
  const spelt = (tag: string): string => known.find((other) => isSameLabel(tag.trim(), other)) ?? tag;
  const withTyped = tidyTags([...chosen, spelt(typed)]);
  const offered = [...new Set([...known, ...[...initial, ...chosen].map(spelt)])];

  function addTyped(): void {
    setChosen(withTyped);
    setTyped('');
  }

  return (
    <FormSheet
      title={i18n.t('Tags')}
      isChanged={withTyped.join() !== initial.join()}
      save={() => save(withTyped).then(() => true)}
      onClose={onClose}
    >
      {offered.length > 0 && (
        <Chips>
          {offered.map((tag) => {
            const others = chosen.filter((each) => !isSameLabel(each, tag));
            const checked = others.length < chosen.length;
            return (
              <Chip
                key={tag}
                label={tag}
                icon={checked ? Check : undefined}
                checked={checked}
                onPress={() => setChosen(checked ? others : [...chosen, tag])}
              />
            );
          })}
        </Chips>
      )}
      <TextField
        label={i18n.t('New tag')}
        autoFocus={offered.length === 0}
        maxLength={MAX_NAME_LENGTH}
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={addTyped}
        trailing={
          typed.trim() !== '' && <IconButton icon={Plus} label={i18n.t('Add tag')} onPress={addTyped} />
        }
      />
    </FormSheet>
  );
}
