const { withAppDelegate } = require("expo/config-plugins");

const ANCHOR = "    let delegate = ReactNativeDelegate()";

// The directory is ROOT_DIRECTORY of src/services/file-store.ts. AsyncStorage excludes its own files.
const SWIFT_SOURCE = `    var storeURL = URL.documentsDirectory.appending(path: "clearleaf", directoryHint: .isDirectory)
    var storeValues = URLResourceValues()
    storeValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storeURL, withIntermediateDirectories: true)
    try? storeURL.setResourceValues(storeValues)

`;

/** Keeps the app's files out of iCloud backups, for which expo-file-system has no call. */
module.exports = function withBackupExclusion(config) {
    return withAppDelegate(config, (iosConfig) => {
        const { contents } = iosConfig.modResults;
        if (!contents.includes(ANCHOR)) {
            throw new Error(`AppDelegate.swift does not contain the anchor line: ${ANCHOR.trim()}`);
        }
        if (!contents.includes(SWIFT_SOURCE)) {
            iosConfig.modResults.contents = contents.replace(ANCHOR, SWIFT_SOURCE + ANCHOR);
        }
        return iosConfig;
    });
};
