import { useQuery } from '@tanstack/react-query';
import type { StaticScreenProps } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import type { ReactElement } from 'react';
import { useLogbook } from '../../state/use-logbook';
import { QueryFallback } from '../../ui/QueryFallback';
import { Screen } from '../../ui/Screen';
import { PlanEditor } from './PlanEditor';

export function PlannerScreen({ route }: StaticScreenProps<{ tripId?: string } | undefined>): ReactElement {
  const { routes } = useLogbook();
  const tripId = route.params?.tripId;
  const query = useQuery({
    queryKey: ['planner', useId(), tripId],
    queryFn: () => routes.openPlanner(tripId),
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
  const planner = query.data;
  useEffect(() => () => planner?.close(), [planner]);
  return planner ? (
    <PlanEditor planner={planner} />
  ) : (
    <Screen>
      <QueryFallback query={query} />
    </Screen>
  );
}
