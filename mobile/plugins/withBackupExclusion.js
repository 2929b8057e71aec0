const { withAppDelegate } = require('expo/config-plugins');

const ANCHOR = '    let delegate = ReactNativeDelegate()';

const EXCLUSION_CODE = `    var documentsUrl = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var backupValues = URLResourceValues()
    backupValues.isExcludedFromBackup = true
    do {
      try documentsUrl.setResourceValues(backupValues)
    } catch {
      NSLog("Excluding the Documents directory from backups failed: %@", error.localizedDescription)
    }

`;

/**
 * Keeps the iOS Documents directory, which holds the downloaded files and the SQLite databases, out of backups.
 * expo-file-system has no call for this. On Android, `allowBackup: false` does the same.
 */
module.exports = function withBackupExclusion(config) {
  return withAppDelegate(config, (appDelegateConfig) => {
    const { modResults } = appDelegateConfig;
    if (!modResults.contents.includes(ANCHOR)) throw new Error(`AppDelegate.swift lacks the line "${ANCHOR.trim()}"`);
    if (!modResults.contents.includes(EXCLUSION_CODE)) {
      modResults.contents = modResults.contents.replace(ANCHOR, EXCLUSION_CODE + ANCHOR);
    }
    return appDelegateConfig;
  });
};
