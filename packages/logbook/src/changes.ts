/** A name for data that screens show, such as 'trips', 'settings' or 'media'. Each feature names its own. */
export type Topic = string;

export interface Changes {
  announce(topic: Topic): void;
  /** Gives a function that unsubscribes. */
  subscribe(listener: (topic: Topic) => void): () => void;
}

export function createChanges(): Changes {
  const listeners = new Set<(topic: Topic) => void>();
  return {
    announce: (topic) => listeners.forEach((listener) => listener(topic)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
