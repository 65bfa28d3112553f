import type { LatLon } from '@bike/core/geo/distance';
import type { NamedPlace } from '@bike/logbook/commutes/places';
import { fitName, isSameLabel } from '@bike/logbook/trips/labels';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Briefcase from 'lucide-react-native/icons/briefcase';
import House from 'lucide-react-native/icons/house';
import { useState, type ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { Chip, Chips } from '../../ui/Chip';
import { FormSheet } from '../../ui/FormSheet';
import { TextField } from '../../ui/TextField';

export type Spot = LatLon & Partial<NamedPlace>;

const presets = () => [
  { icon: House, name: i18n.t({ id: 'Home (a place)', message: 'Home' }), rideName: i18n.t('Back home') },
  { icon: Briefcase, name: i18n.t({ id: 'Work (a place)', message: 'Work' }), rideName: i18n.t('To work') },
];

function rideNameFor(typed: string): string {
  const place = typed.trim();
  const preset = presets().find(({ name }) => isSameLabel(name, place));
  return preset?.rideName ?? (place && fitName(i18n.t('To {place}', { place })));
}

export function PlaceSheet({ spot, onClose }: { spot: Spot; onClose: () => void }): ReactElement {
  const { commutes } = useLogbook();
  const { id, lat, lon } = spot;
  const [name, setName] = useState(spot.name ?? '');
  // Until the rider words it, it follows the name.
  const [ownRideName, setRideName] = useState(
    spot.rideName === rideNameFor(name) ? undefined : spot.rideName,
  );
  const [isChecked, setChecked] = useState(false);
  const rideName = ownRideName ?? rideNameFor(name);
  const errors = [name, rideName].map(whyNotAName);

  async function save(): Promise<boolean> {
    setChecked(true);
    if (errors.some(Boolean)) return false;
    const tag = commutes.places().at(0)?.tag ?? i18n.t('Commute');
    await commutes.name({ id, lat, lon, name, rideName, tag });
    return true;
  }

  return (
    <FormSheet
      title={i18n.t('Name this place')}
      isChanged={name !== (spot.name ?? '') || rideName !== (spot.rideName ?? '')}
      remove={
        id === undefined ? undefined : { label: i18n.t('Forget this place'), run: () => commutes.forget(id) }
      }
      {...{ save, onClose }}
    >
      <Chips>
        {presets().map((preset) => (
          <Chip
            key={preset.name}
            icon={preset.icon}
            label={preset.name}
            onPress={() => setName(preset.name)}
          />
        ))}
      </Chips>
      <TextField
        label={i18n.t('Name')}
        value={name}
        error={isChecked ? errors[0] : null}
        onChangeText={setName}
      />
      <TextField
        label={i18n.t('Rides to it are called')}
        value={rideName}
        error={isChecked && !errors[0] ? errors[1] : null}
        onChangeText={setRideName}
      />
    </FormSheet>
  );
}
