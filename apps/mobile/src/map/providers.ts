import type { SettingValues } from '@bike/logbook/settings/values';
import { i18n } from '@bike/messages/i18n';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export type ProviderId = NonNullable<SettingValues['mapProvider']>;

export interface MapProvider {
  readonly id: ProviderId;
  readonly label: () => string;
  /** Only MapLibre's providers have this. For a URL that is left out, the app's own style is drawn. */
  readonly styleUrls?: { readonly light?: string; readonly dark?: string };
}

const APPLE: MapProvider = { id: 'apple', label: () => i18n.t('Apple Maps') };
const GOOGLE: MapProvider = { id: 'google', label: () => i18n.t('Google Maps') };
const OPENFREEMAP: MapProvider = {
  id: 'openfreemap',
  label: () => 'OpenFreeMap',
  styleUrls: {
    light: process.env.EXPO_PUBLIC_OPENFREEMAP_STYLE,
    dark: process.env.EXPO_PUBLIC_OPENFREEMAP_STYLE_DARK,
  },
};
const VERSATILES: MapProvider = {
  id: 'versatiles',
  label: () => 'VersaTiles',
  styleUrls: {
    light:
      process.env.EXPO_PUBLIC_VERSATILES_STYLE ??
      'https://tiles.versatiles.org/assets/styles/colorful/style.json',
    dark:
      process.env.EXPO_PUBLIC_VERSATILES_STYLE_DARK ??
      'https://tiles.versatiles.org/assets/styles/eclipse/style.json',
  },
};

/** The default comes first. Google's map crashes without a key. */
export function providersFor(os: typeof Platform.OS, hasGoogleMapsKey: boolean): MapProvider[] {
  return [
    ...(os === 'ios' ? [APPLE] : []),
    ...(os !== 'web' && hasGoogleMapsKey ? [GOOGLE] : []),
    OPENFREEMAP,
    VERSATILES,
  ];
}

const availableProviders: readonly MapProvider[] = providersFor(
  Platform.OS,
  Constants.expoConfig?.extra?.hasGoogleMapsKey === true,
);

export function providerOptions(): { value: ProviderId; label: string }[] {
  return availableProviders.map(({ id, label }) => ({ value: id, label: label() }));
}

/** A setting restored from another phone may name a provider that this build lacks. */
export function resolveProvider(setting: ProviderId | null): MapProvider {
  return availableProviders.find(({ id }) => id === setting) ?? availableProviders[0];
}
