import type { OutgoingMessage } from '@meanwhile/contract';
import { recordTune } from './art/tune';
import type { Handle } from './cast';
import { drawing } from './media';
import type { Stage } from './stage';

type Unaddressed<Kind> = Kind extends unknown ? Omit<Kind, 'clientId' | 'conversationId'> : never;

/** Uploads whatever a message needs, and answers with its content. */
export type Attachment = (stage: Stage, sender: Handle) => Promise<Unaddressed<OutgoingMessage>>;

export function photo(draw: () => string, caption: string): Attachment {
  return async (stage, sender) => {
    const { id } = await drawing(draw)(stage, sender);
    return { kind: 'image', uploadId: id, body: caption };
  };
}

export function pin(lat: number, lng: number): Attachment {
  return async () => ({ kind: 'location', lat, lng });
}

export const oudPractice: Attachment = async (stage, sender) => {
  const { wav, waveform } = recordTune();
  const { id } = await stage.upload(sender, wav);
  return { kind: 'voice', uploadId: id, waveform };
};
