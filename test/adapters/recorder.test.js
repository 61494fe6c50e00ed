import { renderHook } from '@testing-library/react-native';
import * as Audio from 'expo-audio';
import { File } from 'expo-file-system';
import { useKeepAwake } from 'expo-keep-awake';
import { createRecorder } from '@/adapters/recorder';

jest.mock('expo-audio', () => ({
  RecordingPresets: {
    HIGH_QUALITY: {
      numberOfChannels: 2,
      android: { audioEncoder: 'aac' },
      ios: { outputFormat: 'aac ' },
    },
  },
  createAudioPlayer: jest.fn(),
  getRecordingPermissionsAsync: jest.fn(),
  requestRecordingPermissionsAsync: jest.fn(),
  setAudioModeAsync: jest.fn(),
  useAudioRecorder: jest.fn(),
}));
jest.mock('expo-file-system', () => ({ File: jest.fn() }));
jest.mock('expo-keep-awake', () => ({ useKeepAwake: jest.fn() }));

const FILE_URI = 'file:///cache/voice-check.m4a';

async function startMicrophone({ byteCount = 24_000 } = {}) {
  const file = { uri: FILE_URI, size: byteCount, exists: true, delete: jest.fn() };
  const audioRecorder = {
    uri: FILE_URI,
    prepareToRecordAsync: jest.fn(),
    record: jest.fn(),
    stop: jest.fn(),
    getStatus: jest.fn(),
  };
  File.mockReturnValue(file);
  Audio.useAudioRecorder.mockReturnValue(audioRecorder);
  const { result, unmount } = await renderHook(createRecorder().useMicrophone);
  await result.current.startRecording();
  return { microphone: result.current, audioRecorder, file, unmount };
}

test('sets the audio mode before it prepares the recorder', async () => {
  const { audioRecorder } = await startMicrophone();

  expect(Audio.setAudioModeAsync.mock.lastCall[0]).toMatchObject({
    allowsRecording: true,
    playsInSilentMode: true,
  });
  expect(Audio.setAudioModeAsync.mock.invocationCallOrder[0]).toBeLessThan(
    audioRecorder.prepareToRecordAsync.mock.invocationCallOrder[0],
  );
});

test('records mono AAC on both platforms', async () => {
  await startMicrophone();

  expect(Audio.useAudioRecorder.mock.lastCall[0]).toMatchObject({
    numberOfChannels: 1,
    android: { audioEncoder: 'aac' },
    ios: { outputFormat: 'aac ' },
  });
});

test('stops a prepared recorder that fails to start', async () => {
  const { microphone, audioRecorder } = await startMicrophone();
  audioRecorder.record.mockImplementation(() => {
    throw new Error('start failed');
  });

  await expect(microphone.startRecording()).rejects.toThrow('start failed');

  expect(audioRecorder.stop).toHaveBeenCalled();
});

test('keeps the screen awake', async () => {
  await startMicrophone();

  expect(useKeepAwake).toHaveBeenCalled();
});

test.each([
  [0, null],
  [28, null],
  [24_000, FILE_URI],
])('resolves a recording of %i bytes to %s', async (byteCount, expectedUri) => {
  const { microphone } = await startMicrophone({ byteCount });

  expect(await microphone.stopRecording()).toBe(expectedUri);
});

test.each([
  ['a quiet room', { isRecording: true, durationMillis: 5000, metering: -70 }, false],
  ['the silence at the start', { isRecording: true, durationMillis: 100, metering: -160 }, false],
  ['a recorder that the system paused', { isRecording: false, durationMillis: 500 }, true],
  [
    'a microphone that a call muted',
    { isRecording: true, durationMillis: 2100, metering: -160 },
    true,
  ],
])('reports whether %s is an interruption', async (_name, status, expected) => {
  const { microphone, audioRecorder } = await startMicrophone();
  audioRecorder.getStatus.mockReturnValue(status);

  expect(microphone.readStatus().isInterrupted).toBe(expected);
});

test('removes an unfinished recording on unmount', async () => {
  const { file, unmount } = await startMicrophone();

  await unmount();

  expect(file.delete).toHaveBeenCalled();
});

test.each([true, false])(
  'requests a permission that reads as denied, and returns %s',
  async (granted) => {
    Audio.getRecordingPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: false });
    Audio.requestRecordingPermissionsAsync.mockResolvedValue({ granted });

    expect(await createRecorder().requestPermission()).toBe(granted);
  },
);

describe('playback', () => {
  const player = { addListener: jest.fn(), play: jest.fn(), pause: jest.fn(), release: jest.fn() };
  const onEnd = jest.fn();

  function startPlayback() {
    Audio.createAudioPlayer.mockReturnValue(player);
    return createRecorder().startPlayback(FILE_URI, { onEnd });
  }

  test('reports its end', async () => {
    await startPlayback();

    player.addListener.mock.lastCall[1]({ didJustFinish: true });

    expect(onEnd).toHaveBeenCalled();
  });

  test('releases the player when stopped', async () => {
    const stopPlayback = await startPlayback();

    stopPlayback();

    expect(player.release).toHaveBeenCalled();
  });
});
