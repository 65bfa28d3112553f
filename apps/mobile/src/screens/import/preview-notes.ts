import { isPlannedRoute } from '@bike/core/formats/pace-of-track';
import type { LeftOut, PointOrigin } from '@bike/core/formats/route-file';
import type { ImportPreview } from '@bike/logbook/import/preview';
import { i18n } from '@bike/messages/i18n';

const WHY_A_ROUTE: Record<Exclude<PointOrigin, 'workout'>, () => string> = {
  track: () => i18n.t('The track has no usable times.'),
  line: () => i18n.t('The file has a line without times.'),
  course: () => i18n.t('The file is a planned course.'),
  route: () => i18n.t('The file has no recorded track, so its planned route is used.'),
  waypoints: () => i18n.t('The file has no track and no route, so its waypoints are joined in order.'),
};

/** Null for a ride. */
export function routeNote({ file, draft, hasMadeUpTimes }: ImportPreview): string | null {
  if (draft.kind === 'ride' || file.origin === 'workout') return null;
  if (hasMadeUpTimes) {
    return i18n.t(
      'Its times look like a planner’s estimates. You can follow it, and it stays out of your totals and records.',
    );
  }
  if (!isPlannedRoute(file)) return i18n.t('You can follow it, and it stays out of your totals and records.');
  return i18n.t('{why} You can follow it, and it stays out of your totals and records.', {
    why: WHY_A_ROUTE[file.origin](),
  });
}

export function leftOutNotes({
  emptyPoints,
  otherSportPoints,
  waypoints,
  lines,
  polygons,
  links,
}: LeftOut): string[] {
  const notes: [number, string][] = [
    [
      emptyPoints,
      i18n.t('{emptyPoints, plural, one {# point} other {# points}} without a position', { emptyPoints }),
    ],
    [
      otherSportPoints,
      i18n.t('{otherSportPoints, plural, one {# point} other {# points}} of other sports', {
        otherSportPoints,
      }),
    ],
    [waypoints, i18n.t('{waypoints, plural, one {# waypoint} other {# waypoints}}', { waypoints })],
    [lines, i18n.t('{lines, plural, one {# line} other {# lines}} beside the recorded track', { lines })],
    [polygons, i18n.t('{polygons, plural, one {# polygon} other {# polygons}}', { polygons })],
    [links, i18n.t('{links, plural, one {# link} other {# links}} to other files', { links })],
  ];
  return notes.filter(([amount]) => amount > 0).map(([, note]) => note);
}
