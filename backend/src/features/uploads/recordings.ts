import {
  Conversion,
  FilePathSource,
  FilePathTarget,
  Input,
  MATROSKA,
  MP3,
  Mp3OutputFormat,
  MP4,
  Mp4OutputFormat,
  OGG,
  OggOutputFormat,
  Output,
  QTFF,
  WAVE,
  WavOutputFormat,
  WEBM,
  WebMOutputFormat,
  type InputFormat,
  type OutputFormat,
} from 'mediabunny';
import type { Prepared } from './media';

const bufferBytes = 1024 * 1024;
const roundingSec = 0.5;

// The index goes first, so that playing can start before the rest has arrived.
const mp4 = new Mp4OutputFormat({ fastStart: 'reserve' });
const webm = new WebMOutputFormat();

/** What each accepted container is rewritten as. Playlists are left out: they name other files. */
const containers = new Map<InputFormat, OutputFormat>([
  [MP4, mp4],
  [QTFF, mp4],
  [WEBM, webm],
  [MATROSKA, webm],
  [MP3, new Mp3OutputFormat()],
  [OGG, new OggOutputFormat()],
  [WAVE, new WavOutputFormat()],
]);

async function withInput<Result>(
  file: string,
  use: (input: Input) => Promise<Result>,
): Promise<Result> {
  const source = new FilePathSource(file, { maxCacheSize: bufferBytes });
  const input = new Input({ source, formats: [...containers.keys()] });
  return use(input).finally(() => input.dispose());
}

/** Browsers also record H.264 into what they call WebM, which cannot hold it. */
async function containerFor(input: Input): Promise<OutputFormat> {
  const usual = containers.get(await input.getFormat()) ?? mp4;
  const codecs = await Promise.all((await input.getTracks()).map((track) => track.getCodec()));
  return codecs.every((codec) => codec && usual.getSupportedCodecs().includes(codec)) ? usual : mp4;
}

/** Copies the picture and the sound. Tags and data tracks, where the place is kept, stay behind. */
async function rewrite(input: Input, output: string): Promise<OutputFormat> {
  await requireWhole(input);
  const format = await containerFor(input);
  const conversion = await Conversion.init({
    input,
    output: new Output({ format, target: new FilePathTarget(output, { chunkSize: bufferBytes }) }),
    tracks: 'primary',
    copy: { mode: 'forced', shiftTolerance: Infinity },
    tags: {},
  });
  const lost = conversion.discardedTracks.find(({ reason }) => reason !== 'discarded_by_user');
  if (lost) throw new Error(`A track would be lost: ${lost.reason}`);
  await conversion.execute();
  return format;
}

/** A file that was cut short still states its whole length. */
async function requireWhole(input: Input): Promise<void> {
  const [stated, actual] = await Promise.all([
    input.getDurationFromMetadata(),
    input.computeDuration(),
  ]);
  const isWhole = actual > 0 && actual > (stated ?? 0) - roundingSec;
  if (!isWhole) throw new Error('The recording is empty or cut short.');
}

async function measure(input: Input): Promise<Prepared['facts']> {
  const durationSec = Math.round((await input.computeDuration()) * 1000) / 1000;
  const video = await input.getPrimaryVideoTrack();
  if (!video) return { kind: 'audio', durationSec };
  const [width, height] = await Promise.all([video.getDisplayWidth(), video.getDisplayHeight()]);
  return { kind: 'video', durationSec, width, height };
}

export async function prepareRecording(file: string, output: string): Promise<Prepared> {
  const format = await withInput(file, (input) => rewrite(input, output));
  const facts = await withInput(output, measure);
  const extension = format === mp4 && facts.kind === 'audio' ? '.m4a' : format.fileExtension;
  return { file: output, extension, facts };
}
