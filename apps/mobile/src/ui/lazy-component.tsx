import { lazy, type ComponentType, type ReactElement } from 'react';

const failedLoads = new Set<() => void>();

/** Like React's `lazy`, which would repeat a failure, such as a download while offline, for good. */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
): (props: Props) => ReactElement {
  const attempt = (): ComponentType<Props> =>
    lazy(async () => {
      try {
        return { default: await load() };
      } catch (error) {
        failedLoads.add(() => (Loaded = attempt()));
        throw error;
      }
    });
  let Loaded = attempt();
  return (props) => <Loaded {...props} />;
}

/** For an error boundary's `onError`. Any sooner, and React would load again and again without showing the error. */
export function forgetFailedLoads(): void {
  failedLoads.forEach((forget) => forget());
  failedLoads.clear();
}
