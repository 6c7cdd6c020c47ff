import { BadRequestError, type OpenAI } from 'openai';
import { z } from 'zod';
import type { SpeechModel } from './model';
import { ModelFailure } from './modelFailure';
import { openAiHost, type HostSettings } from './openAiHost';

const transcription = z.object({ text: z.string() });

/** whisper.cpp hears English unless it is told "auto", which vLLM refuses as an unknown language. */
async function transcribeAnyLanguage(
  { audio }: OpenAI,
  request: { model: string; file: File },
  signal: AbortSignal,
): Promise<unknown> {
  try {
    return await audio.transcriptions.create({ ...request, language: 'auto' }, { signal });
  } catch (error) {
    if (!(error instanceof BadRequestError && /language/i.test(error.message))) throw error;
    return audio.transcriptions.create(request, { signal });
  }
}

export function openAiSpeech({ name, ...host }: HostSettings & { name: string }): SpeechModel {
  const callHost = openAiHost(host);
  return {
    async transcribe(file, cancelled) {
      const answer = await callHost(
        (client, signal) => transcribeAnyLanguage(client, { model: name, file }, signal),
        cancelled,
      );
      const { data } = transcription.safeParse(answer);
      if (!data) throw new ModelFailure('The model server sent no transcription.');
      return data.text;
    },
  };
}
