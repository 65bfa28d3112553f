import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useDetailsWidth } from '../../ui/MapLayout';
import { useFollowing } from '../follow/use-following';
import { useDirections } from '../guidance/use-directions';

/** Under this height, all the figures of a rider who is being led would leave only a strip of map. */
const ROOMY_HEIGHT = 760;

/** Whether a ride's map takes the room of most figures. Until the rider chooses, it does where it must. */
export function useLargeMap(
  isRiding: boolean,
  isClimbing: boolean,
): [isLarge: boolean, setLarge: (isLarge: boolean) => void] {
  const [chosen, choose] = useState<boolean | null>(null);
  const isLed = [useFollowing(), useDirections('homeward')].some(Boolean);
  const isShort = useWindowDimensions().height < ROOMY_HEIGHT;
  const isLarge = useDetailsWidth() === null && isRiding && (chosen ?? (isLed && isShort && !isClimbing));
  return [isLarge, choose];
}
