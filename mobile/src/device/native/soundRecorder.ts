import BlobUtil from 'react-native-blob-util';
import {
  AudioEncoderAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { SOUND_REPORT_MS, type SoundRecorder } from '../sound';
import { toUri } from './paths';

const speechInM4a: AudioSet = {
  AudioChannels: 1,
  AudioSamplingRate: 44_100,
  AudioEncodingBitRate: 48_000,
  OutputFormatAndroid: OutputFormatAndroidType.MPEG_4,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AVFormatIDKeyIOS: 'aac',
  AVNumberOfChannelsKeyIOS: 1,
};

export const soundRecorder: SoundRecorder = {
  async start(onReport) {
    const path = `${BlobUtil.fs.dirs.CacheDir}/recording-${Date.now()}.m4a`;
    const sound = createSound();
    sound.setSubscriptionDuration(SOUND_REPORT_MS / 1000);
    sound.addRecordBackListener(({ currentPosition, currentMetering = -Infinity }) =>
      onReport({ elapsedMs: currentPosition, decibels: currentMetering }),
    );
    await sound.startRecorder(path, speechInM4a, true);

    return {
      async stop() {
        sound.removeRecordBackListener();
        await sound.stopRecorder();
        return { uri: toUri(path), name: 'recording.m4a', mimeType: 'audio/mp4' };
      },
      erase: () => BlobUtil.fs.unlink(path),
    };
  },
};
