import type { Derivation } from './derivation.ts';
import { digest } from './entries/digest.ts';
import { drive } from './entries/drive.ts';
import { figures, heightSource, thumbnail } from './entries/figures.ts';
import { heat, trace } from './entries/heat.ts';
import { hints } from './entries/hints.ts';
import { finish, towns } from './entries/places.ts';
import { reach } from './entries/reach.ts';
import { pauses, survey } from './entries/ride.ts';
import { route, splits } from './entries/route.ts';
import { squares } from './entries/squares.ts';
import { records, summary } from './entries/summary.ts';
import { training } from './entries/training.ts';

/** All that is computed from a track, each after what it needs. */
export const DERIVATIONS: readonly Derivation[] = [
  pauses,
  survey,
  figures,
  heightSource,
  thumbnail,
  drive,
  digest,
  trace,
  heat,
  squares,
  records,
  summary,
  route,
  splits,
  hints,
  finish,
  towns,
  reach,
  training,
];
