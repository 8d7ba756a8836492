const { mkdir, writeFile } = require("node:fs/promises");
const path = require("node:path");
const {
    AndroidConfig,
    withAndroidManifest,
    withAppDelegate,
    withDangerousMod,
    withPlugins,
} = require("expo/config-plugins");

const { insertBefore } = require("./insert-before");

// The directory is ROOT_DIRECTORY of src/services/file-store.ts. AsyncStorage excludes its own files.
const SWIFT_SOURCE = `    var storeURL = URL.documentsDirectory.appending(path: "clearleaf", directoryHint: .isDirectory)
    var storeValues = URLResourceValues()
    storeValues.isExcludedFromBackup = true
    try? FileManager.default.createDirectory(at: storeURL, withIntermediateDirectories: true)
    try? storeURL.setResourceValues(storeValues)

`;

const EXCLUSIONS = ["root", "file", "database", "sharedpref"]
    .map((domain) => `<exclude domain="${domain}" path="."/>`)
    .join("");
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>${EXCLUSIONS}</cloud-backup>
  <device-transfer>${EXCLUSIONS}</device-transfer>
</data-extraction-rules>
`;

// expo-file-system has no call that excludes a directory from iCloud backups.
function withIcloudExclusion(config) {
    return withAppDelegate(config, (iosConfig) => {
        const { modResults } = iosConfig;
        modResults.contents = insertBefore(
            modResults.contents,
            "    let delegate = ReactNativeDelegate()",
            SWIFT_SOURCE,
        );
        return iosConfig;
    });
}

// From Android 12, `allowBackup: false` does not stop a transfer to a new phone.
function withExtractionRulesFile(config) {
    async function writeRules(androidConfig) {
        const directory = path.join(androidConfig.modRequest.platformProjectRoot, "app/src/main/res/xml");
        await mkdir(directory, { recursive: true });
        await writeFile(path.join(directory, "data_extraction_rules.xml"), EXTRACTION_RULES);
        return androidConfig;
    }
    return withDangerousMod(config, ["android", writeRules]);
}

function withExtractionRulesAttribute(config) {
    return withAndroidManifest(config, (androidConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(androidConfig.modResults);
        application.$["android:dataExtractionRules"] = "@xml/data_extraction_rules";
        return androidConfig;
    });
}

/** Keeps the phone's store out of system backups. */
module.exports = function withBackupExclusion(config) {
    return withPlugins(config, [withIcloudExclusion, withExtractionRulesFile, withExtractionRulesAttribute]);
};
