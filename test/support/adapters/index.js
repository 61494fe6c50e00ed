import { createMockCrashReporter } from './crashReporter';
import { createMockDocuments } from './documents';
import { createMockLinking } from './linking';
import { createMockLocation } from './location';
import { createMockMap } from './map';
import { createMockNetwork } from './network';
import { createMockPickers } from './pickers';
import { createMockPush } from './push';
import { createMockRecorder } from './recorder';
import { createMockSecureStore } from './secureStore';
import { createMockSignaturePad } from './signaturePad';
import { createMockSpeech } from './speech';
import { createMockStorage } from './storage';

export function createMockAdapters() {
  return {
    apiUrl: 'http://127.0.0.1',
    appVersion: '1.2.3',
    crashReporter: createMockCrashReporter(),
    documents: createMockDocuments(),
    linking: createMockLinking(),
    location: createMockLocation(),
    map: createMockMap(),
    network: createMockNetwork(),
    pickers: createMockPickers(),
    push: createMockPush(),
    recorder: createMockRecorder(),
    secureStore: createMockSecureStore(),
    signaturePad: createMockSignaturePad(),
    speech: createMockSpeech(),
    storage: createMockStorage(),
  };
}
