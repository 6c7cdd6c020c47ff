import { drawHarbour } from './art/scenery';
import { oudPractice, photo, pin } from './attachments';
import { chat, reads } from './chat';
import { daysAgo, scene } from './scene';

const firstBowl = chat('theo', 'maya', [
  ['theo', 'Thanks for the class! I found clay in my ear on the bus home.'],
  ['maya', 'Ha, that means you did it right!'],
  ['theo', 'Be honest. Is my bowl a bowl?'],
  ['maya', 'It’s a very confident plate. Which glaze do you want on it?'],
  ['theo', 'The deep blue one by the window, please.'],
  ['maya', 'Harbour blue, lovely choice. It goes in with the next firing.'],
]);

const harbourWalk = chat('theo', 'maya', [
  ['theo', photo(drawHarbour, 'I think I found where your blue comes from.')],
  ['maya', 'Caught! The best view is from the bench right here.'],
  ['maya', pin(38.69605, -9.4191)],
  ['theo', oudPractice],
  [
    'theo',
    'Estoy aprendiendo español. ¡Muchas gracias por la clase! ¿Puedo llevar a mi hermana el sábado?',
  ],
  ['maya', 'The oud and Spanish too? Show-off. Of course you can!'],
]);

const fairTrade = chat('kofi', 'maya', [
  ['kofi', 'I dropped the big mixing bowl. We held a short service.'],
  ['maya', 'Oh no! I have its twin on the seconds shelf.'],
  ['kofi', 'Two rye loaves for it?'],
  ['maya', 'Add a cardamom bun and it’s yours.'],
]);

const oudLesson = chat('theo', 'omar', [
  ['theo', 'Ten minutes a day, all week. My fingertips have filed a complaint.'],
  ['omar', 'Good. They will withdraw it in a fortnight. Keep the tempo slow.'],
  ['theo', 'Slow is the only tempo I have.'],
]);

const cafeCups = chat('ines', 'maya', [
  ['ines', 'Three people asked about your espresso cups today. One tried to leave with his.'],
  ['maya', 'Best review I’ve ever had!'],
]);

const market = chat('omar', 'maya', [
  ['omar', 'They have put me beside your stall on Sunday. Any requests?'],
  ['maya', 'The slow one from last time! I sold four teapots during it.'],
  ['omar', 'Then I shall play it twice.'],
  ['maya', 'See you at the market'],
]);

/** From before anyone had a Digital Self. */
export const conversations = [
  scene(daysAgo(6, '17:20'), firstBowl),
  scene(daysAgo(5, '08:05'), fairTrade),
  scene(daysAgo(5, '15:40'), cafeCups),
  scene(daysAgo(5, '18:05'), harbourWalk),
  scene(daysAgo(5, '20:10'), oudLesson),
  scene(daysAgo(4, '11:30'), market),
  scene(daysAgo(4, '12:00'), reads('omar', 'maya', 'theo')),
];
