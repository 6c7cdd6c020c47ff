import { drawBuns } from './art/bakery';
import { drawCoffee, drawRoofSupper } from './art/cafe';
import { upright } from './art/drawing';
import { drawCamp, drawMist, drawSunrise } from './art/hills';
import { drawMugs, drawShelves, drawTeapot } from './art/pottery';
import { drawHarbour, drawLake } from './art/scenery';
import type { Handle } from './cast';
import { clip, drawing, type Medium } from './media';
import { posts } from './posting';
import { daysAgo, minutesAgo, scene, type Scene } from './scene';

function story(author: Handle, medium: Medium, text: string): Scene['play'] {
  return posts(author, { type: 'story', text, media: [medium] });
}

function highlight(author: Handle, medium: Medium, text: string): Scene['play'] {
  return posts(author, { type: 'story', text, media: [medium], isHighlight: true });
}

function framed(draw: () => string, left: number, width: number, bottom?: number): Medium {
  return drawing(() => upright(draw(), left, width, bottom));
}

const buns = framed(() => drawBuns(86), 50, 700, 920);
const camp = framed(drawCamp, 230, 360);
const coffee = framed(drawCoffee, 0, 800, 1000);
const harbour = framed(drawHarbour, 770, 675, 1200);
const lake = framed(drawLake, 420, 760, 1200);
const mist = framed(drawMist, 340, 337);
const mugs = framed(drawMugs, 190, 440, 740);
const roofSupper = framed(drawRoofSupper, 190, 420, 700);
const shelves = framed(drawShelves, 20, 560, 790);
const sunrise = framed(drawSunrise, 300, 337);
const teapot = framed(drawTeapot, 0, 800, 880);

export const stories = [
  scene(daysAgo(6, '07:10'), highlight('yuna', sunrise, 'Worth the alarm')),
  scene(daysAgo(5, '15:20'), highlight('maya', teapot, 'It pours!')),
  scene(daysAgo(4, '21:40'), highlight('yuna', camp, 'Home for the night')),
  scene(daysAgo(3, '11:05'), highlight('maya', shelves, 'The studio')),
  scene(daysAgo(2, '08:15'), highlight('yuna', mist, 'Above the mist')),
  scene(minutesAgo(840), story('ines', roofSupper, 'Closed early. No regrets.')),
  scene(minutesAgo(410), story('kofi', clip('oven'), 'First bake of the day')),
  scene(minutesAgo(320), story('theo', harbour, 'Took the long way to class')),
  scene(minutesAgo(260), story('kofi', buns, 'Six left. Be quick.')),
  scene(minutesAgo(170), story('maya', mugs, 'Still warm from the kiln')),
  scene(minutesAgo(95), story('ines', coffee, 'New beans on the grinder')),
  scene(minutesAgo(40), story('yuna', lake, 'Today’s office')),
];
