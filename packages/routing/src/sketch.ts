import type { LatLon } from '@bike/core/geo/distance';
import { reverseTrack, sliceTrack } from '@bike/core/track/edit';
import type { Measured } from '@bike/core/track/survey';
import { positionOf } from '@bike/core/track/track';
import type { Track } from '@bike/core/track/track';
import type { ProfileName } from './profiles.ts';

/** How a point leads to the next. An edit makes new ones only where it touches, so the others keep their ways. */
export type Link = { readonly kind: 'routed' | 'straight' } | { readonly kind: 'kept'; readonly line: Track };

/** What a rider has drawn in the planner. A closed loop's last point is its first. */
export interface Sketch {
  readonly points: readonly LatLon[];
  readonly links: readonly Link[];
  readonly profile: ProfileName;
}

/** An opened line gets a point this often, which is about how much of it one drag plans anew. */
const KEPT_LINK = { usualM: 3_000, fewest: 4, most: 24 };

export const emptySketch = (profile: ProfileName): Sketch => ({ points: [], links: [], profile });

export const isLoop = ({ points }: Sketch): boolean => points.length > 2 && points[0] === points.at(-1);

const afresh = (link: Link): Link => ({ kind: link.kind === 'straight' ? 'straight' : 'routed' });

/** A sketch that runs along a line until it is edited. */
export function sketchAlong({ track, distancesM }: Measured, profile: ProfileName): Sketch {
  const totalM = distancesM[track.length - 1];
  const count = Math.min(Math.max(Math.round(totalM / KEPT_LINK.usualM), KEPT_LINK.fewest), KEPT_LINK.most);
  const between = Array.from({ length: count }, (_, i) =>
    distancesM.findIndex((atM) => atM >= (totalM * i) / count),
  );
  const indices = [...new Set([...between, track.length - 1])];
  const points = indices.map((index) => positionOf(track, index));
  const links = indices
    .slice(1)
    .map((end, i): Link => ({ kind: 'kept', line: sliceTrack(track, { start: indices[i], end: end + 1 }) }));
  const [first, last] = [points[0], points[points.length - 1]];
  if (first.lat === last.lat && first.lon === last.lon) points[points.length - 1] = first;
  return { points, links, profile };
}

export function addPoint(sketch: Sketch, position: LatLon, kind: 'routed' | 'straight'): Sketch {
  const links = sketch.points.length === 0 ? [] : [...sketch.links, { kind }];
  return { ...sketch, points: [...sketch.points, position], links };
}

export function closeLoop(sketch: Sketch, kind: 'routed' | 'straight'): Sketch {
  return sketch.points.length < 2 || isLoop(sketch) ? sketch : addPoint(sketch, sketch.points[0], kind);
}

export function movePoint(sketch: Sketch, index: number, position: LatLon): Sketch {
  const isMoved = (i: number): boolean => sketch.points[i] === sketch.points[index];
  return {
    ...sketch,
    points: sketch.points.map((point, i) => (isMoved(i) ? position : point)),
    links: sketch.links.map((link, i) => (isMoved(i) || isMoved(i + 1) ? afresh(link) : link)),
  };
}

/** Leads a link through one more point. */
export function insertPoint(sketch: Sketch, link: number, position: LatLon): Sketch {
  const { points, links } = sketch;
  return {
    ...sketch,
    points: [...points.slice(0, link + 1), position, ...points.slice(link + 1)],
    links: links.flatMap((each, i) => (i === link ? [afresh(each), afresh(each)] : [each])),
  };
}

/** A loop that loses its start begins and ends at its next point. */
export function removePoint(sketch: Sketch, index: number): Sketch {
  if (isLoop(sketch) && (index === 0 || index === sketch.links.length)) {
    const rest = { ...sketch, points: sketch.points.slice(1, -1), links: sketch.links.slice(1, -1) };
    return closeLoop(rest, 'routed');
  }
  const points = sketch.points.filter((_, i) => i !== index);
  if (points.length === 2 && points[0] === points[1]) return { ...sketch, points: [points[0]], links: [] };
  const isEnd = index === 0 || index === points.length;
  const links = sketch.links.flatMap((link, i): Link[] => {
    if (i === index - 1 && !isEnd) return [{ kind: 'routed' }];
    return i === index - 1 || i === index ? [] : [link];
  });
  return { ...sketch, points, links };
}

export function setLink(sketch: Sketch, index: number, kind: 'routed' | 'straight'): Sketch {
  return { ...sketch, links: sketch.links.map((link, i) => (i === index ? { kind } : link)) };
}

/** Routed links are planned anew, since one-way streets and roundabouts are not the same backwards. */
export function reverse(sketch: Sketch): Sketch {
  return {
    ...sketch,
    points: [...sketch.points].reverse(),
    links: sketch.links
      .map((link): Link =>
        link.kind === 'kept' ? { kind: 'kept', line: reverseTrack(link.line) } : afresh(link),
      )
      .reverse(),
  };
}

export function withProfile(sketch: Sketch, profile: ProfileName): Sketch {
  return {
    ...sketch,
    profile,
    links: sketch.links.map((link) => (link.kind === 'routed' ? afresh(link) : link)),
  };
}
