import { explain } from '@bike/messages/explain';
import { i18n } from '@bike/messages/i18n';
import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Screen } from '../../ui/Screen';
import { ErrorState, Loading } from '../../ui/states';
import { RepairEditor } from './RepairEditor';

export function RepairScreen({ route }: StaticScreenProps<{ tripId: string }>): ReactElement {
  const { tripId } = route.params;
  const { data, error, refetch } = useLogbookQuery({
    key: ['repairable', tripId],
    topics: ['trips'],
    read: async ({ trips, digests, repair }) => ({
      original: await trips.whole(tripId),
      trip: await trips.get(tripId),
      digest: await digests.get(tripId),
      flaw: await repair.hint(tripId),
    }),
  });
  if (data) return <RepairEditor key={tripId} {...data} />;
  return (
    <Screen>
      {error ? (
        <ErrorState
          title={i18n.t('This trip cannot be repaired')}
          message={explain(error)}
          onRetry={() => void refetch()}
        />
      ) : (
        <Loading label={i18n.t('Opening the trip')} />
      )}
    </Screen>
  );
}
