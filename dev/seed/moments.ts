import type { Overlay, OverlayColor, StickerId } from '@meanwhile/contract';
import { clip } from './media';
import { posts } from './posting';
import { minutesAgo, scene } from './scene';

function title(text: string, y: number, backdrop?: OverlayColor): Overlay {
  const look = { color: backdrop ?? 'white', hasBackdrop: Boolean(backdrop) };
  return { kind: 'text', text, ...look, x: 0.5, y, scale: 1, rotation: backdrop ? -3 : 0 };
}

function sticker(stickerId: StickerId, x: number, y: number, rotation: number): Overlay {
  return { kind: 'sticker', stickerId, x, y, scale: 0.7, rotation };
}

const sunrise = posts('yuna', {
  type: 'moment',
  text: 'Two hours uphill in the dark, for this.',
  media: [clip('sunrise')],
  musicTrackId: 'daybreak',
  edits: {
    filter: 'golden',
    overlays: [title('First light', 0.2), sticker('sparkles', 0.26, 0.29, -8)],
  },
  like: ['maya', 'theo', 'ines', 'kofi', 'greta', 'sami'],
  threads: [
    [
      ['theo', 'Is there a version that starts at ten?'],
      ['yuna', 'There is. It’s called a photo.'],
    ],
  ],
});

const wheel = posts('maya', {
  type: 'moment',
  text: 'It was going to be a mug. It had other plans.',
  media: [clip('wheel')],
  musicTrackId: 'kiln',
  edits: {
    filter: 'faded',
    overlays: [title('Slow hands', 0.37, 'indigo'), sticker('heart', 0.76, 0.45, 14)],
  },
  like: ['theo', 'ines', 'yuna', 'kofi'],
  save: ['theo'],
});

const oven = posts('kofi', {
  type: 'moment',
  text: 'The only colleague who is up before me.',
  media: [clip('oven')],
  musicTrackId: 'market',
  edits: {
    filter: 'golden',
    overlays: [title('4:30 a.m.', 0.17, 'amber'), sticker('flame', 0.76, 0.24, 12)],
  },
  like: ['maya', 'ines', 'omar'],
  threads: [
    [
      ['ines', 'That one has my name on it.'],
      ['kofi', 'That one and eleven more.'],
    ],
  ],
});

const oud = posts('omar', {
  type: 'moment',
  text: 'After the last student goes home.',
  media: [clip('oud')],
  musicTrackId: 'lanterns',
  edits: {
    filter: 'dusk',
    overlays: [title('One more song', 0.19, 'black'), sticker('star', 0.42, 0.36, -12)],
  },
  like: ['sami', 'greta', 'ines', 'maya'],
  threads: [[['greta', 'I leave the window open for this.']]],
});

export const moments = [
  scene(minutesAgo(900), oud),
  scene(minutesAgo(430), oven),
  scene(minutesAgo(240), wheel),
  scene(minutesAgo(130), sunrise),
];
