import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { test } from 'node:test';
import { readBuildEnvironment } from '../../plugins/buildEnvironment.js';
import { generateNativeProjects, RELEASE_ENVIRONMENT } from './nativeProjects.mjs';

const APP_DELEGATE_PATH = 'ios/Naranhi/AppDelegate.swift';
const CRASHLYTICS_PACKAGE = '@react-native-firebase/crashlytics';
const IOS_PERMISSION_KEYS = [
  'NSCameraUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMicrophoneUsageDescription',
  'NSPhotoLibraryUsageDescription',
];

const release = generateNativeProjects(RELEASE_ENVIRONMENT);
const development = generateNativeProjects({});
const manifest = release.readFile('android/app/src/main/AndroidManifest.xml');
const infoPlist = release.readFile('ios/Naranhi/Info.plist');

const listCaptures = (text, pattern) => [...text.matchAll(pattern)].map(([, capture]) => capture);

/** Gradle merges each dependency's manifest into the app's. */
function readDependencyManifests() {
  return Object.keys(JSON.parse(readFileSync('package.json')).dependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter(existsSync)
    .map((path) => readFileSync(path, 'utf8'));
}

test('Android requests only the permissions that the app uses', () => {
  const manifests = [manifest, ...readDependencyManifests()].join('\n');
  const names = listCaptures(manifests, /<uses-permission\s+android:name="[\w.]+\.(\w+)"/g);
  const removedNames = listCaptures(manifest, /permission\.(\w+)"[^>]*tools:node="remove"/g);

  assert.deepEqual([...new Set(names)].filter((name) => !removedNames.includes(name)).sort(), [
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'CAMERA',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECORD_AUDIO',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
});

test('Android requests storage access only up to API 28', () => {
  assert.match(manifest, /WRITE_EXTERNAL_STORAGE" android:maxSdkVersion="28"/);
});

test('Android stays in the light appearance', () => {
  const strings = release.readFile('android/app/src/main/res/values/strings.xml');

  assert.match(strings, /"expo_system_ui_user_interface_style"[^>]*>light</);
});

test('Android keeps files out of backups and device transfers', () => {
  assert.match(manifest, /android:allowBackup="false"/);
  // These rules of expo-secure-store include shared preferences, and no file.
  assert.match(manifest, /android:dataExtractionRules="@xml\/secure_store_data_extraction_rules"/);
});

test('Android posts pushes to the channel that the app creates', () => {
  assert.match(manifest, /default_notification_channel_id" android:value="default"/);
});

test('neither platform allows cleartext traffic', () => {
  assert.doesNotMatch(manifest, /usesCleartextTraffic="true"/);
  assert.doesNotMatch(infoPlist, /<key>NSAllows\w+<\/key>\s*<true\/>/);
});

test('each platform has its Google Maps key', () => {
  assert.match(manifest, /geo\.API_KEY" android:value="android-maps-key"/);
  assert.match(release.readFile(APP_DELEGATE_PATH), /GMSServices\.provideAPIKey\("ios-maps-key"\)/);
});

test('iOS describes only the permissions that the app uses', () => {
  // A build phase of expo-dev-client removes the local network key from a release.
  const keys = listCaptures(infoPlist, /<key>(?!NSLocalNetwork)(NS\w+UsageDescription\w*)</g);

  assert.deepEqual(keys.sort(), IOS_PERMISSION_KEYS);
});

for (const [language, textPattern] of Object.entries({ ko: '[가-힣]', en: 'Naranhi uses' })) {
  test(`iOS has each permission text in ${language}`, () => {
    const strings = release.readFile(`ios/Naranhi/Supporting/${language}.lproj/InfoPlist.strings`);

    for (const key of IOS_PERMISSION_KEYS)
      assert.match(strings, new RegExp(`${key}"? = "${textPattern}`));
  });
}

test('iOS has no background mode', () => {
  assert.doesNotMatch(infoPlist, /UIBackgroundModes/);
});

test('iOS uses the production APNs environment', () => {
  const entitlements = release.readFile('ios/Naranhi/Naranhi.entitlements');

  assert.match(entitlements, /aps-environment<\/key>\s*<string>production</);
});

test('iOS excludes the document directory from backups at launch', () => {
  assert.match(release.readFile(APP_DELEGATE_PATH), /isExcludedFromBackup = true/);
});

test('iOS imports Firebase and configures it once', () => {
  const appDelegate = release.readFile(APP_DELEGATE_PATH);

  assert.deepEqual(appDelegate.match(/import FirebaseCore|FirebaseApp\.configure\(\)/g), [
    'import FirebaseCore',
    'FirebaseApp.configure()',
  ]);
});

for (const platform of ['android', 'ios']) {
  test(`${platform} links Crashlytics only when Firebase is configured`, () => {
    assert.ok(release.listLinkedPackages(platform).includes(CRASHLYTICS_PACKAGE));
    assert.ok(!development.listLinkedPackages(platform).includes(CRASHLYTICS_PACKAGE));
  });
}

test('a development build without Firebase files does not call Firebase', () => {
  assert.doesNotMatch(development.readFile(APP_DELEGATE_PATH), /Firebase/);
});

test('a release refuses an http:// API address', () => {
  const environment = { ...RELEASE_ENVIRONMENT, API_URL: 'http://api.naranhi.example' };

  assert.throws(() => readBuildEnvironment(environment), /https:\/\/ API_URL/);
});

test('a release names each missing variable', () => {
  const environment = { ...RELEASE_ENVIRONMENT, API_URL: '', GOOGLE_SERVICES_PLIST: '' };

  assert.throws(() => readBuildEnvironment(environment), /API_URL, GOOGLE_SERVICES_PLIST/);
});
