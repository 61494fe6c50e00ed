import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { after } from 'node:test';

const COPIED_PATHS = [
  'app.config.js',
  'assets',
  'locales',
  'package.json',
  'plugins',
  'react-native.config.js',
];
const FIREBASE_FILES = {
  'google-services.json': '{}',
  'GoogleService-Info.plist': '<?xml version="1.0"?><plist version="1.0"><dict/></plist>',
};

export const RELEASE_ENVIRONMENT = {
  APP_VARIANT: 'release',
  API_URL: 'https://api.naranhi.example',
  BUILD_NUMBER: '7',
  GOOGLE_MAPS_ANDROID_KEY: 'android-maps-key',
  GOOGLE_MAPS_IOS_KEY: 'ios-maps-key',
  GOOGLE_SERVICES_JSON: './google-services.json',
  GOOGLE_SERVICES_PLIST: './GoogleService-Info.plist',
};

/** Runs `expo prebuild` in a temporary directory. It needs no network and no platform SDK. */
export function generateNativeProjects(environment) {
  const directory = mkdtempSync(join(tmpdir(), 'naranhi-prebuild-'));
  after(() => rmSync(directory, { recursive: true }));
  for (const path of COPIED_PATHS) cpSync(path, join(directory, path), { recursive: true });
  for (const [path, text] of Object.entries(FIREBASE_FILES))
    writeFileSync(join(directory, path), text);
  symlinkSync(resolve('node_modules'), join(directory, 'node_modules'));

  const runTool = (name, ...toolArguments) =>
    execFileSync(resolve('node_modules/.bin', name), toolArguments, {
      cwd: directory,
      env: {
        PATH: process.env.PATH,
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_NO_TELEMETRY: '1',
        ...environment,
      },
      encoding: 'utf8',
      stdio: 'pipe',
    });
  runTool('expo', 'prebuild', '--no-install');

  function listLinkedPackages(platform) {
    const output = runTool(
      'expo-modules-autolinking',
      'react-native-config',
      '--json',
      '--platform',
      platform,
    );
    return Object.keys(JSON.parse(output).dependencies);
  }

  return { readFile: (path) => readFileSync(join(directory, path), 'utf8'), listLinkedPackages };
}
