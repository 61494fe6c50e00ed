import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';
import { useAdapters } from '@/contexts/AdaptersContext';

const POLL_INTERVAL_MS = 100;
export const LEVEL_COUNT = 40;
const INITIAL_METER = { durationSeconds: 0, levelsDb: [] };

/**
 * Records one part, and awaits `onRecorded({ uri, durationSeconds })`. `phase` is `idle`, `busy`,
 * `recording`, `denied`, `interrupted` or `failed`. An interruption discards the recording.
 */
export function usePartRecorder({ maxSeconds, onRecorded }) {
  const { recorder, speech } = useAdapters();
  const { useMicrophone } = recorder;
  const microphone = useMicrophone();
  const isFocused = useIsFocused();
  const [phase, setPhase] = useState('idle');
  const [meter, setMeter] = useState(INITIAL_METER);
  // A press, the time limit and an interruption can all occur before the next render.
  const isStoppedRef = useRef(true);

  async function runTransition(getNextPhase) {
    setPhase('busy');
    setPhase(await getNextPhase().catch(() => 'failed'));
  }

  function startRecording() {
    return runTransition(async () => {
      if (!(await recorder.requestPermission())) return 'denied';
      await speech.stop();
      await microphone.startRecording();
      isStoppedRef.current = false;
      setMeter(INITIAL_METER);
      return 'recording';
    });
  }

  function stopRecording(handleUri) {
    if (isStoppedRef.current) return;
    isStoppedRef.current = true;
    runTransition(async () => handleUri(await microphone.stopRecording()));
  }

  function finishRecording() {
    const { durationSeconds } = microphone.readStatus();
    stopRecording(async (uri) => {
      if (!uri) return 'failed';
      await onRecorded({ uri, durationSeconds });
      return 'idle';
    });
  }

  function discardRecording(nextPhase = 'idle') {
    stopRecording(() => {
      microphone.removeFile();
      return nextPhase;
    });
  }

  const pollMicrophone = useEffectEvent(() => {
    const { isInterrupted, durationSeconds, levelDb } = microphone.readStatus();
    if (isInterrupted || !isFocused) discardRecording('interrupted');
    else if (durationSeconds >= maxSeconds) finishRecording();
    else setMeter({ durationSeconds, levelsDb: [...meter.levelsDb, levelDb].slice(-LEVEL_COUNT) });
  });

  const handleAppStateChange = useEffectEvent((appState) => {
    if (appState !== 'active') discardRecording('interrupted');
  });

  useEffect(() => {
    if (phase !== 'recording') return undefined;
    const intervalId = setInterval(() => pollMicrophone(), POLL_INTERVAL_MS);
    const subscription = AppState.addEventListener('change', (appState) =>
      handleAppStateChange(appState),
    );
    return () => {
      clearInterval(intervalId);
      subscription.remove();
    };
  }, [phase]);

  return { phase, ...meter, startRecording, finishRecording, discardRecording };
}
