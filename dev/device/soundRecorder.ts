import { SOUND_REPORT_MS, type SoundRecorder } from '@meanwhile/mobile/src/device/sound';

const mimeType = 'audio/webm';

function peakDecibels(analyser: AnalyserNode): number {
  const samples = new Float32Array(analyser.fftSize);
  analyser.getFloatTimeDomainData(samples);
  return 20 * Math.log10(Math.max(...samples.map(Math.abs)));
}

export const soundRecorder: SoundRecorder = {
  async start(onReport) {
    const microphone = await navigator.mediaDevices.getUserMedia({ audio: true });
    const recorder = new MediaRecorder(microphone, { mimeType });
    const recorded = new Promise<string>((resolve) => {
      recorder.ondataavailable = ({ data }) => resolve(URL.createObjectURL(data));
    });
    const audio = new AudioContext();
    const analyser = new AnalyserNode(audio, { fftSize: 4096 });
    audio.createMediaStreamSource(microphone).connect(analyser);

    recorder.start();
    const startedAt = performance.now();
    const reporting = setInterval(
      () =>
        onReport({ elapsedMs: performance.now() - startedAt, decibels: peakDecibels(analyser) }),
      SOUND_REPORT_MS,
    );

    return {
      async stop() {
        clearInterval(reporting);
        recorder.stop();
        microphone.getTracks().forEach((track) => track.stop());
        await audio.close();
        return { uri: await recorded, name: 'recording.webm', mimeType };
      },
      erase: async () => URL.revokeObjectURL(await recorded),
    };
  },
};
