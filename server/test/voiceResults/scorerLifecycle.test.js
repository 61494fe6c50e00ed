import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { mkdtemp, readdir, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { synthesizeVoiceParts } from '../../dev/fixtures/voice.js';
import { createDevVoiceScorer } from '../../dev/voiceScorer.js';
import { createVoiceScorer } from '../../src/adapters/voiceScorer/index.js';
import {
  removeLeftoverFiles,
  runWithTemporaryFile,
} from '../../src/adapters/voiceScorer/temporaryFile.js';
import { buildScorerOptions } from '../support/voice.js';

const MISSING_FFMPEG = { FFMPEG_PATH: '/nonexistent/ffmpeg' };
const INVALID_AUDIO = { descriptionAudio: Buffer.from('text') };

const temporaryDirectory = await mkdtemp(join(tmpdir(), 'naranhi-test-'));
process.env.TMPDIR = temporaryDirectory;
await writeFile(join(temporaryDirectory, 'naranhi-recording-leftover'), '');
await writeFile(join(temporaryDirectory, 'unrelated'), '');
const scorer = await createVoiceScorer(buildScorerOptions());

after(async () => {
  await scorer.close();
  await rm(temporaryDirectory, { recursive: true });
});

const listFiles = () => readdir(temporaryDirectory);

test('removes the leftovers of a crash at start-up', async () => {
  assert.deepEqual(await listFiles(), ['unrelated']);
});

test('leaves no file after a result or a refusal', async () => {
  await scorer.score({ ...(await synthesizeVoiceParts()), language: 'ko' });
  await scorer.score(INVALID_AUDIO);

  assert.deepEqual(await listFiles(), ['unrelated']);
});

test('has unlinked a file by the time it holds audio', async () => {
  assert.deepEqual(await runWithTemporaryFile(Buffer.from('audio'), listFiles), ['unrelated']);
});

test('keeps a file readable while another start-up removes leftovers', async () => {
  const text = await runWithTemporaryFile(Buffer.from('audio'), async (fileDescriptor) => {
    await removeLeftoverFiles();
    return readFileSync(fileDescriptor, 'utf8');
  });

  assert.equal(text, 'audio');
});

test('refuses a task only while the queue is full', async () => {
  const queuedTasks = Array.from({ length: 10 }, () => scorer.score(INVALID_AUDIO));

  await assert.rejects(scorer.score(INVALID_AUDIO), { statusCode: 503, code: 'voice_scorer_busy' });
  await Promise.all(queuedTasks);
  await assert.doesNotReject(scorer.score(INVALID_AUDIO));
});

test('refuses to start without ffmpeg', async () => {
  await assert.rejects(
    createVoiceScorer(buildScorerOptions(MISSING_FFMPEG)),
    /needs ffmpeg.*FFMPEG_PATH/,
  );
});

test('warns and answers 503 in development without ffmpeg', async (context) => {
  const options = buildScorerOptions(MISSING_FFMPEG);
  const warn = context.mock.method(options.logger, 'warn');

  const devScorer = await createDevVoiceScorer(options);

  assert.match(warn.mock.calls[0].arguments[0], /needs ffmpeg/);
  await assert.rejects(devScorer.score(INVALID_AUDIO), { statusCode: 503 });
});
