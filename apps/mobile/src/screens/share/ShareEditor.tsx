import type { ExportFormat } from '@bike/core/formats/write';
import type { SharedRide, SharePreview } from '@bike/logbook/sharing/sharing';
import { nameProblem } from '@bike/logbook/trips/labels';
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

type Form = ExportFormat | 'picture';

const FORMS = [
  { value: 'gpx', label: 'GPX' },
  { value: 'kml', label: 'KML' },
  { value: 'picture', label: 'Picture' },
] as const;

const CONTENTS: Record<Form, string> = {
  gpx: 'The name, route, elevation and times, for any cycling app. Your notes and sensor values stay with you.',
  kml: 'The name, route, elevation and the photo places on the map, for Google Earth. Your notes and the photos stay with you.',
  picture: 'Exactly this picture. It has no map and no coordinates.',
};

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
  const format = useFormat();
  const [name, setName] = useState<string>();
  const ride = useMemo(() => preview.ride && named(preview.ride, name), [preview, name]);
  const rename = useAction(async (initialValue: string) => {
    const question = { title: 'Share it as', label: 'Name', initialValue, validate: nameProblem };
    setName((await dialogs.prompt(question)) ?? name);
  });
  const send = useAction(async ({ document }: SharedRide) => {
    const file =
      form === 'picture'
        ? sharing.writePicture(document.name, await pngOf(picture.current))
        : exports.write(document, form);
    await shareExported(await file);
  });
  const stays = shown.stayIds.length > 0 && format.count(shown.stayIds.length, 'stay');
  const revealed = stays ? `${shown.ends ? 'ends and ' : ''}${stays}` : shown.ends && 'start and end';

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
          label={revealed ? `Share with ${revealed}` : 'Share'}
          variant={revealed ? 'warning' : 'primary'}
          icon={Share}
          disabled={!ride || !isCurrent}
          busy={send.isBusy}
          onPress={() => ride && send.run(ride)}
        />
      }
    >
      {ride ? (
        <>
          <SegmentedControl label="Share as" options={FORMS} value={form} onChange={setForm} />
          <Section title="Your friend gets" padded>
            <SharedFigures ride={ride} hasTimes={form !== 'kml'} />
            <Text variant="footnote" color="secondary">
              {CONTENTS[form]}
            </Text>
          </Section>
        </>
      ) : (
        <Banner
          tone="warning"
          title="This ride lies wholly inside a hidden area"
          message="Nothing is left to share. Show the start and end or a stay, or make the area smaller."
        />
      )}
      <Section footer="The circles are for your eyes only. Export, on the trip, always gives all of it.">
        <EndsRow {...{ preview, isCurrent, shown, onShow }} />
        {preview.stays.map((stay) => (
          <StayRow key={stay.id} {...{ stay, preview, isCurrent, shown, onShow }} />
        ))}
        {ride && (
          <Row
            title="Shared name"
            subtitle={ride.document.name}
            icon={Pencil}
            chevron
            onPress={() => rename.run(ride.document.name)}
          />
        )}
        <Row
          title="Hidden areas"
          value={`${preview.areas.length} on this ride`}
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
      <Figure label="Distance" value={format.distance(figures.distanceM)} />
      <Figure
        label="Moving time"
        value={hasTimes && figures.totalS > 0 ? format.clock(figures.movingS) : null}
      />
    </FigureGrid>
  );
}
