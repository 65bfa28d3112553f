import type { LatLon } from '@bike/core/geo/distance';
import { distanceBetweenM } from '@bike/core/geo/distance';
import type { Place } from '@bike/logbook/places/ports';
import { i18n } from '@bike/messages/i18n';
import Search from 'lucide-react-native/icons/search';
import { useDeferredValue, useState } from 'react';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Button } from '../../ui/Button';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { Sheet } from '../../ui/Sheet';
import { Text } from '../../ui/Text';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';

const TOWNS_SHOWN = 5;

export function TownSearch({
  near,
  onAnswer,
}: {
  near: LatLon | null;
  onAnswer: (town: Place | null) => void;
}): ReactElement {
  const format = useFormat();
  const [typed, setTyped] = useState('');
  const text = useDeferredValue(typed).trim();
  const { data: towns = [], isFetching } = useLogbookQuery({
    key: ['towns-named', text],
    topics: [],
    read: ({ placeNamer }) => placeNamer.named(text, near, TOWNS_SHOWN),
    keepPrevious: true,
  });
  return (
    <Sheet title={i18n.t('Find a town')} onClose={() => onAnswer(null)}>
      <TextField
        label={i18n.t('Name')}
        hideLabel
        icon={Search}
        autoFocus
        autoCorrect={false}
        value={typed}
        onChangeText={setTyped}
      />
      {towns.length > 0 ? (
        <Section>
          {towns.map((town) => (
            <Row
              key={`${town.lat} ${town.lon}`}
              title={town.name}
              subtitle={town.country}
              value={near ? format.distance(distanceBetweenM(near, town), 0) : undefined}
              onPress={() => onAnswer(town)}
            />
          ))}
        </Section>
      ) : (
        text !== '' &&
        !isFetching && (
          <Text color="secondary">
            {i18n.t('No town begins so. Large cities go by their English names.')}
          </Text>
        )
      )}
      <Button label={i18n.t('Cancel')} variant="secondary" onPress={() => onAnswer(null)} />
    </Sheet>
  );
}
