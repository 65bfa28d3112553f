/** A feature whose code loads when it is first asked for. Ask at each use. */
export type OnDemand<Feature> = () => Promise<Feature>;

/** A failed load, as in a browser that is offline, is tried again the next time. */
export function onDemand<Feature>(load: () => Promise<Feature>): OnDemand<Feature> {
  let loading: Promise<Feature> | null = null;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = null;
      throw error;
    }));
}
