import { i18n } from '@bike/messages/i18n';
import { createStaticNavigation, DarkTheme, DefaultTheme } from '@react-navigation/native';
import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';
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
  return (
    <StaticNavigation
      theme={theme}
      linking={linking}
      documentTitle={{
        formatter: (options) => (options?.title ? `${String(options.title)} · ${appName()}` : appName()),
      }}
    />
  );
}
