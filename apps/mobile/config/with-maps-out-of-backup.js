// Offline maps can be fetched again, and Apple rejects apps that fill iCloud with such files. The cache folder will not
// do, since iOS may empty it on the eve of a tour. The mark on a folder holds for all in it, and the app never deletes this one.
const withLaunchCode = require('./with-launch-code');

const EXCLUDE_MAPS = `    var mapsFolder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
      .appendingPathComponent("maps", isDirectory: true)
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: mapsFolder, withIntermediateDirectories: true)
    try? mapsFolder.setResourceValues(notBackedUp)`;

module.exports = withLaunchCode({ newSrc: EXCLUDE_MAPS, tag: 'maps-out-of-backup', offset: 0 });
