import { drawLake } from './art/scenery';
import { photo } from './attachments';
import { chat, reads } from './chat';
import { daysAgo, minutesAgo, scene } from './scene';

const dishwasher = chat('greta', 'maya', [
  ['greta', 'I bought your green teapot at the market. May it go in the dishwasher?'],
  {
    reply: 'It may! All of Maya’s glazed pieces are safe in the dishwasher and the microwave.',
    sources: ['Caring for your pottery'],
  },
]);

const teenClub = chat('sami', 'maya', [
  ['sami', 'hi, is there a class for people my age? i’m 15'],
  ['sami', 'and where is it'],
  {
    reply:
      'There is! Teen clay club is on Wednesdays at 4:30 pm, at 14 Dock Street. A parent or guardian signs you up.',
    sources: ['Teen clay club', 'Finding the studio'],
  },
  ['sami', 'thanks!'],
  { reply: null },
]);

const sunrise = chat('yuna', 'maya', [
  [
    'yuna',
    photo(
      drawLake,
      'The lake was exactly your harbour blue this morning. Come up with me next week?',
    ),
  ],
  ['maya', 'Yes! You bring the flask, I’ll bring the cups.'],
]);

const firstHike = chat('theo', 'yuna', [
  ['theo', 'Which sunrise hike is best for a beginner?'],
  {
    reply: 'Heron Lake loop. 5 km, gentle, about 90 minutes. Start an hour before sunrise.',
    sources: ['Beginner sunrise hike'],
  },
]);

const flatLoaf = chat('theo', 'kofi', [
  ['theo', 'My sourdough came out flat again. What am I doing wrong?'],
  {
    reply: 'Most likely it proofed too long, my friend. Shape it once it has risen by half.',
    sources: ['Flat loaves'],
  },
]);

const openingHours = chat('kofi', 'maya', [
  ['kofi', 'When does the studio close? I have bread to deliver.'],
  { reply: 'Open until 6 today.', sources: ['Opening hours'] },
]);

const kiln = chat('maya', 'theo', [['maya', 'Kiln’s cooling now. I’ll show you your bowl soon!']]);

const mugOrder = chat('ines', 'maya', [
  ['ines', 'Could you make 12 mugs for the café by next month?'],
  { reply: 'That’s Maya’s call. I’ve flagged it for her!', needsOwner: true },
]);

const saturdayClass = chat('theo', 'maya', [
  ['theo', 'Is the Saturday class still on? What should I bring?'],
  {
    reply: 'It’s on! 10 am at the Dock Street studio. Just bring an apron, the clay’s on Maya.',
    sources: ['Saturday classes'],
  },
]);

/** What the Digital Selves have answered, handed over and left alone. No wait is left running. */
export const activity = [
  scene(daysAgo(3, '14:10'), dishwasher),
  scene(daysAgo(2, '16:45'), teenClub),
  scene(daysAgo(1, '09:15'), sunrise),
  scene(daysAgo(1, '09:30'), reads('maya', 'greta', 'sami')),
  scene(daysAgo(1, '09:35'), (stage) => stage.call('maya', 'markSummarySeen', {})),
  scene(daysAgo(1, '18:20'), firstHike),
  scene(daysAgo(1, '19:05'), flatLoaf),
  scene(daysAgo(1, '19:30'), reads('theo', 'yuna', 'kofi')),
  scene(minutesAgo(88), openingHours),
  scene(minutesAgo(40), kiln),
  scene(minutesAgo(15), mugOrder),
  scene(minutesAgo(11), saturdayClass),
];
