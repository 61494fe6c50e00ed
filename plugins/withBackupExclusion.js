const withLaunchCode = require('./withLaunchCode');

/** Keeps the iOS document directory, which holds drafts and recordings, out of every backup. */
module.exports = function withBackupExclusion(config) {
  return withLaunchCode(config, {
    tag: 'naranhi-backup-exclusion',
    lines: [
      'var documentsURL = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]',
      'var backupValues = URLResourceValues()',
      'backupValues.isExcludedFromBackup = true',
      'try? documentsURL.setResourceValues(backupValues)',
    ],
  });
};
