import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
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
    <Button label={i18n.t('Choose another file')} onPress={onChooseAnother} />
  ) : (
    <Button
      label={duplicateOf ? i18n.t('Save anyway') : i18n.t('Save')}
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
          title={i18n.t('Too short to save')}
          message={i18n.t('A trip needs at least 2 points and {distance}.', {
            distance: format.shortDistance(MIN_TRIP_DISTANCE_M),
          })}
        />
      )}
      {duplicateOf && (
        <Banner
          tone="warning"
          title={
            draft.kind === 'ride'
              ? i18n.t('You already have this ride')
              : i18n.t('You already have this route')
          }
          message={i18n.t('“{name}”, {date}', {
            name: duplicateOf.name,
            date: format.date(duplicateOf.startedAtMs, duplicateOf.timeZone),
          })}
          action={{
            label: i18n.t('Open it'),
            onPress: () => navigation.navigate('TripDetail', { tripId: duplicateOf.id }),
          }}
        />
      )}
      {!isTooShort && (
        <TextField
          label={i18n.t('Name')}
          value={name}
          error={problem}
          onChangeText={setName}
          enterKeyHint="done"
        />
      )}
      {note && !isTooShort && <Banner icon={Route} title={i18n.t('This is a route')} message={note} />}
      <PreviewFacts preview={preview} />
    </MapLayout>
  );
}

function PreviewMap({ outline }: Pick<ImportPreview, 'outline'>): ReactElement {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(outline), [outline]);
  const lines = useMemo(() => [{ id: 'route', paths, ...style }], [paths, style]);
  const markers = useMemo(() => endMarkers(paths), [paths]);
  return <MapView label={i18n.t('The route in the file')} lines={lines} markers={markers} />;
}
