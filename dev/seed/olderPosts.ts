import { drawBuns } from './art/bakery';
import { drawRoofSupper, drawWine } from './art/cafe';
import { drawDahlias, drawGarden } from './art/garden';
import { drawMugs, drawShelves, drawTeapot } from './art/pottery';
import { drawing } from './media';
import { posts } from './posting';
import { daysAgo, scene } from './scene';

const firstClass = posts('theo', {
  text: 'First pottery class done. I went in to make a vase, and the clay and I settled on a bowl.',
  like: ['maya', 'omar', 'yuna'],
  threads: [[['maya', 'The clay wins the first ten rounds. See you Saturday!']]],
});

const teapot = posts('greta', {
  text: 'I went to the market for string. I have come home with a teapot and no string.',
  media: [drawing(drawTeapot)],
  like: ['kofi', 'maya', 'ines', 'yuna'],
  repost: ['kofi'],
});

const silence = posts('omar', {
  text: 'A student asked which note is the hardest. It is the rest. Everyone hurries through the rest.',
  like: ['theo', 'sami', 'ines', 'maya'],
  save: ['theo', 'sami'],
});

const buns = posts('kofi', {
  text: 'Cardamom buns, from Greta’s mother’s recipe. It took me four tries to earn a nod.',
  media: [drawing(drawBuns)],
  like: ['maya', 'theo', 'ines', 'greta', 'yuna', 'sami'],
  save: ['maya'],
  threads: [
    [
      ['greta', 'It was a small nod. More cardamom.'],
      ['kofi', 'Yes, chef.'],
    ],
  ],
});

const wineTasting = posts('ines', {
  text: 'Wine tasting on the roof, Friday at seven. Three glasses from the Douro, and my uncle will explain each one for longer than it takes to drink.',
  media: [drawing(drawWine)],
  ageRestricted: true,
});

const birthday = posts('maya', {
  text: 'Just for you two: birthday supper on the roof, last Friday of the month. This is last year’s cake, Kofi. No pressure!',
  media: [drawing(drawRoofSupper)],
  audience: 'close_friends',
  like: ['yuna', 'kofi'],
  threads: [[['yuna', 'Will stay up past nine for this.']]],
});

const firstSong = posts('sami', {
  text: 'played a whole song without stopping today. the cat stayed in the room. huge',
  like: ['omar', 'theo'],
  threads: [[['omar', 'A stern critic. Well done, Sami.']]],
});

const kilnDay = posts('maya', {
  text: 'Kiln day! Not a single crack, and the harbour blue came out deeper than ever. I may have hugged a mug while it was still warm.',
  media: [drawShelves, drawMugs].map(drawing),
  like: ['theo', 'ines', 'kofi', 'yuna', 'omar', 'greta'],
  save: ['ines', 'theo'],
  threads: [
    [
      ['ines', 'The yellow one is mine. I am saying it in public.'],
      ['maya', 'Already wrapped!'],
    ],
    [['theo', 'How are they all the same size? Is that allowed?']],
  ],
});

const dahlias = posts('greta', {
  text: 'Thirty-one summers in this garden, and the dahlias still surprise me. The gate is open on Sundays. Bring a jar and take some home.',
  media: [drawDahlias, drawGarden].map(drawing),
  like: ['kofi', 'yuna', 'ines', 'maya', 'omar'],
  repost: ['yuna'],
  save: ['maya'],
  threads: [[['maya', 'That coral! I’m going to spend all month chasing it in a glaze.']]],
});

const wobbly = posts('maya', {
  text: 'Someone in class apologised for a thumbprint in her cup. That’s not a flaw, that’s where your thumb goes!',
  like: ['theo', 'omar', 'ines', 'yuna'],
});

export const olderPosts = [
  scene(daysAgo(6, '13:05'), firstClass),
  scene(daysAgo(5, '16:20'), teapot),
  scene(daysAgo(4, '20:40'), silence),
  scene(daysAgo(3, '07:10'), buns),
  scene(daysAgo(3, '12:45'), wobbly),
  scene(daysAgo(3, '18:30'), wineTasting),
  scene(daysAgo(3, '20:15'), birthday),
  scene(daysAgo(2, '10:20'), dahlias),
  scene(daysAgo(2, '17:30'), firstSong),
  scene(daysAgo(2, '18:40'), kilnDay),
];
