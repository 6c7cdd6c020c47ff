import { z } from 'zod';
import type { ChatModel } from './model';
import { ModelFailure } from './modelFailure';
import { openAiHost, type HostSettings } from './openAiHost';

export interface ChatSettings extends HostSettings {
  name: string;
  contextTokens: number;
}

// llama.cpp and vLLM read the first; llama.cpp and Ollama the second.
const thinkingOff = {
  chat_template_kwargs: { enable_thinking: false },
  reasoning_effort: 'none',
} as const;

// Low enough to keep to the notes, high enough that a second try differs from the first.
const temperature = 0.4;

const completion = z.object({
  choices: z.array(
    z.object({
      finish_reason: z.string().nullish(),
      message: z.object({ content: z.string().nullish() }),
    }),
  ),
});

const cutShort = ['length', 'content_filter', 'abort', 'error'];

function contentOf(answer: unknown): string {
  const choice = completion.safeParse(answer).data?.choices[0];
  if (!choice) throw new ModelFailure('The model server sent no chat completion.');
  const cutBy = cutShort.find((reason) => reason === choice.finish_reason);
  if (cutBy) throw new ModelFailure(`The model’s answer was cut short (${cutBy}).`);
  if (!choice.message.content?.trim()) throw new ModelFailure('The model’s answer was empty.');
  return choice.message.content;
}

export function openAiChat({ name, contextTokens, ...host }: ChatSettings): ChatModel {
  const callHost = openAiHost(host);
  return {
    contextTokens,
    async complete({ messages, maxTokens, format, signal: cancelled }) {
      const body = {
        model: name,
        messages,
        max_tokens: maxTokens,
        temperature,
        response_format: format && { type: 'json_schema' as const, json_schema: format },
        ...thinkingOff,
      };
      return contentOf(
        await callHost(
          (client, signal) => client.chat.completions.create(body, { signal }),
          cancelled,
        ),
      );
    },
  };
}
