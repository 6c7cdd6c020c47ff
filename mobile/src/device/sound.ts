import type { LocalFile } from './files';

export const SOUND_REPORT_MS = 100;

export interface RecordingReport {
  elapsedMs: number;
  /** Zero is the loudest that the microphone can take, and quieter is below it. */
  decibels: number;
}

export interface Recording {
  stop(): Promise<LocalFile>;
  /** Removes the file that `stop` gave. */
  erase(): Promise<void>;
}

export interface SoundRecorder {
  /** Needs the microphone permission. Reports every `SOUND_REPORT_MS`. */
  start(onReport: (report: RecordingReport) => void): Promise<Recording>;
}

export interface PlayRequest {
  /** A file on the phone, or a link. */
  uri: string;
  fromMs: number;
  /** Called every `SOUND_REPORT_MS` once the sound can be heard. */
  onPosition(positionMs: number): void;
  signal: AbortSignal;
}

export interface SoundPlayer {
  /** Resolves when the sound has ended, or `signal` has stopped it. */
  play(request: PlayRequest): Promise<void>;
}
