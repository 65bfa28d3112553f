import type { Part } from '@bike/logbook/garage/shelves';
import { useLogbookQuery } from '../../state/use-logbook-query';

export function useDueParts(): Part[] {
  const { data = [] } = useLogbookQuery({
    key: ['dueParts', new Date().toDateString()],
    topics: ['trips', 'settings'],
    read: async (logbook) => (logbook.reminders.hasParts() ? (await logbook.garage()).partsInUse() : []),
  });
  return data.filter(({ isDue }) => isDue).map(({ part }) => part);
}
