import { i18n } from '@bike/messages/i18n';
import {
  createStaticNavigation,
  DarkTheme,
  DefaultTheme,
  useNavigationContainerRef,
} from '@react-navigation/native';
import type { NavigationState, Theme } from '@react-navigation/native';
import { useEffect, useMemo, useState } from 'react';
import type { ReactElement } from 'react';
import { useTheme } from '../ui/theme';
import { RootStack } from './RootStack';

const appName = (): string => i18n.t('Bike Trip Recorder');
const StaticNavigation = createStaticNavigation(RootStack);

// Trips lies under whatever a link opens, so that there is always a way back.
const linking = { enabled: true, prefixes: ['biketrips://'], config: { initialRouteName: 'Trips' as const } };

export function Navigation(): ReactElement {
  const { dark, colors } = useTheme();
  const theme = useMemo<Theme>(() => {
    const base = dark ? DarkTheme : DefaultTheme;
    const { accent: primary, background, text, separator: border } = colors;
    return { ...base, colors: { ...base.colors, primary, background, card: background, text, border } };
  }, [dark, colors]);
  // Screens read their words as they render, so another language mounts them anew, where the rider was.
  const container = useNavigationContainerRef();
  const [mount, setMount] = useState<{ count: number; state?: NavigationState }>({ count: 0 });
  useEffect(
    () => i18n.on('change', () => setMount({ count: mount.count + 1, state: container.getRootState() })),
    [container, mount],
  );
  return (
    <StaticNavigation
      key={mount.count}
      ref={container}
      initialState={mount.state}
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => (options?.title ? `${String(options.title)} · ${appName()}` : appName()),
      }}
    />
  );
}
