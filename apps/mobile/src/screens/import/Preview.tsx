import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { whyNotAName } from '@bike/messages/explain';
import { StackActions, useNavigation } from '@react-navigation/native';
import Route from 'lucide-react-native/icons/route';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { endMarkers } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MapLayout } from '../../ui/MapLayout';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';
import { routeNote } from './preview-notes';
import { PreviewFacts } from './PreviewFacts';

interface PreviewProps {
  preview: ImportPreview;
  onChooseAnother: () => void;
}

export function Preview({ preview, onChooseAnother }: PreviewProps): ReactElement {
  const { draft, duplicateOf, isTooShort } = preview;
  const logbook = useLogbook();
  const navigation = useNavigation();
  const format = useFormat();
  const [name, setName] = useState(draft.name);
  const problem = whyNotAName(name);
  const note = routeNote(preview);

  const saving = useAction(async () => {
    const trip = await logbook.imports.save(preview, name);
    navigation.dispatch(StackActions.replace('TripDetail', { tripId: trip.id }));
  });

  const footer = isTooShort ? (
    <Button label="Choose another file" onPress={onChooseAnother} />
  ) : (
    <Button
      label={duplicateOf ? 'Save anyway' : 'Save'}
      disabled={problem !== null}
      busy={saving.isBusy}
      onPress={saving.run}
    />
  );
  return (
    <MapLayout map={<PreviewMap outline={preview.outline} />} footer={footer} mapShare={0.32}>
      {isTooShort && (
        <Banner
          tone="warning"
          title="Too short to save"
          message={`A trip needs at least 2 points and ${format.shortDistance(MIN_TRIP_DISTANCE_M)}.`}
        />
      )}
      {duplicateOf && (
        <Banner
          tone="warning"
          title={`You already have this ${draft.kind}`}
          message={`“${duplicateOf.name}”, ${format.date(duplicateOf.startedAtMs, duplicateOf.timeZone)}`}
          action={{
            label: 'Open it',
            onPress: () => navigation.navigate('TripDetail', { tripId: duplicateOf.id }),
          }}
        />
      )}
      {!isTooShort && (
        <TextField label="Name" value={name} error={problem} onChangeText={setName} enterKeyHint="done" />
      )}
      {note && !isTooShort && <Banner icon={Route} title="This is a route" message={note} />}
      <PreviewFacts preview={preview} />
    </MapLayout>
  );
}

function PreviewMap({ outline }: Pick<ImportPreview, 'outline'>): ReactElement {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(outline), [outline]);
  const lines = useMemo(() => [{ id: 'route', paths, ...style }], [paths, style]);
  const markers = useMemo(() => endMarkers(paths), [paths]);
  return <MapView label="The route in the file" lines={lines} markers={markers} />;
}
