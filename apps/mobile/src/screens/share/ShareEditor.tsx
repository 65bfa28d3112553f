import type { SharedRide, SharePreview } from '@bike/logbook/sharing/shared-ride';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Pencil from 'lucide-react-native/icons/pencil';
import { useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { Banner } from '../../ui/Banner';
import { useDialogs } from '../../ui/dialogs';
import { MapLayout } from '../../ui/MapLayout';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { EndsRow, StayRow } from './DoorRows';
import type { Shown } from './DoorRows';
import { ShareMap } from './ShareMap';
import { PREVIEW_SHARE, SharePanels } from './SharePanels';
import type { Way } from './SharePanels';

interface ShareEditorProps {
  tripId: string;
  preview: SharePreview;
  isCurrent: boolean;
  shown: Shown;
  onShow: (shown: Shown) => void;
}

export function ShareEditor({ tripId, preview, isCurrent, shown, onShow }: ShareEditorProps): ReactElement {
  const navigation = useNavigation();
  const dialogs = useDialogs();
  const [way, setWay] = useState<Way>('picture');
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

  const privacy = (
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
  );

  return ride ? (
    <SharePanels share={{ tripId, preview, ride, isCurrent, shown }} way={way} onWay={setWay}>
      {privacy}
    </SharePanels>
  ) : (
    <MapLayout map={<ShareMap preview={preview} showsPins={false} />} mapShare={PREVIEW_SHARE}>
      <Banner
        tone="warning"
        title={i18n.t('This ride lies wholly inside a hidden area')}
        message={i18n.t(
          'Nothing is left to share. Show the start and end or a stay, or make the area smaller.',
        )}
      />
      {privacy}
    </MapLayout>
  );
}

function named(ride: SharedRide, name = ride.document.name): SharedRide {
  return { ...ride, document: { ...ride.document, name } };
}
