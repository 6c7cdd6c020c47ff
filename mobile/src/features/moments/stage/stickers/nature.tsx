import { Circle, Path } from 'react-native-svg';
import { stickerColors } from '../../../../theme/momentColors';
import type { Drawing } from './drawing';
import { Face } from './Face';

const { blue, cream, forest, green, orange, paper, red, sky, violet, yellow } = stickerColors;

const moonStar = 'M74 16l3 8 8 3-8 3-3 8-3-8-8-3 8-3z';
const clouds =
  'M16 76a7 7 0 0 1 0-14a9 9 0 0 1 17 0a7 7 0 0 1 0 14zM67 76a7 7 0 0 1 0-14a9 9 0 0 1 17 0a7 7 0 0 1 0 14z';

export const nature = {
  sun: {
    outline:
      'M50 8l8 11 13-5 2 13 13 2-5 13 11 8-11 8 5 13-13 2-2 13-13-5-8 11-8-11-13 5-2-13-13-2 5-13-11-8 11-8-5-13 13-2 2-13 13 5z',
    color: orange,
    details: (
      <>
        <Circle cx={50} cy={50} r={27} fill={yellow} />
        <Face x={50} y={49} />
      </>
    ),
  },
  moon: {
    outline: `M46 12A38 38 0 1 0 86 60A32 32 0 0 1 46 12z${moonStar}`,
    color: yellow,
    details: (
      <>
        <Path d={moonStar} fill={violet} stroke={violet} strokeWidth={4.5} />
        <Face x={36} y={63} isAsleep />
      </>
    ),
  },
  star: {
    outline: 'M50 11l13 24 27 5-19 20 4 27-25-12-25 12 4-27-19-20 27-5z',
    color: yellow,
    details: (
      <>
        <Path d="M49 24l-5 10" stroke={cream} strokeWidth={4} />
        <Face x={50} y={52} />
      </>
    ),
  },
  flame: {
    outline: 'M48 9c16 8 18 22 19 30 4-2 6-5 7-9 18 26 8 60-24 60S10 60 27 38C35 28 49 24 48 9z',
    color: orange,
    details: (
      <>
        <Path d="M51 39c4 12 20 17 20 31 0 22-42 22-42 0 0-14 18-18 22-31z" fill={yellow} />
        <Face x={50} y={69} />
      </>
    ),
  },
  leaf: {
    outline: 'M86 13C42 11 13 32 23 74L13 87l14-10C68 86 89 58 86 13z',
    color: green,
    details: (
      <Path
        d="M14 86Q40 54 70 29M36 61l-2-19M36 61l20 3M52 45l-1-15M52 45l17 3"
        stroke={forest}
        strokeWidth={3.5}
      />
    ),
  },
  wave: {
    outline: 'M10 80C16 46 30 18 58 18c16 0 26 10 26 22-8-6-22-4-22 9 0 15 16 20 28 15v16z',
    color: blue,
    details: (
      <>
        <Path
          d="M24 73c3-14 8-28 18-36M38 73c1-8 3-15 7-21M53 64c3 6 9 9 16 10"
          stroke={sky}
          strokeWidth={4}
        />
        <Path d="M45 25q4 6 9 1q4 6 10 1q4 6 10 3" stroke={paper} strokeWidth={4} />
      </>
    ),
  },
  rainbow: {
    outline: `M13 62a37 37 0 0 1 74 0H65a15 15 0 0 0-30 0z`,
    color: red,
    details: (
      <>
        <Path d="M21 62a29 29 0 0 1 58 0" stroke={yellow} strokeWidth={7} />
        <Path d="M27.5 62a22.5 22.5 0 0 1 45 0" stroke={green} strokeWidth={7} />
        <Path d="M34 62a16 16 0 0 1 32 0" stroke={violet} strokeWidth={7} />
        <Path d={clouds} stroke={paper} strokeWidth={11} />
        <Path d={clouds} fill={paper} stroke={sky} strokeWidth={3} />
      </>
    ),
  },
} satisfies Record<string, Drawing>;
