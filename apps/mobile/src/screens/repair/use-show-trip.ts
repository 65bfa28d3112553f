import { StackActions, useNavigation } from '@react-navigation/native';

/** Puts a trip in the place of the one that it replaced, so that Back never leads to a deleted trip. */
export function useShowTrip(): (tripId: string) => void {
  const navigation = useNavigation();
  return (tripId) => navigation.dispatch(StackActions.popTo('TripDetail', { tripId }));
}
