import { StackActions, useNavigation } from '@react-navigation/native';

/** Goes back to Trip Detail and shows this trip there, so that Back never leads to one that was replaced. */
export function useShowTrip(): (tripId: string) => void {
  const navigation = useNavigation();
  return (tripId) => navigation.dispatch(StackActions.popTo('TripDetail', { tripId }));
}
