import { i18n } from '@bike/messages/i18n';
import { TripsScreen } from '../screens/trips/TripsScreen';
import { lazyComponent } from '../ui/lazy-component';

const AS_TAB = { animation: 'none', headerBackVisible: false, headerLeft: () => null } as const;

/** Every screen but the first loads when it is opened, which keeps maps, charts and importers out of start-up. */
export const SCREENS = {
  Trips: { screen: TripsScreen, options: () => ({ title: i18n.t('Trips') }), linking: '' },
  Routes: {
    screen: lazyComponent(async () => (await import('../screens/routes/RoutesScreen')).RoutesScreen),
    options: () => ({ ...AS_TAB, title: i18n.t('Routes') }),
    linking: 'routes',
  },
  Planner: {
    screen: lazyComponent(async () => (await import('../screens/planner/PlannerScreen')).PlannerScreen),
    options: () => ({ title: i18n.t('Plan a route') }),
    linking: 'plan',
  },
  Record: {
    screen: lazyComponent(async () => (await import('../screens/record/RecordScreen')).RecordScreen),
    options: () => ({ title: i18n.t('Record') }),
    linking: 'record',
  },
  TripDetail: {
    screen: lazyComponent(
      async () => (await import('../screens/trip-detail/TripDetailScreen')).TripDetailScreen,
    ),
    options: () => ({ title: i18n.t('Trip') }),
    linking: 'trips/:tripId',
  },
  AttachMedia: {
    screen: lazyComponent(async () => (await import('../screens/media/AttachMediaScreen')).AttachMediaScreen),
    options: () => ({ title: i18n.t('Attach media') }),
    linking: 'trips/:tripId/attach',
  },
  MediaViewer: {
    screen: lazyComponent(async () => (await import('../screens/media/MediaViewerScreen')).MediaViewerScreen),
    options: () => ({ title: i18n.t('Photos and videos') }),
    linking: 'trips/:tripId/media/:mediaId',
  },
  Repair: {
    screen: lazyComponent(async () => (await import('../screens/repair/RepairScreen')).RepairScreen),
    options: () => ({ title: i18n.t('Repair') }),
    linking: 'trips/:tripId/repair',
  },
  Share: {
    screen: lazyComponent(async () => (await import('../screens/share/ShareScreen')).ShareScreen),
    options: () => ({ title: i18n.t('Share') }),
    linking: 'trips/:tripId/share',
  },
  Merge: {
    screen: lazyComponent(async () => (await import('../screens/repair/MergeScreen')).MergeScreen),
    options: () => ({ title: i18n.t('Merge trips') }),
    linking: { path: 'merge', parse: { tripIds: (ids: string) => ids.split(',') } },
  },
  Import: {
    screen: lazyComponent(async () => (await import('../screens/import/ImportScreen')).ImportScreen),
    options: () => ({ title: i18n.t('Import') }),
    linking: 'import',
  },
  BulkImport: {
    screen: lazyComponent(
      async () => (await import('../screens/import/bulk/BulkImportScreen')).BulkImportScreen,
    ),
    options: () => ({ title: i18n.t('Import many') }),
    linking: 'import/many',
  },
  Overview: {
    screen: lazyComponent(async () => (await import('../screens/overview/OverviewScreen')).OverviewScreen),
    options: () => ({ ...AS_TAB, title: i18n.t('Overview') }),
    linking: 'overview',
  },
  Segments: {
    screen: lazyComponent(async () => (await import('../screens/segments/SegmentsScreen')).SegmentsScreen),
    options: () => ({ title: i18n.t('Segments') }),
    linking: 'segments',
  },
  Segment: {
    screen: lazyComponent(async () => (await import('../screens/segments/SegmentScreen')).SegmentScreen),
    options: () => ({ title: i18n.t('Segment') }),
    linking: 'segments/:courseId',
  },
  Fitness: {
    screen: lazyComponent(async () => (await import('../screens/training/FitnessScreen')).FitnessScreen),
    options: () => ({ title: i18n.t('Fitness') }),
    linking: 'fitness',
  },
  Thresholds: {
    screen: lazyComponent(
      async () => (await import('../screens/training/ThresholdsScreen')).ThresholdsScreen,
    ),
    options: () => ({ title: i18n.t('Thresholds') }),
    linking: 'thresholds',
  },
  Heatmap: {
    screen: lazyComponent(async () => (await import('../screens/overview/HeatmapScreen')).HeatmapScreen),
    options: () => ({ title: i18n.t('Heatmap') }),
    linking: 'overview/heatmap',
  },
  RideSquares: {
    screen: lazyComponent(
      async () => (await import('../screens/overview/RideSquaresScreen')).RideSquaresScreen,
    ),
    options: () => ({ title: i18n.t('Map squares') }),
    linking: 'trips/:tripId/squares',
  },
  Settings: {
    screen: lazyComponent(async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen),
    options: () => ({ ...AS_TAB, title: i18n.t('Settings') }),
    linking: 'settings',
  },
  RecordingSettings: {
    screen: lazyComponent(async () => (await import('../screens/settings/RecordingScreen')).RecordingScreen),
    options: () => ({ title: i18n.t('Recording') }),
    linking: 'settings/recording',
  },
  MapSettings: {
    screen: lazyComponent(async () => (await import('../screens/settings/MapScreen')).MapScreen),
    options: () => ({ title: i18n.t('Map') }),
    linking: 'settings/map',
  },
  Pages: {
    screen: lazyComponent(async () => (await import('../screens/record/pages/PagesScreen')).PagesScreen),
    options: () => ({ title: i18n.t('Pages of figures') }),
    linking: 'pages',
  },
  Voice: {
    screen: lazyComponent(async () => (await import('../screens/record/settings/VoiceScreen')).VoiceScreen),
    options: () => ({ title: i18n.t('Voice') }),
    linking: 'voice',
  },
  Account: {
    screen: lazyComponent(async () => (await import('../screens/backup/AccountScreen')).AccountScreen),
    options: () => ({ title: i18n.t('Account') }),
    linking: 'account',
  },
  Bikes: {
    screen: lazyComponent(async () => (await import('../screens/bikes/BikesScreen')).BikesScreen),
    options: () => ({ title: i18n.t('Bikes') }),
    linking: 'bikes',
  },
  Sensors: {
    screen: lazyComponent(async () => (await import('../screens/sensors/SensorsScreen')).SensorsScreen),
    options: () => ({ title: i18n.t('Sensors') }),
    linking: 'sensors',
  },
  Bike: {
    screen: lazyComponent(async () => (await import('../screens/bikes/BikeScreen')).BikeScreen),
    options: () => ({ title: i18n.t('Bike') }),
    linking: 'bike',
  },
  Tours: {
    screen: lazyComponent(async () => (await import('../screens/tours/ToursScreen')).ToursScreen),
    options: () => ({ title: i18n.t('Tours') }),
    linking: 'tours',
  },
  Tour: {
    screen: lazyComponent(async () => (await import('../screens/tours/TourScreen')).TourScreen),
    options: () => ({ title: i18n.t('Tour') }),
    linking: 'tours/:tourId',
  },
  TourStages: {
    screen: lazyComponent(async () => (await import('../screens/tours/TourStagesScreen')).TourStagesScreen),
    options: () => ({ title: i18n.t('Choose stages') }),
    linking: 'tours/:tourId/stages',
  },
  TourLink: {
    screen: lazyComponent(async () => (await import('../screens/links/TourLinkScreen')).TourLinkScreen),
    options: () => ({ title: i18n.t('Share tour') }),
    linking: 'tours/:tourId/share',
  },
  SharedLinks: {
    screen: lazyComponent(async () => (await import('../screens/links/SharedLinksScreen')).SharedLinksScreen),
    options: () => ({ title: i18n.t('Shared links') }),
    linking: 'links',
  },
  Places: {
    screen: lazyComponent(async () => (await import('../screens/places/PlacesScreen')).PlacesScreen),
    options: () => ({ title: i18n.t('Named places') }),
    linking: 'places',
  },
  ManualRide: {
    screen: lazyComponent(async () => (await import('../screens/manual/ManualRideScreen')).ManualRideScreen),
    options: () => ({ title: i18n.t('Enter a ride') }),
    linking: 'enter',
  },
  HiddenAreas: {
    screen: lazyComponent(
      async () => (await import('../screens/hidden-areas/HiddenAreasScreen')).HiddenAreasScreen,
    ),
    options: () => ({ title: i18n.t('Hidden areas') }),
    linking: 'hidden-areas',
  },
  OfflineMaps: {
    screen: lazyComponent(
      async () => (await import('../screens/offline-maps/OfflineMapsScreen')).OfflineMapsScreen,
    ),
    options: () => ({ title: i18n.t('Offline maps') }),
    linking: 'offline-maps',
  },
  ExportEverything: {
    screen: lazyComponent(
      async () => (await import('../screens/export/ExportEverythingScreen')).ExportEverythingScreen,
    ),
    options: () => ({ title: i18n.t('Export everything') }),
    linking: 'export',
  },
  RecentlyDeleted: {
    screen: lazyComponent(
      async () => (await import('../screens/recently-deleted/RecentlyDeletedScreen')).RecentlyDeletedScreen,
    ),
    options: () => ({ title: i18n.t('Recently deleted') }),
    linking: 'recently-deleted',
  },
  Storage: {
    screen: lazyComponent(async () => (await import('../screens/storage/StorageScreen')).StorageScreen),
    options: () => ({ title: i18n.t('Storage') }),
    linking: 'storage',
  },
  About: {
    screen: lazyComponent(async () => (await import('../screens/about/AboutScreen')).AboutScreen),
    options: () => ({ title: i18n.t('About') }),
    linking: 'about',
  },
  Privacy: {
    screen: lazyComponent(async () => (await import('../screens/about/PrivacyScreen')).PrivacyScreen),
    options: () => ({ title: i18n.t('Privacy policy') }),
    linking: 'privacy',
  },
  Licences: {
    screen: lazyComponent(async () => (await import('../screens/about/LicencesScreen')).LicencesScreen),
    options: () => ({ title: i18n.t('Licences') }),
    linking: 'about/licences',
  },
  Licence: {
    screen: lazyComponent(async () => (await import('../screens/about/LicenceScreen')).LicenceScreen),
    options: () => ({ title: i18n.t('Licence') }),
    linking: 'about/licence',
  },
} as const;
