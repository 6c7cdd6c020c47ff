const longestQuery = 1000;
const mostQuestions = 8;
const followUp = { turns: 3, turnLength: 100, questionLength: 120 };

const afterQuestion = /\n|(?<=[?？؟])/;

/** Both ends of a long text: people come to the point first or last. */
export function abridge(text: string, length: number): string {
  if (text.length <= length) return text;
  return `${text.slice(0, length / 2)} ${text.slice(-length / 2)}`;
}

/** In a very long burst, neighbours share a query. */
function questionsIn(burst: string): string[] {
  const questions = burst.split(afterQuestion).filter((part) => /[\p{L}\p{N}]/u.test(part));
  const size = Math.ceil(questions.length / mostQuestions);
  if (questions.length < 2) return [];
  return questions.flatMap((_, at) => (at % size ? [] : questions.slice(at, at + size).join(' ')));
}

/** What to search for: the whole burst, each question in it, and the burst as a follow-up to the thread. */
export function queriesFor(burst: string, thread: string[]): string[] {
  const recent = thread.slice(-followUp.turns).map((turn) => abridge(turn, followUp.turnLength));
  const inContext = [...recent, abridge(burst, followUp.questionLength)].join('\n');
  const queries = [burst, ...questionsIn(burst), ...(recent.length > 0 ? [inContext] : [])];
  return [...new Set(queries.map((query) => abridge(query.trim(), longestQuery)))];
}
