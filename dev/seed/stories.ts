import { drawBuns } from './art/bakery';
import { drawCoffee, drawRoofSupper } from './art/cafe';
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

function highlight(author: Handle, draw: () => string, text: string): Scene['play'] {
  return posts(author, { type: 'story', text, media: [drawing(draw)], isHighlight: true });
}

export const stories = [
  scene(daysAgo(6, '07:10'), highlight('yuna', drawSunrise, 'Worth the alarm')),
  scene(daysAgo(5, '15:20'), highlight('maya', drawTeapot, 'It pours!')),
  scene(daysAgo(4, '21:40'), highlight('yuna', drawCamp, 'Home for the night')),
  scene(daysAgo(3, '11:05'), highlight('maya', drawShelves, 'The studio')),
  scene(daysAgo(2, '08:15'), highlight('yuna', drawMist, 'Above the mist')),
  scene(minutesAgo(840), story('ines', drawing(drawRoofSupper), 'Closed early. No regrets.')),
  scene(minutesAgo(410), story('kofi', clip('oven'), 'First bake of the day')),
  scene(minutesAgo(320), story('theo', drawing(drawHarbour), 'Took the long way to class')),
  scene(minutesAgo(260), story('kofi', drawing(drawBuns), 'Six left. Be quick.')),
  scene(minutesAgo(170), story('maya', drawing(drawMugs), 'Still warm from the kiln')),
  scene(minutesAgo(95), story('ines', drawing(drawCoffee), 'New beans on the grinder')),
  scene(minutesAgo(40), story('yuna', drawing(drawLake), 'Today’s office')),
];
