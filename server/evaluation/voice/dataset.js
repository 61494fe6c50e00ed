import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { parse } from 'csv-parse/sync';
import { readSignal, setLevel, SPEECH_LEVEL_DB } from '../../dev/fixtures/audioSignals.js';
import {
  joinSamples,
  measureLevelDb,
  splitIntoFrames,
} from '../../src/adapters/voiceScorer/frames.js';

const SILENCE_LEVEL_DB = SPEECH_LEVEL_DB - 20;

/** Returns `{ diagnosis, gaps }` per person. `gaps` includes those too short to be a pause. */
export async function readTimelines(datasetDirectory) {
  const rows = parse(await readFile(join(datasetDirectory, 'pause-timelines.csv')), {
    columns: true,
  });
  const timelines = new Map();
  for (const { Sujeto: id, Diagnóstico: label, inicio: start, durPausa: duration } of rows) {
    const diagnosis = label.includes('MCI') ? 'MCI' : label;
    if (!timelines.has(id)) timelines.set(id, { diagnosis, gaps: [] });
    timelines.get(id).gaps.push({ start: Number(start), end: Number(start) + Number(duration) });
  }
  return [...timelines.values()];
}

/** Returns the signals of `clips/<kind>/<fileNamePrefix>*`, each at the level of speech. */
export async function readClips(datasetDirectory, kind, fileNamePrefix = '') {
  const directory = join(datasetDirectory, 'clips', kind);
  const fileNames = (await readdir(directory)).filter((name) => name.startsWith(fileNamePrefix));
  const signals = await Promise.all(
    fileNames.sort().map((name) => readSignal(join(directory, name))),
  );
  return signals.map((signal) => setLevel(signal, SPEECH_LEVEL_DB));
}

/** Shortens each silence to two frames. It goes by level, independently of the detector. */
export function removePauses(speech) {
  const frames = splitIntoFrames(speech);
  const audibleFlags = frames.map((frame) => measureLevelDb(frame) > SILENCE_LEVEL_DB);
  return joinSamples(
    frames.filter(
      (_, index) => audibleFlags[index - 1] || audibleFlags[index] || audibleFlags[index + 1],
    ),
  );
}
