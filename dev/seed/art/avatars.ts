import type { Handle } from '../cast';

/** Shapes in the hair's colour: behind the shoulders, and over the face. */
const hairstyles = {
  long: {
    back: '<path d="M25 45C25 24 36 16 50 16s25 8 25 29c0 12 3 22 1 36H24c-2-14 1-24 1-36Z"/>',
    front: '<path d="M29 49c-2-20 9-28 21-28s23 8 21 28c-3-6-9-10-12-17-7 7-22 7-30 17Z"/>',
  },
  tousled: {
    back: '',
    front:
      '<path d="M30 47c-4-12-2-21 6-24 3-6 14-8 21-5l6-2v5c10 3 11 15 7 26-2-3-3-7-4-12-8 4-20 3-29-1-2 5-5 8-7 13Z"/>',
  },
  waves: {
    back: '<path d="M50 15c9-2 19 3 21 11 7 4 8 12 6 17 6 6 5 13 2 17 4 9-1 18-11 18H32c-10 0-15-9-11-18-3-4-4-11 2-17-2-5-1-13 6-17 2-8 12-13 21-11Z"/>',
    front: '<path d="M29 48c-2-19 9-27 21-27s23 8 21 27c-6-8-17-8-21-18-4 10-15 10-21 18Z"/>',
  },
  curls: {
    back: '<ellipse cx="50" cy="35" rx="22" ry="18"/>',
    front:
      '<circle cx="33" cy="31" r="7"/><circle cx="39" cy="25" r="8"/><circle cx="50" cy="23" r="9"/><circle cx="61" cy="25" r="8"/><circle cx="67" cy="31" r="7"/>',
  },
  bob: {
    back: '<path d="M24 45c0-20 11-29 26-29s26 9 26 29v17c0 7-5 10-11 10H35c-6 0-11-3-11-10Z"/>',
    front: '<path d="M29 46c-1-18 9-25 21-25s22 7 21 25l-4-8H47l-2-7-3 7h-9Z"/>',
  },
  bearded: {
    back: '',
    front:
      '<path d="M30 46c-5-19 6-28 20-28s25 9 20 28l-5-13c-9 2-21 2-30 0Z"/><path d="M30 50c2 6 5 9 9 9 4-4 18-4 22 0 4 0 7-3 9-9 1 16-8 24-20 24s-21-8-20-24Z"/>',
  },
  bun: {
    back: '<circle cx="50" cy="17" r="9"/>',
    front: '<path d="M29 48c-4-19 8-28 21-28s25 9 21 28c-4-9-14-10-21-17-7 7-17 8-21 17Z"/>',
  },
  beanie: {
    back: '<ellipse cx="50" cy="41" rx="23" ry="14"/>',
    front:
      '<path d="M29 33c0-24 42-24 42 0Z" fill="#F2784B"/><path d="M27 32q23-9 46 0v8q-23-8-46 0Z" fill="#D95A33"/>',
  },
};

const earrings =
  '<g fill="none" stroke="#FFD166" stroke-width="1.5"><circle cx="29" cy="57" r="3"/><circle cx="71" cy="57" r="3"/></g>';
const glasses =
  '<g fill="none" stroke="#A23E55" stroke-width="1.5"><circle cx="41.5" cy="48" r="6.5"/><circle cx="58.5" cy="48" r="6.5"/><path d="M48 47h4"/></g>';

interface Look {
  ground: string;
  skin: string;
  hair: string;
  top: string;
  style: keyof typeof hairstyles;
}

const looks: Record<Handle, Look> = {
  maya: { ground: '#FFA9BA', skin: '#CE8E62', hair: '#2A1B2E', top: '#5661E0', style: 'long' },
  theo: { ground: '#8FD3F7', skin: '#F8CDAB', hair: '#7A4526', top: '#F2784B', style: 'tousled' },
  ines: { ground: '#FFD58A', skin: '#A9683F', hair: '#24181C', top: '#1F9C85', style: 'waves' },
  kofi: { ground: '#B9A8FF', skin: '#7D4A2D', hair: '#1B1320', top: '#FFB938', style: 'curls' },
  yuna: { ground: '#A5EBCB', skin: '#FBDCC2', hair: '#1F1B33', top: '#E5507A', style: 'bob' },
  omar: { ground: '#FFB79B', skin: '#DBA374', hair: '#33241F', top: '#2F4699', style: 'bearded' },
  greta: { ground: '#7FA8F0', skin: '#F7D0BA', hair: '#ECEDF5', top: '#4C8055', style: 'bun' },
  sami: { ground: '#DDEB8F', skin: '#C98858', hair: '#35211A', top: '#6C4BC2', style: 'beanie' },
  priya: { ground: '#9FE3E0', skin: '#C08457', hair: '#261A1A', top: '#B5446E', style: 'bun' },
};

const accessories: Partial<Record<Handle, string>> = { maya: earrings, greta: glasses };

export function drawAvatar(handle: Handle): string {
  const { ground, skin, hair, top, style } = looks[handle];
  return `<svg xmlns="http://www.w3.org/2000/svg" width="288" height="288" viewBox="2 2 96 96">
    <rect width="100" height="100" fill="${ground}"/>
    <g fill="${hair}">${hairstyles[style].back}</g>
    <path d="M14 100c1-18 15-25 36-25s35 7 36 25Z" fill="${top}"/>
    <path d="M42 62h16v14c-2 8-14 8-16 0Z" fill="${skin}"/>
    <path d="M42 62h16v9c-5 4-11 4-16 0Z" fill="#4A1D10" opacity=".2"/>
    <g fill="${skin}">
      <circle cx="30" cy="50" r="4"/><circle cx="70" cy="50" r="4"/>
      <rect x="30.5" y="24" width="39" height="46" rx="19.5"/>
    </g>
    <g fill="#F2555A" opacity=".25"><circle cx="37.5" cy="55" r="3.6"/><circle cx="62.5" cy="55" r="3.6"/></g>
    <g fill="${hair}">${hairstyles[style].front}</g>
    <g fill="#1B1320"><ellipse cx="42" cy="48" rx="2.1" ry="2.5"/><ellipse cx="58" cy="48" rx="2.1" ry="2.5"/></g>
    <g fill="#FFF"><circle cx="42.7" cy="47.1" r=".7"/><circle cx="58.7" cy="47.1" r=".7"/></g>
    <g fill="none" stroke="#2B130C" stroke-width="1.3" stroke-linecap="round">
      <path d="M39 43q3-1.8 6-.4M55 42.6q3-1.4 6 .4" opacity=".6"/>
      <path d="M48.3 53.5q1.7 1.4 3.4 0" opacity=".35"/>
    </g>
    <path d="M44 58.5q6 1.5 12 0c-1 6.5-11 6.5-12 0Z" fill="#FFF" stroke="#7E2F2F" stroke-width="1.1" stroke-linejoin="round"/>
    ${accessories[handle] ?? ''}
  </svg>`;
}
