import type { Positions } from '@bike/core/geo/positions';
import { cellsAlong, type Cell } from '@bike/core/tiles/cells';
import { i18n } from '@bike/messages/i18n';
import { useNavigation } from '@react-navigation/native';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Download from 'lucide-react-native/icons/download';
import { useMemo, type ReactElement } from 'react';
import { useCoverage } from '../../map/downloaded/use-coverage';
import { useAction } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';
import { Row } from '../../ui/Row';
import { Section } from '../../ui/Section';
import { useFormat } from '../../ui/use-format';
import { AreaProgress } from './AreaProgress';
import { useAreas, useEstimate } from './use-maps';
import { wordEstimate } from './wording';

const areSame = (a: readonly Cell[], b: readonly Cell[]): boolean =>
  a.length === b.length && a.every((cell, i) => cell === b[i]);

/** Whether a line is covered by offline maps, and the one tap that covers it. Memoise the line. */
export function TripMapSection({ name, line }: { name: string; line: Positions }): ReactElement {
  const navigation = useNavigation();
  const coverage = useCoverage();
  const cells = useMemo(() => cellsAlong(line), [line]);
  const share = useMemo(() => coverage.shareOfLine(line), [coverage, line]);
  const area = useAreas().find((each) => areSame(each.cells, cells));
  const openArea = (): void => navigation.navigate('OfflineMaps', area && { areaId: area.id });

  return (
    <Section>
      {area && area.state !== 'complete' ? (
        <>
          <Row icon={Download} title={i18n.t('Offline map')} chevron onPress={openArea} />
          <AreaProgress area={area} />
        </>
      ) : area || share === 1 ? (
        <Row
          icon={CircleCheck}
          title={i18n.t('Map downloaded')}
          subtitle={i18n.t('The whole way shows without a signal')}
          chevron
          onPress={openArea}
        />
      ) : (
        <DownloadRow name={name} cells={cells} share={share} />
      )}
    </Section>
  );
}

function DownloadRow({ name, cells, share }: { name: string; cells: Cell[]; share: number }): ReactElement {
  const { maps } = useLogbook();
  const format = useFormat();
  const estimate = useEstimate(cells);
  const download = useAction(() => maps.download({ name, cells }));
  const covered =
    share > 0
      ? i18n.t('{share} of the way is covered', { share: format.percent(Math.min(share, 0.99)) })
      : i18n.t('Not covered offline');
  return (
    <Row
      icon={Download}
      title={i18n.t('Download map')}
      subtitle={
        estimate ? i18n.t('{covered} · {size}', { covered, size: wordEstimate(estimate, format) }) : covered
      }
      busy={download.isBusy}
      onPress={download.run}
    />
  );
}
