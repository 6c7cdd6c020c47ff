import { randomUUID } from 'node:crypto';
import { recordSilence } from '@meanwhile/dev/seed/art/tune';
import { upload } from '../uploads/steps';

export async function sendContent(person, chat, content) {
  const payload = { clientId: randomUUID(), conversationId: chat.id, ...content };
  return (await person.emit('message:send', payload)).message;
}

export function uploadRecording(person, seconds = 1) {
  return upload(person, recordSilence(seconds), 'note.wav');
}
