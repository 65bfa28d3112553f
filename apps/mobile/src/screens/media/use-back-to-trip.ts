import { StackActions, useNavigation } from '@react-navigation/native';

/** Also works after a reload, when Trip Detail is not underneath. Does nothing once the rider has left. */
export function useBackToTrip(tripId: string): () => void {
  const navigation = useNavigation();
  return () => {
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('TripDetail', { tripId }));
  };
}
