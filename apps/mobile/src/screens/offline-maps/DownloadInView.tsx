import type { Bounds } from '@bike/core/geo/bounds';
import { cellsIn, countCellsIn } from '@bike/core/tiles/cells';
import { MOST_CELLS } from '@bike/logbook/maps/estimate';
import { whyNotAName } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import Download from 'lucide-react-native/icons/download';
import { useMemo, type ReactElement } from 'react';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Button } from '../../ui/Button';
import { useDialogs } from '../../ui/dialogs';
import { Text } from '../../ui/Text';
import { useFormat } from '../../ui/use-format';
import { useEstimate } from './use-maps';
import { wordEstimate } from './wording';

export function DownloadInView({ view }: { view: Bounds | null }): ReactElement {
  const { maps, placeNamer } = useLogbook();
  const dialogs = useDialogs();
  const format = useFormat();
  const cells = useMemo(() => (view && countCellsIn(view) <= MOST_CELLS ? cellsIn(view) : null), [view]);
  const estimate = useEstimate(cells);
  const download = useAction(async () => {
    if (!view || !cells) return;
    const [towns, size] = await Promise.all([placeNamer.largestWithin(view, 1), maps.estimate(cells)]);
    await dialogs.prompt({
      title: i18n.t('Download this area'),
      message:
        size.parts > 1
          ? i18n.t(
              '{size}. The map provider allows about 50 MB at a time, so you start each part yourself.',
              { size: wordEstimate(size, format) },
            )
          : wordEstimate(size, format),
      label: i18n.t('Name'),
      initialValue: towns.at(0)?.name ?? i18n.t('My area'),
      confirmLabel: i18n.t('Download'),
      validate: whyNotAName,
      save: (name) => maps.download({ name, cells }),
    });
  });

  return (
    <>
      <Text variant="footnote" color="secondary" align="center">
        {!cells
          ? i18n.t('Zoom in to choose an area')
          : estimate
            ? wordEstimate(estimate, format)
            : i18n.t('Estimating its size')}
      </Text>
      <Button
        label={i18n.t('Download area in view')}
        icon={Download}
        disabled={!cells}
        onPress={download.run}
      />
    </>
  );
}
