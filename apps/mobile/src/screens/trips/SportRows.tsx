import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Activity from 'lucide-react-native/icons/activity';
import House from 'lucide-react-native/icons/house';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import { SwitchRow } from '../../ui/SwitchRow';
import { askForSport, sportName } from './sports';

interface SportRowsProps {
  trip: Pick<Trip, 'sport' | 'isIndoor' | 'hasPlaces'>;
  onChange: (change: Partial<Pick<Trip, 'sport' | 'isIndoor'>>) => Promise<unknown>;
}

/** Rows for a `Section`. */
export function SportRows({ trip, onChange }: SportRowsProps): ReactElement {
  const dialogs = useDialogs();
  const change = useAction(onChange);
  const choose = useAction(async () => {
    const sport = await askForSport(dialogs, trip.sport);
    if (sport) await onChange({ sport });
  });
  return (
    <>
      <Row
        icon={Activity}
        title={i18n.t('Sport')}
        value={sportName(trip.sport)}
        chevron
        onPress={choose.run}
      />
      {trip.hasPlaces && trip.sport === 'cycling' && (
        <SwitchRow
          icon={House}
          title={i18n.t('Indoor')}
          subtitle={i18n.t('Counted apart, and kept off the heatmap')}
          value={trip.isIndoor}
          onChange={(isIndoor) => change.run({ isIndoor })}
        />
      )}
    </>
  );
}
