const RELEASE_VARIABLE_NAMES = [
  'API_URL',
  'BUILD_NUMBER',
  'GOOGLE_MAPS_ANDROID_KEY',
  'GOOGLE_MAPS_IOS_KEY',
  'GOOGLE_SERVICES_JSON',
  'GOOGLE_SERVICES_PLIST',
];

function validateReleaseEnvironment(environment) {
  const missingNames = RELEASE_VARIABLE_NAMES.filter((name) => !environment[name]);
  if (missingNames.length > 0) throw new Error(`A release requires ${missingNames.join(', ')}`);
  if (!/^https:\/\/\S+$/.test(environment.API_URL)) {
    throw new Error(`A release requires an https:// API_URL, but it is ${environment.API_URL}`);
  }
  if (!/^[1-9]\d*$/.test(environment.BUILD_NUMBER)) {
    throw new Error(
      `BUILD_NUMBER must be a positive integer, but it is ${environment.BUILD_NUMBER}`,
    );
  }
}

/** A development build needs no variable. A release, with APP_VARIANT=release, needs all of them. */
function readBuildEnvironment(environment) {
  const isRelease = environment.APP_VARIANT === 'release';
  if (isRelease) validateReleaseEnvironment(environment);
  return {
    isRelease,
    apiUrl: environment.API_URL ?? 'http://127.0.0.1:3000',
    buildNumber: Number(environment.BUILD_NUMBER ?? 1),
    mapsKeys: {
      android: environment.GOOGLE_MAPS_ANDROID_KEY,
      ios: environment.GOOGLE_MAPS_IOS_KEY,
    },
    firebaseFiles: {
      android: environment.GOOGLE_SERVICES_JSON,
      ios: environment.GOOGLE_SERVICES_PLIST,
    },
    // Firebase's config plugin fails unless it has the files of both platforms.
    hasFirebase: Boolean(environment.GOOGLE_SERVICES_JSON && environment.GOOGLE_SERVICES_PLIST),
  };
}

module.exports = { readBuildEnvironment };
