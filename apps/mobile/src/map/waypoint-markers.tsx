import type { Waypoint } from '@bike/core/track/marks';
import { i18n } from '@bike/messages/i18n';
import { showToast } from '../ui/toast';
import { clustered } from './cluster';
import type { MarkerSource } from './model';
import { WaypointPin } from './pins';

const CLUSTER_RADIUS_PT = 36;

/** A press says what a waypoint is. Those that crowd share a pin, which a press zooms in on. */
export function waypointMarkers(waypoints: readonly Waypoint[]): MarkerSource {
  const markersIn = clustered(waypoints, CLUSTER_RADIUS_PT, (members, zoomToSplit) => {
    const [{ name, kind, note }] = members;
    const title = name || kind || i18n.t('Waypoint');
    const label =
      members.length > 1 ? i18n.t('{title} and {count} more', { title, count: members.length - 1 }) : title;
    return {
      label,
      content: <WaypointPin />,
      onPress: () => showToast(note && note !== name ? `${label}: ${note}` : label),
      zoomOnPress: zoomToSplit ?? undefined,
    };
  });
  return (viewport) => markersIn(viewport).map((marker) => ({ ...marker, id: `waypoint-${marker.id}` }));
}
