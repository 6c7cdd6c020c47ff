// Hosts read the likes of <|im_start|> and [INST] as the start of a turn, even inside a message.
const markup = /<(?=[a-zA-Z|｜/<])|\[(?=\/?[A-Z_]{3,}\])|[\u0085\u2028\u2029]/g;

/** One line of JSON, in which whatever people wrote stays text. */
export function quoteData(data: object): string {
  return JSON.stringify(data).replace(
    markup,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
}
