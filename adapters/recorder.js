import {
  createAudioPlayer,
  getRecordingPermissionsAsync,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { useEffect, useMemo } from 'react';

const AUDIO_MODE = { playsInSilentMode: true, interruptionMode: 'doNotMix' };
const RECORDING_OPTIONS = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: 64_000,
  isMeteringEnabled: true,
  // With a fixed name, the next recording overwrites one that a crash left in the cache.
  fileName: 'voice-check',
  // This source has no automatic gain, which would amplify the room during pauses.
  android: { ...RecordingPresets.HIGH_QUALITY.android, audioSource: 'voice_recognition' },
};
// A failed recording is empty, or holds only a header.
const MIN_RECORDING_BYTES = 1024;
// During a call, Android keeps recording but supplies digital silence.
const MUTED_LEVEL_DB = -160;
const MAX_MUTED_MS = 2000;

function createMicrophone(audioRecorder) {
  let file = null;
  let lastSignalMs = 0;

  function removeFile() {
    if (file?.exists) file.delete();
  }

  return {
    async startRecording() {
      await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: true });
      await audioRecorder.prepareToRecordAsync();
      file = new File(audioRecorder.uri);
      lastSignalMs = 0;
      try {
        audioRecorder.record();
      } catch (error) {
        // Android refuses to prepare the recorder again until it is stopped.
        await audioRecorder.stop();
        throw error;
      }
    },

    readStatus() {
      const { isRecording, durationMillis, metering = MUTED_LEVEL_DB } = audioRecorder.getStatus();
      if (metering > MUTED_LEVEL_DB) lastSignalMs = durationMillis;
      return {
        isInterrupted: !isRecording || durationMillis - lastSignalMs > MAX_MUTED_MS,
        durationSeconds: durationMillis / 1000,
        levelDb: metering,
      };
    },

    /** Resolves to the URI of a temporary file, or to null if nothing was recorded. */
    async stopRecording() {
      await audioRecorder.stop();
      await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: false });
      return file.size >= MIN_RECORDING_BYTES ? file.uri : null;
    },

    removeFile,
  };
}

/** Keeps the screen awake while mounted. Unmounting stops and removes an unfinished recording. */
function useMicrophone() {
  const audioRecorder = useAudioRecorder(RECORDING_OPTIONS);
  const microphone = useMemo(() => createMicrophone(audioRecorder), [audioRecorder]);
  useEffect(() => microphone.removeFile, [microphone]);
  useKeepAwake();
  return microphone;
}

export function createRecorder() {
  return {
    useMicrophone,

    /** Requests it whenever it is not granted, because "ask every time" can read as denied. */
    async requestPermission() {
      const { granted } = await getRecordingPermissionsAsync();
      return granted || (await requestRecordingPermissionsAsync()).granted;
    },

    /** Resolves to `stopPlayback()`, which the caller must also call after `onEnd`. */
    async startPlayback(uri, { onEnd }) {
      await setAudioModeAsync({ ...AUDIO_MODE, allowsRecording: false });
      const player = createAudioPlayer(uri);
      player.addListener('playbackStatusUpdate', ({ didJustFinish, error }) => {
        if (didJustFinish || error) onEnd();
      });
      player.play();
      return function stopPlayback() {
        player.pause();
        player.release();
      };
    },
  };
}
