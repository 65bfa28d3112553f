import type { Changes, Topic } from '@bike/logbook/changes';
import type { QueryClient, QueryFilters } from '@tanstack/react-query';

/** While thousands of trips arrive, screens refresh at this pace and not for each one. */
const REFRESH_INTERVAL_MS = 300;

const about = (topic: Topic): QueryFilters => ({
  predicate: ({ meta }) => (meta?.topics as Topic[] | undefined)?.includes(topic) ?? false,
});

/** Reads again what screens show when the logbook announces a change to it. Gives a function that stops. */
export function refreshOnChange(client: QueryClient, changes: Changes): () => void {
  const resting = new Map<Topic, { isDue: boolean; timer: ReturnType<typeof setTimeout> }>();

  function refresh(topic: Topic): void {
    const rest = resting.get(topic);
    if (rest) {
      rest.isDue = true;
      return;
    }
    const wake = (): void => {
      const isDue = resting.get(topic)?.isDue;
      resting.delete(topic);
      if (isDue) refresh(topic);
    };
    resting.set(topic, { isDue: false, timer: setTimeout(wake, REFRESH_INTERVAL_MS) });
    // Invalidating alone would let a first read that began before the change stand.
    void client.cancelQueries(about(topic)).then(() => client.invalidateQueries(about(topic)));
  }

  const unsubscribe = changes.subscribe((topic) => {
    void client.invalidateQueries({ ...about(topic), refetchType: 'none' });
    refresh(topic);
  });
  return () => {
    unsubscribe();
    resting.forEach(({ timer }) => clearTimeout(timer));
  };
}

/** Forgets an outdated result once no screen shows it, so that none opens on it. Gives a function that stops. */
export function forgetOutdated(client: QueryClient): () => void {
  const cache = client.getQueryCache();
  return cache.subscribe(({ type, query }) => {
    if (type !== 'removed' && query.state.isInvalidated && query.getObserversCount() === 0)
      cache.remove(query);
  });
}
