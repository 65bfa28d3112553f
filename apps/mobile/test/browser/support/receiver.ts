/**
 * Stands in for the browser's GPS, since Playwright's own stamps every fix with the real time and a ride would
 * take as long as it lasts. Call it before going to the page. Gives a function that delivers fixes.
 */
export async function installReceiver(page) {
  await page.context().grantPermissions(['geolocation']);
  await page.addInitScript(() => {
    const watchers = new Map();
    let lastId = 0;
    navigator.geolocation.watchPosition = (onPosition) => (watchers.set(++lastId, onPosition), lastId);
    navigator.geolocation.clearWatch = (id) => watchers.delete(id);
    window.deliverFix = ({ timeMs, lat, lon, speedMps, accuracyM }) => {
      const coords = { latitude: lat, longitude: lon, speed: speedMps, accuracy: accuracyM, altitude: null };
      watchers.forEach((onPosition) => onPosition({ timestamp: timeMs, coords }));
    };
  });
  return (fixes) => page.evaluate((all) => all.forEach(window.deliverFix), fixes);
}
