/** `setStatus(changes)` sets what the microphone reports for the current recording. */
export function createMockRecorder() {
  let status;
  const microphone = {
    startRecording: jest.fn(async () => {
      status = { isInterrupted: false, durationSeconds: 0, levelDb: -20 };
    }),
    readStatus: () => status,
    stopRecording: jest.fn(async () => 'file:///cache/voice-check.m4a'),
    removeFile: jest.fn(),
  };
  const stopPlayback = jest.fn();

  return {
    microphone,
    stopPlayback,
    setStatus(changes) {
      status = { ...status, ...changes };
    },
    useMicrophone: () => microphone,
    requestPermission: jest.fn(async () => true),
    startPlayback: jest.fn(async () => stopPlayback),
  };
}
