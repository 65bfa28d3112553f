import { i18n } from '@bike/messages/i18n';
import { useMemo } from 'react';
import { useMapColors } from '../../map/colors';
import type { MapLine, MapMarker } from '../../map/model';
import { exactPathsOf, pathsOf } from '../../map/paths';
import { endMarkers, GhostDot } from '../../map/pins';
import { useFollowedLineStyle } from '../../map/use-line-style';
import { useDirections } from '../guidance/use-directions';
import { useFollowedDigest } from './use-followed-digest';
import { useFollowing } from './use-following';

const GHOST = <GhostDot />;

/** The followed trip in grey, with its ends, its ghost and any way back. The lines go underneath the rider's own. */
export function useFollowLayers(): { lines: MapLine[]; markers: MapMarker[] } {
  const following = useFollowing();
  const digest = useFollowedDigest(following?.tripId);
  const style = useFollowedLineStyle();
  const isReversed = following?.direction === 'reverse';
  const paths = useMemo(() => {
    const forward = digest ? exactPathsOf(digest.line) : [];
    return isReversed ? forward.map((path) => path.reverse()).reverse() : forward;
  }, [digest, isReversed]);
  const detour = useDirections('detour');
  const { rider } = useMapColors();
  const lines = useMemo(
    () => [
      ...(paths.length > 0 ? [{ id: 'followed', paths, ...style }] : []),
      ...(detour
        ? [{ id: 'detour', paths: pathsOf(detour), color: rider, width: style.width / 2, dashed: true }]
        : []),
    ],
    [paths, style, detour, rider],
  );
  const ends = useMemo(() => endMarkers(paths), [paths]);
  const ghost = following?.isCatchingUp ? null : following?.ghost;
  return {
    lines,
    markers: ghost
      ? [...ends, { id: 'ghost', position: ghost, label: i18n.t('Ghost'), content: GHOST }]
      : ends,
  };
}
