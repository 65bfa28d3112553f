export interface Broadcast<News> {
  readonly announce: (news: News) => void;
  /** Gives a function that unsubscribes. */
  readonly subscribe: (listener: (news: News) => void) => () => void;
}

export function createBroadcast<News = void>(): Broadcast<News> {
  const listeners = new Set<(news: News) => void>();
  return {
    announce: (news) => listeners.forEach((listener) => listener(news)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
