import { climbAhead } from '@bike/core/dashboard/climb-ahead';
import type { ClimbAhead } from '@bike/core/dashboard/climb-ahead';
import type { Profile } from '@bike/core/digest/profile';
import { elevationAhead } from '@bike/core/follow/direction';
import { findClimbs } from '@bike/core/terrain/climbs';
import { usableFields } from '@bike/logbook/dashboard/fields';
import type { FieldId } from '@bike/logbook/dashboard/fields';
import { PRESETS } from '@bike/logbook/dashboard/pages';
import type { LiveRide } from '@bike/logbook/recording/live-ride';
import { useMemo, useState } from 'react';
import { useFollowedDigest } from '../../follow/use-followed-digest';
import { useFollowing } from '../../follow/use-following';
import { useDirections } from '../../guidance/use-directions';
import { useMetNeeds, usePages } from './use-pages';

export type ClimbInView = ClimbAhead & { readonly profile: Profile };

export type ShownPage = { readonly id: string; readonly hasMap: boolean } & (
  { readonly fields: readonly FieldId[]; readonly climb?: undefined } | { readonly climb: ClimbInView }
);

export interface Paging {
  readonly page: ShownPage;
  readonly index: number;
  readonly count: number;
  /** Goes round at both ends. */
  readonly turn: (by: -1 | 1) => void;
}

const CLIMB_PAGE = 'on-a-climb';

function useClimb(isRiding: boolean): ClimbInView | null {
  const following = useFollowing();
  const [digest, direction] = [useFollowedDigest(following?.tripId), following?.direction];
  const route = useMemo(() => {
    const profile = digest && direction && elevationAhead(digest.profile, direction);
    return profile && { profile, climbs: findClimbs(profile) };
  }, [digest, direction]);
  const isOnRoute = following?.phase === 'on-route' && !following.isWrongWay && !following.isCatchingUp;
  const ahead = isRiding && isOnRoute && route && climbAhead(route.profile, route.climbs, following.doneM);
  return ahead ? { ...ahead, profile: route.profile } : null;
}

/** The page in view. Each climb brings its own to the front once, and at its top gives the rider's back. */
export function useShownPage(ride: LiveRide | null): Paging {
  const [arranged] = usePages();
  const [following, homeward] = [useFollowing(), useDirections('homeward')];
  const needs = useMetNeeds({
    places: !ride?.isIndoor,
    route: following !== null || homeward !== null,
    ghost: following?.hasGhost ?? false,
  });
  const climb = useClimb(ride !== null);
  const [chosenId, choose] = useState<string | null>(null);
  const [leftClimb, leaveClimb] = useState<ClimbAhead['climb'] | null>(null);

  const usable = arranged
    .map(({ id, hasMap, fields }) => ({ id, hasMap, fields: usableFields(fields, needs) }))
    .filter(({ fields }) => fields.length > 0);
  const own =
    usable.length > 0
      ? usable
      : [{ id: '', hasMap: true, fields: usableFields(PRESETS.standard.fields, needs) }];
  const pages: ShownPage[] = climb ? [...own, { id: CLIMB_PAGE, hasMap: true, climb }] : own;
  const shownId = climb && climb.climb !== leftClimb ? CLIMB_PAGE : chosenId;
  const index = Math.max(
    pages.findIndex(({ id }) => id === shownId),
    0,
  );
  return {
    ...{ page: pages[index], index, count: pages.length },
    turn(by) {
      const next = pages[(index + by + pages.length) % pages.length];
      leaveClimb(next.climb ? null : (climb?.climb ?? null));
      if (!next.climb) choose(next.id);
    },
  };
}
