import type { LeftOut, PointOrigin } from '@bike/core/formats/route-file';
import type { ImportPreview } from '@bike/logbook/import/preview';

type Count = (count: number, noun: string) => string;

const WHY_A_ROUTE: Record<PointOrigin, string> = {
  track: 'The track has no times.',
  line: 'The file has a line without times.',
  course: 'The file is a planned course.',
  route: 'The file has no recorded track, so its planned route is used.',
  waypoints: 'The file has no track and no route, so its waypoints are joined in order.',
};

/** Null for a ride. */
export function routeNote({ file, draft }: ImportPreview): string | null {
  if (draft.kind === 'ride') return null;
  return `${WHY_A_ROUTE[file.origin]} You can follow it, and it stays out of your totals and records.`;
}

export function leftOutNotes(
  { emptyPoints, waypoints, lines, polygons, links }: LeftOut,
  count: Count,
): string[] {
  const notes: [number, string][] = [
    [emptyPoints, `${count(emptyPoints, 'point')} without a position`],
    [waypoints, count(waypoints, 'waypoint')],
    [lines, `${count(lines, 'line')} beside the recorded track`],
    [polygons, count(polygons, 'polygon')],
    [links, `${count(links, 'link')} to other files`],
  ];
  return notes.filter(([amount]) => amount > 0).map(([, note]) => note);
}
