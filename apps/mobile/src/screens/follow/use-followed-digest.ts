import type { Digest } from '@bike/core/digest/digest';
import { useLogbookQuery } from '../../state/use-logbook-query';

/** The line and profile of the followed trip, if there is one. */
export function useFollowedDigest(tripId: string | undefined): Digest | null {
  const { data } = useLogbookQuery({
    key: ['followed-digest', tripId],
    topics: [],
    read: async ({ digests }) => {
      if (tripId === undefined) return null;
      const digest = await digests.get(tripId);
      // Record shows the map close up, where a long trip's digest would cut corners.
      return digest.line.errorM > 0 ? { ...digest, line: await digests.fineLine(tripId) } : digest;
    },
  });
  return data ?? null;
}
