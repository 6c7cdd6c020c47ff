import type { ChatModel } from '@meanwhile/backend/src/adapters/model/model';
import { readPrompt } from './standIn/readPrompt';

export function standInModel(): ChatModel {
  return {
    contextTokens: 32_768,
    async complete(request) {
      const reply = `${readPrompt(request).scene.ownerName} will answer that.`;
      return JSON.stringify({ reply, notes: [], needsOwner: true });
    },
  };
}
