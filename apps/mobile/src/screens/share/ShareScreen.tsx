import { useIsFocused } from '@react-navigation/native';
import type { StaticScreenProps } from '@react-navigation/native';
import { useState } from 'react';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { QueryFallback } from '../../ui/QueryFallback';
import type { Shown } from './DoorRows';
import { ShareEditor } from './ShareEditor';

export function ShareScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  // Another trip starts with its ends and stays hidden again.
  return <TripShare key={route.params.tripId} tripId={route.params.tripId} />;
}

function TripShare({ tripId }: { tripId: string }): ReactElement {
  const [shown, setShown] = useState<Shown>({ ends: false, stayIds: [] });
  const query = useLogbookQuery({
    key: ['share', tripId, shown],
    topics: ['trips', 'settings'],
    read: ({ sharing }) => sharing.preview(tripId, shown.ends, shown.stayIds),
    // Under Hidden areas, a preview would at once make again the area that the rider has just removed.
    enabled: useIsFocused(),
    keepPrevious: true,
  });
  if (!query.data || query.isError) return <QueryFallback query={query} />;
  const isCurrent = !query.isPlaceholderData && !query.isStale;
  return <ShareEditor {...{ tripId, isCurrent, shown }} preview={query.data} onShow={setShown} />;
}
