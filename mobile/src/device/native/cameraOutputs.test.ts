import { expect, it, vi } from 'vitest';
import { recordClip, takePhoto } from './cameraOutputs';

function videoOutput() {
  const startRecording = vi.fn(async () => undefined);
  const finish = async () => startRecording.mock.lastCall[0]('/tmp/a clip.mp4', 'stopped');
  const stopRecording = vi.fn(finish);
  const createRecorder = vi.fn(async () => ({ startRecording, stopRecording }));
  return { startRecording, stopRecording, finish, createRecorder, setOutputSettings: vi.fn() };
}

it('gives a photo as a URI', async () => {
  const output = { capturePhotoToFile: async () => ({ filePath: '/tmp/1.jpg' }) };
  expect(await takePhoto(output)).toMatchObject({ kind: 'image', uri: 'file:///tmp/1.jpg' });
});

it.each(['before', 'after'])('gives a clip that is stopped %s it has started', async (when) => {
  const output = videoOutput();
  const stop = new AbortController();
  const clip = recordClip(output, stop.signal);
  if (when === 'after') await vi.waitFor(() => expect(output.startRecording).toHaveBeenCalled());
  stop.abort();
  expect(await clip).toMatchObject({ kind: 'video', uri: 'file:///tmp/a%20clip.mp4' });
});

it('fails when the recording does', async () => {
  const output = videoOutput();
  output.startRecording.mockImplementation(async (_finish, fail) => fail(new Error('Disk full')));
  await expect(recordClip(output, new AbortController().signal)).rejects.toThrow('Disk full');
});

it('fails when the recording does not start', async () => {
  const output = videoOutput();
  output.startRecording.mockRejectedValue(new Error('Not yet connected'));
  await expect(recordClip(output, new AbortController().signal)).rejects.toThrow('connected');
});

it('chooses H.264 before it makes the recorder', async () => {
  const output = videoOutput();
  await recordClip(output, AbortSignal.abort());
  expect(output.setOutputSettings).toHaveBeenCalledWith({ codec: 'h264' });
  expect(output.setOutputSettings).toHaveBeenCalledBefore(output.createRecorder);
});

it('keeps a clip that Android ended by itself, and then refuses to stop', async () => {
  const output = videoOutput();
  output.stopRecording.mockRejectedValue(new Error('Not currently recording!'));
  const stop = new AbortController();
  const clip = recordClip(output, stop.signal);
  await vi.waitFor(() => expect(output.startRecording).toHaveBeenCalled());
  await output.finish();
  stop.abort();
  expect(await clip).toMatchObject({ kind: 'video' });
});
