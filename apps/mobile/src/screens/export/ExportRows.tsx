import type { ExportFormat } from '@bike/core/formats/write';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Earth from 'lucide-react-native/icons/earth';
import FileDown from 'lucide-react-native/icons/file-down';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Row } from '../../ui/Row';
import type { RowProps } from '../../ui/Row';
import { shareExported } from './share-exported';

/** Rows for a `Section`. */
export function ExportRows({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      <ExportRow
        trip={trip}
        format="gpx"
        icon={FileDown}
        title={i18n.t('Export GPX')}
        subtitle={i18n.t('The whole trip, for other apps and devices')}
      />
      <ExportRow
        trip={trip}
        format="kml"
        icon={Earth}
        title={i18n.t('Export KML')}
        subtitle={i18n.t('For Google Earth, without times')}
      />
    </>
  );
}

function ExportRow({ trip, format, ...row }: RowProps & { trip: Trip; format: ExportFormat }): ReactElement {
  const logbook = useLogbook();
  const exporting = useAction(async () => shareExported(await logbook.exports.exportTrip(trip.id, format)));
  return <Row {...row} busy={exporting.isBusy} onPress={exporting.run} />;
}
