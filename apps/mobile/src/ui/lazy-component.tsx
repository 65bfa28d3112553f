import { useEffect, useState, type ComponentType, type ReactElement, type ReactNode } from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { Loading } from './states';

/**
 * Loads a component on first use, inside an `ErrorBoundary`. React's own `lazy` keeps a fallback up for 300 ms however
 * soon the code is there, and would repeat a failure, such as a download while offline, for good.
 */
export function lazyComponent<Props extends object>(
  load: () => Promise<ComponentType<Props>>,
  placeholder: ReactNode = <Loading />,
): (props: Props) => ReactElement {
  let loaded: ComponentType<Props> | undefined;
  async function loadAndKeep(): Promise<ComponentType<Props>> {
    return (loaded = await load());
  }
  return function Lazy(props) {
    const [Loaded, setLoaded] = useState(() => loaded);
    const { showBoundary } = useErrorBoundary();
    useEffect(() => {
      if (!Loaded) loadAndKeep().then((component) => setLoaded(() => component), showBoundary);
    }, [Loaded, showBoundary]);
    return Loaded ? <Loaded {...props} /> : <>{placeholder}</>;
  };
}
