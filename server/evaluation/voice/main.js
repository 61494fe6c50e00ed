// Reports the scorer's accuracy on a dataset that is not part of the project. See docs/voice.md.
import { existsSync } from 'node:fs';
import { join, resolve } from 'node:path';
import { getPauseBand } from '@naranhi/domain';
import { readDevConfig } from '../../dev/config.js';
import {
  countSamples,
  generateNoise,
  loopSignal,
  mixSignals,
} from '../../dev/fixtures/audioSignals.js';
import { applyGain, joinSamples } from '../../src/adapters/voiceScorer/frames.js';
import { createVoiceScorer } from '../../src/adapters/voiceScorer/index.js';
import { createLogger } from '../../src/logger.js';
import { readClips, readTimelines, removePauses } from './dataset.js';
import { cropGaps, measureGaps, renderDescription, scoreDescriptions } from './rendering.js';
import * as report from './report.js';

// npm runs this in server/, and INIT_CWD is where the command was typed.
const datasetDirectory = resolve(process.env.INIT_CWD ?? '', process.argv[2] ?? '');
if (!existsSync(join(datasetDirectory, 'pause-timelines.csv'))) {
  console.error('Usage: evaluate:voice DIRECTORY (it holds pause-timelines.csv and clips/)');
  process.exit(1);
}

/** Each description gets a different excerpt of `clips`, `gainDb` relative to the speaker. */
function defineBackground(clips, gainDb) {
  const background = applyGain(joinSamples(clips), gainDb);
  return (signal, index = 0) => mixSignals(signal, loopSignal(background, 50, countSamples(index)));
}

async function printTable(title, inputsByRowName, summarizeInput) {
  const rows = {};
  for (const [name, input] of Object.entries(inputsByRowName))
    rows[name] = await summarizeInput(input);
  console.log(`\n${title}`);
  console.table(rows);
}

const config = readDevConfig();
const scorer = await createVoiceScorer({ config, logger: createLogger(config) });
const timelines = await readTimelines(datasetDirectory);
const speech = removePauses(joinSamples(await readClips(datasetDirectory, 'speech_ko')));
const voiceClips = await readClips(datasetDirectory, 'speech_en');
const musicClips = await readClips(datasetDirectory, 'music');

await printTable(
  'Annotated pauses, against the controls',
  { controls: 'HC', MCI: 'MCI', "Alzheimer's": 'AD' },
  (diagnosis) => report.summarizeDiagnosis(timelines, diagnosis),
);

const gapLists = timelines.map(({ gaps }) => cropGaps(gaps));
const trueMeasurements = gapLists.map(measureGaps);
const descriptions = gapLists.map((gaps, index) => renderDescription(gaps, speech, index));
const cleanResults = await scoreDescriptions(scorer, descriptions);
const cleanBands = cleanResults.map(({ estimate }) => estimate);

async function summarizeCondition(condition) {
  const results = await scoreDescriptions(scorer, descriptions, condition);
  return report.summarizeAgreement(results, cleanBands);
}

await printTable(
  'Measured values, against the annotated ones',
  { 'mean pause (s)': 'meanPauseSeconds', 'pause ratio': 'pauseRatio' },
  (name) => report.summarizeMeasurement(name, cleanResults, trueMeasurements),
);

await printTable(
  'Bands, against those of the annotated pauses',
  { clean: cleanResults },
  (results) => report.summarizeAgreement(results, trueMeasurements.map(getPauseBand)),
);

await printTable(
  'Bands, against those of the clean renderings',
  {
    '20 dB quieter': { transformSignal: (signal) => applyGain(signal, -20) },
    'rain at 20 dB SNR': {
      transformSignal: defineBackground(await readClips(datasetDirectory, 'noise', 'rain'), -20),
    },
    'music at 20 dB SNR': { transformSignal: defineBackground(musicClips, -20) },
  },
  summarizeCondition,
);

await printTable(
  'A second voice',
  {
    '20 dB down, throughout': { transformSignal: defineBackground(voiceClips, -20) },
    '20 dB down, after the room check': {
      transformSignal: defineBackground(voiceClips, -20),
      skipsRoomCheck: true,
    },
    '10 dB down, after the room check': {
      transformSignal: defineBackground(voiceClips, -10),
      skipsRoomCheck: true,
    },
  },
  summarizeCondition,
);

await printTable(
  'No speaker',
  {
    silence: [new Float32Array(1), generateNoise(5)],
    noise: await readClips(datasetDirectory, 'noise'),
    music: musicClips,
  },
  async (clips) =>
    report.summarizeRefusals(
      await scoreDescriptions(
        scorer,
        clips.map((clip) => loopSignal(clip, 40)),
      ),
    ),
);

await scorer.close();
