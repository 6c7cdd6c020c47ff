import { BadRequestError, type OpenAI } from 'openai';
import { z } from 'zod';
import type { ChatModel } from './model';
import { ModelFailure } from './modelFailure';
import { openAiHost, type HostSettings } from './openAiHost';

interface ChatSettings extends HostSettings {
  name: string;
  contextTokens: number;
}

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

/** llama.cpp and vLLM read `enable_thinking`; llama.cpp and Ollama read `reasoning_effort`. */
async function completeWithoutThinking(
  { chat }: OpenAI,
  request: OpenAI.ChatCompletionCreateParamsNonStreaming,
  signal: AbortSignal,
): Promise<unknown> {
  const body = { ...request, chat_template_kwargs: { enable_thinking: false } };
  try {
    return await chat.completions.create({ ...body, reasoning_effort: 'none' }, { signal });
  } catch (error) {
    // vLLM refuses "none" in its older releases, and for models that always reason.
    const isEffortRefused =
      error instanceof BadRequestError && /reasoning.effort/i.test(error.message);
    if (!isEffortRefused) throw error;
    return chat.completions.create(body, { signal });
  }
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
      };
      return contentOf(
        await callHost(
          (client, signal) => completeWithoutThinking(client, body, signal),
          cancelled,
        ),
      );
    },
  };
}
