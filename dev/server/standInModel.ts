import type { ChatModel } from '@meanwhile/backend/src/adapters/model/model';
import { translationFormat } from '@meanwhile/backend/src/features/translation/prompt';
import { compose } from './standIn/compose';
import { consider } from './standIn/consider';
import { greet } from './standIn/greet';
import { readPrompt } from './standIn/readPrompt';
import { translateByGlossary } from './standIn/translate';

/**
 * Answers without a language model, by quoting the sentences of its prompt's notes that share a
 * question's words. It knows English only, and hands over to the owner when in doubt.
 * Asked to translate, it looks the words up in a small glossary.
 */
export function standInModel(): ChatModel {
  return {
    contextTokens: 32_768,
    async complete(request) {
      if (request.format?.name === translationFormat.name) {
        const line = JSON.parse(request.messages.at(-1)?.content ?? '');
        return JSON.stringify({ translation: translateByGlossary(line) });
      }
      const situation = readPrompt(request);
      if (situation.isGreeting) return JSON.stringify({ ...greet(situation), needsOwner: false });
      const points = consider(situation);
      const notes = [...new Set([...points.answers, ...points.related].map((fact) => fact.note))];
      const needsOwner = points.leftOver !== undefined || situation.unseen.length > 0;
      const isBareThanks =
        !needsOwner &&
        notes.length === 0 &&
        [...points.courtesies].every((one) => one === 'thanks');
      const reply = isBareThanks && situation.mayStaySilent ? '' : compose(points, situation);
      return JSON.stringify({ reply, notes, needsOwner });
    },
  };
}
