import Constants from 'expo-constants';
import { createCrashReporter } from './crashReporter';
import { createDocuments } from './documents';
import { createLinking } from './linking';
import { createLocation } from './location';
import { createMap } from './map';
import { createNetwork } from './network';
import { createPickers } from './pickers';
import { createPush } from './push';
import { createRecorder } from './recorder';
import { createSecureStore } from './secureStore';
import { createSignaturePad } from './signaturePad';
import { createSpeech } from './speech';
import { createStorage } from './storage';

export function createAdapters() {
  return {
    apiUrl: Constants.expoConfig.extra.apiUrl,
    appVersion: Constants.expoConfig.version,
    crashReporter: createCrashReporter(),
    documents: createDocuments(),
    linking: createLinking(),
    location: createLocation(),
    map: createMap(),
    network: createNetwork(),
    pickers: createPickers(),
    push: createPush(),
    recorder: createRecorder(),
    secureStore: createSecureStore(),
    signaturePad: createSignaturePad(),
    speech: createSpeech(),
    storage: createStorage(),
  };
}
