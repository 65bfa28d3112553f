import { lineBetween, positionAlong } from '@bike/core/digest/route-line';
import type { RouteLine } from '@bike/core/digest/route-line';
import { boundsOf } from '@bike/core/geo/bounds';
import { keptBy } from '@bike/core/repair/selection';
import type { Selection } from '@bike/core/repair/selection';
import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import type { ReactElement } from 'react';
import { MapView } from '../../map/MapView';
import { exactPathsOf } from '../../map/paths';
import { RiderDot } from '../../map/pins';
import { useLineStyle } from '../../map/use-line-style';
import { useTheme } from '../../ui/theme';

const HANDLE = <RiderDot />;

/** What stays in the rider's line, over the whole trip in grey, with a dot for each handle. */
export function SelectionMap({ line, selection }: { line: RouteLine; selection: Selection }): ReactElement {
  const style = useLineStyle();
  const { muted } = useTheme().colors;
  const whole = useMemo(() => exactPathsOf(line), [line]);
  const fit = useMemo(() => boundsOf(line), [line]);
  const kept = useMemo(
    () =>
      keptBy(selection, line.distancesM[line.length - 1]).flatMap(([fromM, toM]) =>
        exactPathsOf(lineBetween(line, fromM, toM)),
      ),
    [line, selection],
  );
  const handlesM = selection.tool === 'split' ? [selection.atM] : [selection.fromM, selection.toM];
  return (
    <MapView
      label={i18n.t('Map of the trip, with what is removed in grey')}
      fit={fit}
      lines={[
        { id: 'whole', paths: whole, color: muted, width: style.width, casing: false },
        { id: 'kept', paths: kept, ...style },
      ]}
      markers={handlesM.map((metres, i) => ({
        id: `handle-${i}`,
        position: positionAlong(line, metres),
        content: HANDLE,
      }))}
    />
  );
}
