import type { SharePreview } from '@bike/logbook/sharing/shared-ride';
import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { useLineStyle } from '../../map/use-line-style';
import { useAreaCircles } from '../hidden-areas/use-area-circles';

export function StagesMap({ stages }: { stages: readonly { preview: SharePreview }[] }): ReactElement {
  const style = useLineStyle();
  const paths = useMemo(
    () => stages.flatMap(({ preview: { ride } }) => (ride ? exactPathsOf(ride.outline) : [])),
    [stages],
  );
  const lines = useMemo(() => [{ id: 'shared', paths, ...style }], [paths, style]);
  const areas = useMemo(
    () => [
      ...new Map(stages.flatMap(({ preview }) => preview.areas).map((area) => [area.id, area])).values(),
    ],
    [stages],
  );
  return <MapView label={i18n.t('Map of what is shared')} lines={lines} circles={useAreaCircles(areas)} />;
}
