import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { IncomingFiles } from '../screens/import/IncomingFiles';
import { RecoveryPrompt } from '../screens/record/RecoveryPrompt';
import { ScreenBoundary } from './ScreenBoundary';
import { SCREENS } from './screens';
import { Tabs } from './Tabs';

<<<<<<< Updated upstream
=======
// Every screen but the first loads when it is opened, which keeps maps, charts and importers out of start-up.
const Record = lazyComponent(async () => (await import('../screens/record/RecordScreen')).RecordScreen);
const TripDetail = lazyComponent(
  async () => (await import('../screens/trip-detail/TripDetailScreen')).TripDetailScreen,
);
const Routes = lazyComponent(async () => (await import('../screens/routes/RoutesScreen')).RoutesScreen);
const Planner = lazyComponent(async () => (await import('../screens/planner/PlannerScreen')).PlannerScreen);
const AttachMedia = lazyComponent(
  async () => (await import('../screens/media/AttachMediaScreen')).AttachMediaScreen,
);
const MediaViewer = lazyComponent(
  async () => (await import('../screens/media/MediaViewerScreen')).MediaViewerScreen,
);
const Repair = lazyComponent(async () => (await import('../screens/repair/RepairScreen')).RepairScreen);
const Share = lazyComponent(async () => (await import('../screens/share/ShareScreen')).ShareScreen);
const Merge = lazyComponent(async () => (await import('../screens/repair/MergeScreen')).MergeScreen);
const Import = lazyComponent(async () => (await import('../screens/import/ImportScreen')).ImportScreen);
const BulkImport = lazyComponent(
  async () => (await import('../screens/import/bulk/BulkImportScreen')).BulkImportScreen,
);
const Overview = lazyComponent(
  async () => (await import('../screens/overview/OverviewScreen')).OverviewScreen,
);
const Segment = lazyComponent(async () => (await import('../screens/segments/SegmentScreen')).SegmentScreen);
const Segments = lazyComponent(
  async () => (await import('../screens/segments/SegmentsScreen')).SegmentsScreen,
);
const Fitness = lazyComponent(async () => (await import('../screens/training/FitnessScreen')).FitnessScreen);
const Thresholds = lazyComponent(
  async () => (await import('../screens/training/ThresholdsScreen')).ThresholdsScreen,
);
const Heatmap = lazyComponent(async () => (await import('../screens/overview/HeatmapScreen')).HeatmapScreen);
const RideSquares = lazyComponent(
  async () => (await import('../screens/overview/RideSquaresScreen')).RideSquaresScreen,
);
const Settings = lazyComponent(
  async () => (await import('../screens/settings/SettingsScreen')).SettingsScreen,
);
const Pages = lazyComponent(async () => (await import('../screens/record/pages/PagesScreen')).PagesScreen);
const Voice = lazyComponent(async () => (await import('../screens/record/settings/VoiceScreen')).VoiceScreen);
const Account = lazyComponent(async () => (await import('../screens/backup/AccountScreen')).AccountScreen);
const Bikes = lazyComponent(async () => (await import('../screens/bikes/BikesScreen')).BikesScreen);
const Sensors = lazyComponent(async () => (await import('../screens/sensors/SensorsScreen')).SensorsScreen);
const Bike = lazyComponent(async () => (await import('../screens/bikes/BikeScreen')).BikeScreen);
const Tours = lazyComponent(async () => (await import('../screens/tours/ToursScreen')).ToursScreen);
const Tour = lazyComponent(async () => (await import('../screens/tours/TourScreen')).TourScreen);
const TourStages = lazyComponent(
  async () => (await import('../screens/tours/TourStagesScreen')).TourStagesScreen,
);
const TourLink = lazyComponent(async () => (await import('../screens/links/TourLinkScreen')).TourLinkScreen);
const SharedLinks = lazyComponent(
  async () => (await import('../screens/links/SharedLinksScreen')).SharedLinksScreen,
);
const Places = lazyComponent(async () => (await import('../screens/places/PlacesScreen')).PlacesScreen);
const ManualRide = lazyComponent(
  async () => (await import('../screens/manual/ManualRideScreen')).ManualRideScreen,
);
const HiddenAreas = lazyComponent(
  async () => (await import('../screens/hidden-areas/HiddenAreasScreen')).HiddenAreasScreen,
);
const OfflineMaps = lazyComponent(
  async () => (await import('../screens/offline-maps/OfflineMapsScreen')).OfflineMapsScreen,
);
const ExportEverything = lazyComponent(
  async () => (await import('../screens/export/ExportEverythingScreen')).ExportEverythingScreen,
);
const RecentlyDeleted = lazyComponent(
  async () => (await import('../screens/recently-deleted/RecentlyDeletedScreen')).RecentlyDeletedScreen,
);
const Storage = lazyComponent(async () => (await import('../screens/storage/StorageScreen')).StorageScreen);
const About = lazyComponent(async () => (await import('../screens/about/AboutScreen')).AboutScreen);
const Privacy = lazyComponent(async () => (await import('../screens/about/PrivacyScreen')).PrivacyScreen);
const Licences = lazyComponent(async () => (await import('../screens/about/LicencesScreen')).LicencesScreen);
const Licence = lazyComponent(async () => (await import('../screens/about/LicenceScreen')).LicenceScreen);

const AS_TAB = { animation: 'none', headerBackVisible: false, headerLeft: () => null } as const;

>>>>>>> Stashed changes
export const RootStack = createNativeStackNavigator({
  initialRouteName: 'Trips',
  screenOptions: {
    headerShadowVisible: false,
    headerBackButtonDisplayMode: 'minimal',
    headerTitleStyle: { fontFamily: 'System', fontWeight: '700' },
  },
  layout: ({ children, state, navigation }) => (
    <>
      <Tabs state={state} dispatch={(action) => navigation.dispatch(action)}>
        {children}
      </Tabs>
      <RecoveryPrompt />
      <IncomingFiles />
    </>
  ),
  screenLayout: ({ children }) => <ScreenBoundary>{children}</ScreenBoundary>,
<<<<<<< Updated upstream
  screens: SCREENS,
=======
  screens: {
    Trips: { screen: TripsScreen, options: () => ({ title: i18n.t('Trips') }), linking: '' },
    Routes: { screen: Routes, options: () => ({ ...AS_TAB, title: i18n.t('Routes') }), linking: 'routes' },
    Planner: { screen: Planner, options: () => ({ title: i18n.t('Plan a route') }), linking: 'plan' },
    Record: { screen: Record, options: () => ({ title: i18n.t('Record') }), linking: 'record' },
    TripDetail: { screen: TripDetail, options: () => ({ title: i18n.t('Trip') }), linking: 'trips/:tripId' },
    AttachMedia: {
      screen: AttachMedia,
      options: () => ({ title: i18n.t('Attach media') }),
      linking: 'trips/:tripId/attach',
    },
    MediaViewer: {
      screen: MediaViewer,
      options: () => ({ title: i18n.t('Photos and videos') }),
      linking: 'trips/:tripId/media/:mediaId',
    },
    Repair: { screen: Repair, options: () => ({ title: i18n.t('Repair') }), linking: 'trips/:tripId/repair' },
    Share: { screen: Share, options: () => ({ title: i18n.t('Share') }), linking: 'trips/:tripId/share' },
    Merge: {
      screen: Merge,
      options: () => ({ title: i18n.t('Merge trips') }),
      linking: { path: 'merge', parse: { tripIds: (ids: string) => ids.split(',') } },
    },
    Import: { screen: Import, options: () => ({ title: i18n.t('Import') }), linking: 'import' },
    BulkImport: {
      screen: BulkImport,
      options: () => ({ title: i18n.t('Import many') }),
      linking: 'import/many',
    },
    Overview: {
      screen: Overview,
      options: () => ({ ...AS_TAB, title: i18n.t('Overview') }),
      linking: 'overview',
    },
    Segments: { screen: Segments, options: () => ({ title: i18n.t('Segments') }), linking: 'segments' },
    Segment: {
      screen: Segment,
      options: () => ({ title: i18n.t('Segment') }),
      linking: 'segments/:courseId',
    },
    Fitness: { screen: Fitness, options: () => ({ title: i18n.t('Fitness') }), linking: 'fitness' },
    Thresholds: {
      screen: Thresholds,
      options: () => ({ title: i18n.t('Thresholds') }),
      linking: 'thresholds',
    },
    Heatmap: { screen: Heatmap, options: () => ({ title: i18n.t('Heatmap') }), linking: 'overview/heatmap' },
    RideSquares: {
      screen: RideSquares,
      options: () => ({ title: i18n.t('Map squares') }),
      linking: 'trips/:tripId/squares',
    },
    Settings: {
      screen: Settings,
      options: () => ({ ...AS_TAB, title: i18n.t('Settings') }),
      linking: 'settings',
    },
    Pages: { screen: Pages, options: () => ({ title: i18n.t('Pages of figures') }), linking: 'pages' },
    Voice: { screen: Voice, options: () => ({ title: i18n.t('Voice') }), linking: 'voice' },
    Account: { screen: Account, options: () => ({ title: i18n.t('Account') }), linking: 'account' },
    Bikes: { screen: Bikes, options: () => ({ title: i18n.t('Bikes') }), linking: 'bikes' },
    Sensors: { screen: Sensors, options: () => ({ title: i18n.t('Sensors') }), linking: 'sensors' },
    Bike: { screen: Bike, options: () => ({ title: i18n.t('Bike') }), linking: 'bike' },
    Tours: { screen: Tours, options: () => ({ title: i18n.t('Tours') }), linking: 'tours' },
    Tour: { screen: Tour, options: () => ({ title: i18n.t('Tour') }), linking: 'tours/:tourId' },
    TourStages: {
      screen: TourStages,
      options: () => ({ title: i18n.t('Choose stages') }),
      linking: 'tours/:tourId/stages',
    },
    TourLink: {
      screen: TourLink,
      options: () => ({ title: i18n.t('Share tour') }),
      linking: 'tours/:tourId/share',
    },
    SharedLinks: {
      screen: SharedLinks,
      options: () => ({ title: i18n.t('Shared links') }),
      linking: 'links',
    },
    Places: { screen: Places, options: () => ({ title: i18n.t('Named places') }), linking: 'places' },
    ManualRide: { screen: ManualRide, options: () => ({ title: i18n.t('Enter a ride') }), linking: 'enter' },
    HiddenAreas: {
      screen: HiddenAreas,
      options: () => ({ title: i18n.t('Hidden areas') }),
      linking: 'hidden-areas',
    },
    OfflineMaps: {
      screen: OfflineMaps,
      options: () => ({ title: i18n.t('Offline maps') }),
      linking: 'offline-maps',
    },
    ExportEverything: {
      screen: ExportEverything,
      options: () => ({ title: i18n.t('Export everything') }),
      linking: 'export',
    },
    RecentlyDeleted: {
      screen: RecentlyDeleted,
      options: () => ({ title: i18n.t('Recently deleted') }),
      linking: 'recently-deleted',
    },
    Storage: { screen: Storage, options: () => ({ title: i18n.t('Storage') }), linking: 'storage' },
    About: { screen: About, options: () => ({ title: i18n.t('About') }), linking: 'about' },
    Privacy: { screen: Privacy, options: () => ({ title: i18n.t('Privacy policy') }), linking: 'privacy' },
    Licences: { screen: Licences, options: () => ({ title: i18n.t('Licences') }), linking: 'about/licences' },
    Licence: { screen: Licence, options: () => ({ title: i18n.t('Licence') }), linking: 'about/licence' },
  },
>>>>>>> Stashed changes
});

type RootStackType = typeof RootStack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- merges with the library's own declaration
  interface RootNavigator extends RootStackType {}
}
