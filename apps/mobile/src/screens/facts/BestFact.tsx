import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactElement } from 'react';
import { useLogbookQuery } from '../../state/use-logbook-query';
import { Banner } from '../../ui/Banner';
import { useFormat } from '../../ui/use-format';
import { wordFact } from './wording';

/** Greets a ride that has just been saved. */
export function BestFact({ tripId }: { tripId: string }): ReactElement | null {
  const format = useFormat();
  const [isDismissed, setDismissed] = useState(false);
  const { data: fact } = useLogbookQuery({
    key: ['best-fact', tripId],
    topics: ['trips'],
    read: async ({ facts }) => (await facts()).bestOf(tripId),
  });
  if (!fact || isDismissed) return null;
  return (
    <Banner
      testID="best-fact"
      tone="accent"
      icon={Sparkles}
      title={wordFact(fact, format)}
      onDismiss={() => setDismissed(true)}
    />
  );
}
