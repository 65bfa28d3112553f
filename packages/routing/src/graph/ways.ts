import { VectorTile } from '@mapbox/vector-tile';
import type { VectorTileFeature } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import { EXTENT } from '../tiles.ts';

const WAY_KINDS = [
  'trunk',
  'primary',
  'secondary',
  'tertiary',
  'minor',
  'service',
  'track',
  'cycleway',
  'path',
  'footway',
  'steps',
] as const;
export type WayKind = (typeof WAY_KINDS)[number];
const SURFACES = ['unknown', 'paved', 'unpaved'] as const;
export type Surface = (typeof SURFACES)[number];

export interface WayTraits {
  readonly kind: WayKind;
  readonly surface: Surface;
  /** 1 along its points, -1 against them. */
  readonly oneWay: 0 | 1 | -1;
  /** The bike must be walked. */
  readonly isWalk: boolean;
  /** A bridge or a tunnel, whose height is not the ground's. */
  readonly isOffGround: boolean;
}

/** Points as x, y pairs in tile units. They reach a little beyond the tile. */
export interface Line {
  readonly points: readonly number[];
}

export interface Way extends Line, WayTraits {
  /** Ways that cross meet only on one level. */
  readonly level: string;
}

export interface NamedLine extends Line {
  readonly name: string;
}

const ALLOWED = ['yes', 'designated', 'permissive', 'official'];
const PATH_KINDS: Partial<Record<string, WayKind>> = {
  cycleway: 'cycleway',
  footway: 'footway',
  pedestrian: 'footway',
  steps: 'steps',
  path: 'path',
  bridleway: 'footway',
};

type Tags = VectorTileFeature['properties'];

/** The ways of a tile on which a bicycle may be ridden or walked, and its street names. Throws on a damaged tile. */
export function readWays(bytes: Uint8Array): { ways: Iterable<Way>; names: Iterable<NamedLine> } {
  const { layers } = new VectorTile(new PbfReader(bytes));
  function* read<Traits>(name: string, traitsOf: (tags: Tags) => Traits | null): Iterable<Traits & Line> {
    const layer = layers[name];
    for (let i = 0; i < (layer?.length ?? 0); i++) {
      const feature = layer.feature(i);
      const traits = feature.type === 2 && traitsOf(feature.properties);
      if (!traits) continue;
      const scale = EXTENT / feature.extent;
      for (const line of feature.loadGeometry()) {
        const points: number[] = [];
        for (const { x, y } of line) points.push(Math.round(x * scale), Math.round(y * scale));
        if (line.length > 1) yield { ...traits, points };
      }
    }
  }
  return {
    ways: read('transportation', traitsOfWay),
    names: read('transportation_name', (tags) => {
      const name = tags.name ?? tags['name:latin'] ?? tags.ref;
      return name ? { name: String(name) } : null;
    }),
  };
}

function traitsOfWay(tags: Tags): Omit<Way, 'points'> | null {
  const { bicycle, brunnel } = tags;
  const listed =
    tags.class === 'path'
      ? PATH_KINDS[String(tags.subclass ?? 'path')]
      : WAY_KINDS.find((kind) => kind === tags.class);
  const isAllowed = ALLOWED.includes(String(bicycle));
  if (!listed || tags.indoor || (tags.access === 'no' && !isAllowed)) return null;
  const isForFeet = listed === 'footway' || listed === 'path' || listed === 'steps';
  // Where cycling is forbidden on a road, or left to a path beside it, there is no walking on it either.
  const isBarred = bicycle === 'no' || bicycle === 'private' || bicycle === 'use_sidepath';
  if (isBarred && (!isForFeet || tags.foot === 'no')) return null;
  const isOffGround = brunnel === 'bridge' || brunnel === 'tunnel';
  return {
    kind: isForFeet && listed !== 'steps' && bicycle === 'designated' ? 'cycleway' : listed,
    surface: SURFACES.find((surface) => surface === tags.surface) ?? 'unknown',
    oneWay: tags.oneway === 1 ? 1 : tags.oneway === -1 ? -1 : 0,
    isWalk: isBarred || bicycle === 'dismount' || listed === 'steps' || (listed === 'footway' && !isAllowed),
    isOffGround,
    level: `${isOffGround ? brunnel : ''}${tags.layer || ''}`,
  };
}
