import packageManifest from '@/package.json';
import { createPreviewCrashReporter } from './crashReporter';
import { createPreviewDocuments } from './documents';
import { createPreviewLinking } from './linking';
import { createPreviewLocation } from './location';
import { createPreviewMap } from './map';
import { createPreviewNetwork } from './network';
import { createPreviewPickers } from './pickers';
import { createPreviewPush } from './push';
import { createPreviewRecorder } from './recorder';
import { createPreviewSecureStore } from './secureStore';
import { createPreviewSignaturePad } from './signaturePad';
import { createPreviewSpeech } from './speech';
import { createPreviewStorage } from './storage';

export function createPreviewAdapters() {
  return {
    apiUrl: globalThis.previewApiUrl ?? process.env.EXPO_PUBLIC_API_URL,
    appVersion: packageManifest.version,
    crashReporter: createPreviewCrashReporter(),
    documents: createPreviewDocuments(),
    linking: createPreviewLinking(),
    location: createPreviewLocation(),
    map: createPreviewMap(),
    network: createPreviewNetwork(),
    pickers: createPreviewPickers(),
    push: createPreviewPush(),
    recorder: createPreviewRecorder(),
    secureStore: createPreviewSecureStore(),
    signaturePad: createPreviewSignaturePad(),
    speech: createPreviewSpeech(),
    storage: createPreviewStorage(),
  };
}
