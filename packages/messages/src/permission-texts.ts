import type { I18n } from './i18n.ts';

/** Why iOS asks for each permission, by its key in InfoPlist.strings. */
export const permissionTexts = (i18n: I18n): Record<string, string> => ({
  NSMotionUsageDescription: i18n.t('The barometer measures how much you climb, far better than GPS can.'),
  NSLocalNetworkUsageDescription: i18n.t('Your trips can be backed up to a server on your own network.'),
  NSCameraUsageDescription: i18n.t(
    'The app never opens the camera. It attaches photos and videos that you have taken.',
  ),
  NSLocationWhenInUseUsageDescription: i18n.t('Your location draws your route and measures your ride.'),
  NSLocationAlwaysAndWhenInUseUsageDescription: i18n.t(
    'Choose Always so that your ride keeps recording while the screen is locked or you use another app.',
  ),
  ExpoLocationFullAccuracy: i18n.t('A route can only be recorded with your precise location.'),
  NSBluetoothAlwaysUsageDescription: i18n.t(
    'Bluetooth connects your heart rate strap, power meter and other bike sensors.',
  ),
  NSPhotoLibraryUsageDescription: i18n.t('Photos and videos taken during a ride can be pinned to its map.'),
  NSPhotoLibraryAddUsageDescription: i18n.t(
    'A picture of your ride is added to Photos when you choose to save it.',
  ),
  NSHealthUpdateUsageDescription: i18n.t('The distance of each ride you record is added to Health.'),
  NSHealthShareUsageDescription: i18n.t(
    'The app reads nothing from Health. It only removes the distance of a ride you delete.',
  ),
});
