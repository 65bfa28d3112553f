import { MAX_FILE_BYTES, MAX_FILE_MB } from '@bike/core/formats/file-error';
import type { ExportFormat } from '@bike/core/formats/write';
import type { Trip } from '@bike/logbook/trips/trip';
import { i18n } from '@bike/messages/i18n';
import Earth from 'lucide-react-native/icons/earth';
import FileDown from 'lucide-react-native/icons/file-down';
import Watch from 'lucide-react-native/icons/watch';
import type { ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { useDialogs } from '../../ui/dialogs';
import { Row } from '../../ui/Row';
import type { RowProps } from '../../ui/Row';
import { shareExported } from './share-exported';

/** Rows for a `Section`. */
export function ExportRows({ trip }: { trip: Trip }): ReactElement {
  return (
    <>
      {trip.hasPlaces && (
        <ExportRow
          trip={trip}
          format="gpx"
          icon={FileDown}
          title={i18n.t('Export GPX')}
          subtitle={i18n.t('The whole trip, for other apps and devices')}
        />
      )}
      <ExportRow
        trip={trip}
        format="fit"
        icon={Watch}
        title={i18n.t('Export FIT')}
        subtitle={
          trip.kind === 'route'
            ? i18n.t('A course for a bike computer')
            : i18n.t('The most complete, for Garmin Connect')
        }
      />
      {trip.hasPlaces && (
        <ExportRow
          trip={trip}
          format="kml"
          icon={Earth}
          title={i18n.t('Export KML')}
          subtitle={i18n.t('For Google Earth, without times')}
        />
      )}
    </>
  );
}

function ExportRow({ trip, format, ...row }: RowProps & { trip: Trip; format: ExportFormat }): ReactElement {
  const { exports } = useLogbook();
  const dialogs = useDialogs();
  const exporting = useAction(async () => {
    const plain = await exports.exportTrip(trip.id, format);
    if (plain.file.sizeBytes <= MAX_FILE_BYTES) return shareExported(plain);
    const packing = await dialogs.choose({
      title: i18n.t('This file would be over {megabytes}\u00a0MB', { megabytes: MAX_FILE_MB }),
      message: i18n.t('Many apps refuse so large a file. This app can import either ZIP.'),
      options: [
        { value: 'whole' as const, label: i18n.t('Compressed'), subtitle: i18n.t('One file, in a ZIP') },
        {
          value: 'parts' as const,
          label: i18n.t('In parts'),
          subtitle: i18n.t('A ZIP of files that are each small enough'),
        },
      ],
    });
    if (packing) await shareExported(await exports.exportTrip(trip.id, format, packing));
  });
  return <Row {...row} busy={exporting.isBusy} onPress={exporting.run} />;
}
