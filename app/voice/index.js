import { VoiceCheckScreen } from './preparation/VoiceCheckScreen';
import { VoiceRecordingScreen } from './recording/VoiceRecordingScreen';
import { VoiceHistoryScreen } from './results/VoiceHistoryScreen';
import { VoiceResultScreen } from './results/VoiceResultScreen';
import { VoiceEffects } from './VoiceEffects';

export const voiceFeature = {
  screens: {
    VoiceCheck: VoiceCheckScreen,
    VoiceRecording: VoiceRecordingScreen,
    VoiceResult: VoiceResultScreen,
    VoiceHistory: VoiceHistoryScreen,
  },
  SessionEffects: VoiceEffects,
};
