import { translate } from '@meanwhile/backend/src/features/translation/translate';
import { expect, test } from 'vitest';
import { standInModel } from '../standInModel';

test.each([
  ['¡Hola! ¿Cómo estás? 😊', 'en', 'Hello! How are you? 😊'],
  [
    'Estoy aprendiendo español. ¡Muchas gracias por la clase! ¿Puedo llevar a mi hermana el sábado?',
    'en-GB',
    'I am learning Spanish. Thank you very much for the class! Can I bring my sister on Saturday?',
  ],
  ['See you at the market', 'es', 'Nos vemos en el mercado'],
  ['Buenos días, ¿cuánto cuesta una taza?', 'pt', 'Bom dia, quanto custa uma caneca?'],
  ['Thanks!', 'en', 'Thanks!'],
  ['Hola, murciélago', 'en', '(The stand-in knows only some of these words.) Hello, murciélago'],
  ['Guten Tag', 'en', '(The stand-in can’t put this into English.) Guten Tag'],
  ['Hello', 'ja', '(The stand-in can’t put this into Japanese.) Hello'],
])('%j in %s', async (text, language, expected) => {
  expect(await translate(standInModel(), text, language)).toBe(expected);
});
