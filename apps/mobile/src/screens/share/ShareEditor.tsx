import type { ExportFormat } from '@bike/core/formats/write';
import type { SharedRide, SharePreview } from '@bike/logbook/sharing/sharing';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import Share from 'lucide-react-native/icons/share';
import { useMemo, useRef, useState } from 'react';
import type { ReactElement } from 'react';
import type Svg from 'react-native-svg';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Banner } from '../../ui/Banner';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Figure, FigureGrid } from '../../ui/Figure';
import { MapLayout } from '../../ui/MapLayout';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { SegmentedControl } from '../../ui/SegmentedControl';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { shareExported } from '../export/share-exported';
import { EndsRow, StayRow } from './DoorRows';
import type { Shown } from './DoorRows';
import { pngOf, RidePicture } from './RidePicture';
import { ShareMap } from './ShareMap';

type Form = Exclude<ExportFormat, 'fit'> | 'picture';

const formOptions = () =>
  [
    { value: 'gpx', label: 'GPX' },
    { value: 'kml', label: 'KML' },
    { value: 'picture', label: i18n.t('Picture') },
  ] as const;

const contents = (): Record<Form, string> => ({
  gpx: i18n.t(
    'The name, route, elevation and times, for any cycling app. Your notes and sensor values stay with you.',
  ),
  kml: i18n.t(
    'The name, route, elevation and the photo places on the map, for Google Earth. Your notes and the photos stay with you.',
  ),
  picture: i18n.t('Exactly this picture. It has no map and no coordinates.'),
});

interface ShareEditorProps {
  tripId: string;
  preview: SharePreview;
  /** False while the preview lags behind a change. Nothing can be sent meanwhile. */
  isCurrent: boolean;
  shown: Shown;
  onShow: (shown: Shown) => void;
}

export function ShareEditor({ tripId, preview, isCurrent, shown, onShow }: ShareEditorProps): ReactElement {
  const { exports, sharing } = useLogbook();
  const navigation = useNavigation();
  const [form, setForm] = useState<Form>('gpx');
  const picture = useRef<Svg>(null);
  const dialogs = useDialogs();
  const [name, setName] = useState<string>();
  const ride = useMemo(() => preview.ride && named(preview.ride, name), [preview, name]);
  const rename = useAction(async (initialValue: string) => {
    const question = {
      title: i18n.t('Share it as'),
      label: i18n.t('Name'),
      initialValue,
      validate: whyNotAName,
    };
    setName((await dialogs.prompt(question)) ?? name);
  });
  const send = useAction(async ({ document }: SharedRide) => {
    const file =
      form === 'picture'
        ? sharing.writePicture(document.name, await pngOf(picture.current))
        : exports.write(document, form);
    await shareExported(await file);
  });
  const revealsDoor = shown.ends || shown.stayIds.length > 0;

  return (
    <MapLayout
      map={
        ride && form === 'picture' ? (
          <RidePicture ref={picture} ride={ride} />
        ) : (
          <ShareMap preview={preview} showsPins={form === 'kml'} />
        )
      }
      mapShare={0.4}
      footer={
        <Button
          label={shareLabel(shown)}
          variant={revealsDoor ? 'warning' : 'primary'}
          icon={Share}
          disabled={!ride || !isCurrent}
          busy={send.isBusy}
          onPress={() => ride && send.run(ride)}
        />
      }
    >
      {ride ? (
        <>
          <SegmentedControl
            label={i18n.t('Share as')}
            options={formOptions()}
            value={form}
            onChange={setForm}
          />
          <Section title={i18n.t('Your friend gets')} padded>
            <SharedFigures ride={ride} hasTimes={form !== 'kml'} />
            <Text variant="footnote" color="secondary">
              {contents()[form]}
            </Text>
          </Section>
        </>
      ) : (
        <Banner
          tone="warning"
          title={i18n.t('This ride lies wholly inside a hidden area')}
          message={i18n.t(
            'Nothing is left to share. Show the start and end or a stay, or make the area smaller.',
          )}
        />
      )}
      <Section
        footer={i18n.t('The circles are for your eyes only. Export, on the trip, always gives all of it.')}
      >
        <EndsRow {...{ preview, isCurrent, shown, onShow }} />
        {preview.stays.map((stay) => (
          <StayRow key={stay.id} {...{ stay, preview, isCurrent, shown, onShow }} />
        ))}
        {ride && (
          <Row
            title={i18n.t('Shared name')}
            subtitle={ride.document.name}
            icon={Pencil}
            chevron
            onPress={() => rename.run(ride.document.name)}
          />
        )}
        <Row
          title={i18n.t('Hidden areas')}
          value={i18n.t('{count} on this ride', { count: preview.areas.length })}
          icon={EyeOff}
          chevron
          onPress={() => navigation.navigate('HiddenAreas', { tripId })}
        />
      </Section>
    </MapLayout>
  );
}

function named(ride: SharedRide, name = ride.document.name): SharedRide {
  return { ...ride, document: { ...ride.document, name } };
}

function shareLabel({ ends, stayIds: { length: stays } }: Shown): string {
  if (stays === 0) return ends ? i18n.t('Share with start and end') : i18n.t('Share');
  return ends
    ? i18n.t('Share with ends and {stays, plural, one {# stay} other {# stays}}', { stays })
    : i18n.t('Share with {stays, plural, one {# stay} other {# stays}}', { stays });
}

function SharedFigures({
  ride: { figures },
  hasTimes,
}: {
  ride: SharedRide;
  hasTimes: boolean;
}): ReactElement {
  const format = useFormat();
  return (
    <FigureGrid>
      <Figure label={i18n.t('Distance')} value={format.parts.distance(figures.distanceM)} />
      <Figure
        label={i18n.t('Moving time')}
        value={hasTimes && figures.totalS > 0 ? format.parts.clock(figures.movingS) : null}
      />
    </FigureGrid>
  );
}
