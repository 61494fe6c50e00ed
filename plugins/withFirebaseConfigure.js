const withLaunchCode = require('./withLaunchCode');

/** Firebase's own plugin finds no anchor in the AppDelegate of Expo SDK 58, and omits this call. */
module.exports = function withFirebaseConfigure(config) {
  return withLaunchCode(config, { tag: 'naranhi-firebase', lines: ['FirebaseApp.configure()'] });
};
