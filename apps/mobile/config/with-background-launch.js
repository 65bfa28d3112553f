// After a kill, iOS relaunches the app for new positions without a scene, and Expo starts React Native only for a
// scene. The fixes would wait in memory until the app was opened, or be lost with the process.
const withLaunchCode = require('./with-launch-code');

// With scenes, neither the launch options nor the application's state tell such a launch from the rider's, so it is
// known by no scene coming. A scene that comes later draws into the same host: React Native makes only one.
// In a debug build the development launcher chooses the bundle, which takes a screen.
const START_WITHOUT_SCENE = `#if !DEBUG
    DispatchQueue.main.asyncAfter(deadline: .now() + 1) {
      guard self.window == nil else { return }
      factory.rootViewFactory.initializeReactHost(
        launchOptions: launchOptions,
        bundleConfiguration: factory.bundleConfiguration,
        devMenuConfiguration: RCTDevMenuConfiguration.default()
      )
    }
#endif`;

module.exports = withLaunchCode({ newSrc: START_WITHOUT_SCENE, tag: 'background-launch', offset: 1 });
