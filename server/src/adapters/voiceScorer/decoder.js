import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { arrayBuffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { SAMPLE_RATE, scaleSamples } from './frames.js';
import { runWithTemporaryFile } from './temporaryFile.js';

const INT16_FULL_SCALE = 32_768;
const DECODE_TIMEOUT_MS = 30_000;
// Playlist formats are excluded, because they make ffmpeg open other files.
const ALLOWED_FORMATS = 'mov,aac,wav,flac,mp3,ogg,matroska';

export class FfmpegUnavailableError extends Error {}

export async function assertFfmpegAvailable(ffmpegPath) {
  try {
    await promisify(execFile)(ffmpegPath, ['-version']);
  } catch (error) {
    throw new FfmpegUnavailableError(
      `Voice scoring needs ffmpeg, but "${ffmpegPath}" did not run (${error.code}). Install it or set FFMPEG_PATH.`,
    );
  }
}

/** ffmpeg reads a file, not a pipe, because it must seek to the index at the end of an m4a. */
async function runFfmpeg(fileDescriptor, { ffmpegPath, maxSeconds }) {
  const ffmpegArguments = [
    ['-nostdin', '-threads', '1'],
    ['-protocol_whitelist', 'file', '-format_whitelist', ALLOWED_FORMATS],
    ['-i', '/dev/fd/3', '-map', '0:a:0', '-t', String(maxSeconds)],
    ['-ac', '1', '-ar', String(SAMPLE_RATE), '-f', 's16le', 'pipe:1'],
  ].flat();
  const ffmpeg = spawn(ffmpegPath, ffmpegArguments, {
    stdio: ['ignore', 'pipe', 'ignore', fileDescriptor],
    timeout: DECODE_TIMEOUT_MS,
    killSignal: 'SIGKILL',
  });
  const [output, [exitCode]] = await Promise.all([
    arrayBuffer(ffmpeg.stdout),
    once(ffmpeg, 'close'),
  ]);
  return new Int16Array(exitCode === 0 ? output : 0);
}

/** Returns up to `options.maxSeconds` of mono samples from -1 to 1; none if `bytes` is not audio. */
export async function decodeAudio(bytes, options) {
  const samples = await runWithTemporaryFile(bytes, (descriptor) => runFfmpeg(descriptor, options));
  return scaleSamples(samples, 1 / INT16_FULL_SCALE);
}
