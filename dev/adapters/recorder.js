import { useEffect, useState } from 'react';

const AUDIO_CONSTRAINTS = {
  autoGainControl: false,
  echoCancellation: false,
  noiseSuppression: false,
};

function measurePeakDb(analyser) {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples, 1e-8));
}

function createMicrophone() {
  let recording;

  return {
    async startRecording() {
      const stream = await navigator.mediaDevices.getUserMedia({ audio: AUDIO_CONSTRAINTS });
      const audioContext = new AudioContext();
      const analyser = audioContext.createAnalyser();
      audioContext.createMediaStreamSource(stream).connect(analyser);
      const mediaRecorder = new MediaRecorder(stream);
      mediaRecorder.start();
      recording = { analyser, mediaRecorder, startTime: Date.now() };
    },

    readStatus: () => ({
      isInterrupted: recording.mediaRecorder.state !== 'recording',
      durationSeconds: (Date.now() - recording.startTime) / 1000,
      levelDb: measurePeakDb(recording.analyser),
    }),

    async stopRecording() {
      const { analyser, mediaRecorder } = recording;
      const { data: blob } = await new Promise((resolve) => {
        mediaRecorder.addEventListener('dataavailable', resolve);
        mediaRecorder.stop();
      });
      mediaRecorder.stream.getTracks().forEach((track) => track.stop());
      await analyser.context.close();
      return URL.createObjectURL(blob);
    },

    removeFile: () => recording?.mediaRecorder.stream.getTracks().forEach((track) => track.stop()),
  };
}

function useMicrophone() {
  const [microphone] = useState(createMicrophone);
  useEffect(() => microphone.removeFile, [microphone]);
  return microphone;
}

/** Records the browser's microphone. Blocking it in the browser gives a denied permission. */
export function createPreviewRecorder() {
  return {
    useMicrophone,

    async requestPermission() {
      const stream = await navigator.mediaDevices
        .getUserMedia({ audio: AUDIO_CONSTRAINTS })
        .catch(() => null);
      stream?.getTracks().forEach((track) => track.stop());
      return stream !== null;
    },

    async startPlayback(uri, { onEnd }) {
      const audio = new Audio(uri);
      audio.addEventListener('ended', onEnd);
      await audio.play();
      return () => audio.pause();
    },
  };
}
