import { MINUTE_MS } from '@bike/core/time/durations';
import { useQuery } from '@tanstack/react-query';
import { readBattery } from '../../platform/battery';
import type { Battery } from '../../platform/battery';

export function useBattery(): Battery | null {
  const { data } = useQuery({
    queryKey: ['battery'],
    queryFn: readBattery,
    staleTime: 0,
    refetchInterval: MINUTE_MS,
  });
  return data ?? null;
}
