import { Piscina } from 'piscina';
import { scoreAudio } from './scoreAudio.js';
import { loadSpeechDetector } from './speechDetector.js';

const { ffmpegPath } = Piscina.workerData;
const detectSpeech = await loadSpeechDetector();

export default function runTask(audio) {
  return scoreAudio(audio, { ffmpegPath, detectSpeech });
}
