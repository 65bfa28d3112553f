import type { LatLon } from '@bike/core/geo/distance';

export type Turn =
  | 'left'
  | 'slight-left'
  | 'sharp-left'
  | 'right'
  | 'slight-right'
  | 'sharp-right'
  | 'keep-left'
  | 'keep-right'
  | 'straight'
  | 'u-turn';

/** `cross` is a cycleway or path that goes straight over a main road. */
export type Manoeuvre =
  { readonly kind: Turn | 'cross' } | { readonly kind: 'roundabout'; readonly exit: number };

export type NamedManoeuvre = Manoeuvre & { readonly street: string | null };

export type TurnCue = Manoeuvre &
  LatLon & {
    /** Along the route. */
    readonly atM: number;
    /** Of the street that is taken, or crossed. */
    readonly street: string | null;
    /** One that follows too closely for a cue of its own. */
    readonly then: NamedManoeuvre | null;
  };

/** `degrees` run clockwise from straight on. */
export function turnOf(degrees: number): Turn {
  const size = Math.abs(degrees);
  if (size < 20) return 'straight';
  if (size > 165) return 'u-turn';
  return `${size < 45 ? 'slight-' : size > 135 ? 'sharp-' : ''}${degrees < 0 ? 'left' : 'right'}`;
}
