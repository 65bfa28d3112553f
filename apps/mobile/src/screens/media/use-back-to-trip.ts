import { useNavigation } from '@react-navigation/native';
import { useShowTrip } from '../../navigation/use-show-trip';

/** Also works after a reload, when Trip Detail is not underneath. Does nothing once the rider has left. */
export function useBackToTrip(tripId: string): () => void {
  const navigation = useNavigation();
  const showTrip = useShowTrip();
  return () => {
    if (navigation.isFocused()) showTrip(tripId);
  };
}
