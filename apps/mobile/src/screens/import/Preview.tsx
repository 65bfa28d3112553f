import { MIN_TRIP_DISTANCE_M } from '@bike/core/figures/figures';
import type { RouteFile } from '@bike/core/formats/route-file';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { wordRemarks } from '@bike/messages/import';
import { StackActions, useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { endMarkers } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { waypointMarkers } from '../../map/waypoint-markers';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { MapLayout } from '../../ui/MapLayout';
import { TextField } from '../../ui/TextField';
import { useFormat } from '../../ui/use-format';
import { PreviewChoices } from './PreviewChoices';
import { PreviewFacts } from './PreviewFacts';
import { isWorthSaving, PreviewOutings } from './PreviewOutings';

interface PreviewProps {
  preview: ImportPreview;
  onChooseAnother: () => void;
}

/** Of any other file the choices come first, since on a phone Save is in sight before they are. */
const isPlainRide = ({ nature, isSportUnclear }: ImportPreview): boolean =>
  nature.kind === 'ride' && nature.sport === 'cycling' && !nature.isIndoor && !isSportUnclear;

export function Preview({ preview: asRead, onChooseAnother }: PreviewProps): ReactElement {
  const { imports } = useLogbook();
  const navigation = useNavigation();
  const format = useFormat();
  const [preview, setPreview] = useState(asRead);
  const [typedName, setName] = useState<string | null>(null);
  const [wantsSeparate, setWantsSeparate] = useState(true);
  const { draft, file, outings, isTooShort } = preview;
  const isSeparate = wantsSeparate && outings.length > 0;
  const duplicateOf = isSeparate ? null : preview.duplicateOf;
  const name = typedName ?? draft.name;
  const problem = isSeparate ? null : whyNotAName(name);
  const fresh = outings.filter(isWorthSaving);

  const saving = useAction(async () => {
    if (isSeparate) {
      for (const outing of fresh) await imports.save(outing);
      navigation.dispatch(StackActions.popTo('Trips'));
    } else {
      const trip = await imports.save(preview, name);
      navigation.dispatch(StackActions.replace('TripDetail', { tripId: trip.id }));
    }
  });

  const saveLabel = isSeparate
    ? i18n.t('Save {count, plural, one {# trip} other {# trips}}', { count: fresh.length })
    : duplicateOf
      ? i18n.t('Save anyway')
      : i18n.t('Save');
  const footer =
    isTooShort || (isSeparate && fresh.length === 0) ? (
      <Button label={i18n.t('Choose another file')} onPress={onChooseAnother} />
    ) : (
      <Button label={saveLabel} disabled={problem !== null} busy={saving.isBusy} onPress={saving.run} />
    );
  const choices = !isTooShort && (
    <PreviewChoices
      preview={preview}
      onChange={async (change) => setPreview(await imports.revise(preview, change))}
    />
  );
  return (
    <MapLayout
      map={draft.hasPlaces ? <PreviewMap outline={preview.outline} waypoints={file.waypoints} /> : null}
      footer={footer}
      mapShare={0.32}
    >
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
            preview.isDuplicateInPart
              ? i18n.t('You already have part of this ride')
              : draft.kind === 'ride'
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
      {file.damage && <Banner tone="warning" message={wordRemarks([{ code: `damage-${file.damage}` }])} />}
      {!isPlainRide(asRead) && choices}
      {outings.length > 0 && (
        <PreviewOutings outings={outings} isSeparate={isSeparate} onChange={setWantsSeparate} />
      )}
      {!isTooShort && !isSeparate && (
        <TextField
          label={i18n.t('Name')}
          value={name}
          error={problem}
          onChangeText={setName}
          enterKeyHint="done"
        />
      )}
      <PreviewFacts preview={preview}>{isPlainRide(asRead) && choices}</PreviewFacts>
    </MapLayout>
  );
}

function PreviewMap({
  outline,
  waypoints,
}: Pick<ImportPreview, 'outline'> & Pick<RouteFile, 'waypoints'>): ReactElement {
  const style = useLineStyle();
  const paths = useMemo(() => exactPathsOf(outline), [outline]);
  const lines = useMemo(() => [{ id: 'route', paths, ...style }], [paths, style]);
  const markers = useMemo(() => [waypointMarkers(waypoints), ...endMarkers(paths)], [paths, waypoints]);
  return <MapView label={i18n.t('The route in the file')} lines={lines} markers={markers} />;
}
