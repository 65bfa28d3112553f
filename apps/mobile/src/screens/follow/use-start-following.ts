import { useNavigation } from '@react-navigation/native';
import { useAction } from '../../state/use-action';
import type { Action } from '../../state/use-action';
import { useLogbook } from '../../state/use-logbook';

/** Follows a trip, and opens Record. */
export function useStartFollowing(): Action<[tripId: string]> {
  const { follow } = useLogbook();
  const navigation = useNavigation();
  return useAction(async (tripId: string) => {
    await follow.start(tripId);
    navigation.navigate('Record', undefined, { pop: true });
  });
}
