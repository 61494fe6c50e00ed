const { readBuildEnvironment } = require('./plugins/buildEnvironment');

const UNLINKED = { platforms: { android: null, ios: null } };

// Crashlytics adds an iOS build phase that needs the Firebase files, so it is linked only with them.
module.exports = {
  dependencies: readBuildEnvironment(process.env).hasFirebase
    ? {}
    : { '@react-native-firebase/app': UNLINKED, '@react-native-firebase/crashlytics': UNLINKED },
};
