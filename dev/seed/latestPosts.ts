import { drawLoaves } from './art/bakery';
import { drawCafe, drawCoffee } from './art/cafe';
import { drawCamp, drawMist, drawSunrise } from './art/hills';
import { drawOud } from './art/music';
import { drawLemonBowl } from './art/pottery';
import { clip, drawing } from './media';
import { posts } from './posting';
import { daysAgo, minutesAgo, scene } from './scene';

const loaves = posts('kofi', {
  text: 'Flour, water, salt and thirty-six hours. Stand close and you can hear the crust sing as it cools.',
  media: [drawing(drawLoaves)],
  like: ['maya', 'theo', 'ines', 'greta', 'omar'],
  repost: ['ines'],
  save: ['theo'],
});

const lostProperty = posts('ines', {
  text: 'Left at the café this week: two umbrellas, one glove, and chapter nine of somebody’s novel. Please come back. We need to know if she gets on the boat.',
  like: ['maya', 'kofi', 'omar', 'greta'],
  threads: [[['omar', 'One umbrella is mine. About the boat, I can say nothing.']]],
});

const slugs = posts('greta', {
  text: 'Lettuces planted: twelve. Lettuces remaining: three. I hope the snails are proud.',
  like: ['kofi', 'yuna', 'theo'],
});

const oldOud = posts('omar', {
  text: 'New strings on my grandfather’s oud. Made in Damascus in 1962, and still the best voice in the family.',
  media: [drawing(drawOud)],
  like: ['maya', 'theo', 'ines', 'sami', 'kofi', 'greta'],
  save: ['sami'],
  threads: [
    [
      ['sami', 'can i try it on thursday'],
      ['omar', 'With clean hands, and sitting down. Yes.'],
    ],
  ],
});

const canoe = posts('yuna', {
  text: 'Day off. No signal. No complaints.',
  media: [clip('canoe')],
  like: ['maya', 'theo', 'greta', 'kofi'],
});

const lemons = posts('theo', {
  text: 'Bought one of Maya’s bowls so mine has something to look up to. Then had to buy lemons. This hobby has hidden costs.',
  media: [drawing(drawLemonBowl)],
  like: ['maya', 'yuna', 'omar'],
});

const awning = posts('ines', {
  text: 'Bom dia! New awning, same swallow. The pastéis are warm and the window seat is free.',
  media: [drawCafe, drawCoffee].map(drawing),
  like: ['maya', 'kofi', 'omar', 'theo', 'yuna'],
  repost: ['maya'],
  threads: [
    [
      ['maya', 'Save me two!'],
      ['ines', 'I saved you three. I know you.'],
    ],
  ],
});

const starter = posts('kofi', {
  text: 'Day 9 of the new sourdough starter. It has opinions now.',
  like: ['maya', 'theo', 'ines', 'yuna'],
  threads: [
    [
      ['theo', 'How often should I feed a starter? Mine has gone very quiet.'],
      {
        reply:
          'Once a day, my friend, with equal weights of flour and water. Once a week if it lives in the fridge.',
        sources: ['Feeding a starter'],
      },
    ],
  ],
});

const sunrise = posts('yuna', {
  text: 'Up at 4 for this. Worth every cold finger.',
  media: [drawSunrise, drawMist, drawCamp].map(drawing),
  like: ['maya', 'theo', 'ines', 'kofi', 'omar', 'greta', 'sami'],
  save: ['maya', 'theo'],
  threads: [
    [
      ['greta', 'How lovely. Is there a sunrise hike for a beginner with old knees?'],
      {
        reply: 'Heron Lake loop. 5 km, gentle, about 90 minutes. Park at the boathouse.',
        sources: ['Beginner sunrise hike'],
      },
      ['yuna', 'And I’ll carry the flask, Greta. Pick a day.'],
    ],
  ],
});

export const latestPosts = [
  scene(daysAgo(1, '07:05'), loaves),
  scene(daysAgo(1, '11:10'), slugs),
  scene(daysAgo(1, '16:15'), lostProperty),
  scene(daysAgo(1, '17:20'), oldOud),
  scene(daysAgo(1, '17:50'), canoe),
  scene(minutesAgo(310), lemons),
  scene(minutesAgo(250), awning),
  scene(minutesAgo(190), starter),
  scene(minutesAgo(130), sunrise),
];
