import { Circle, Ellipse, Path } from 'react-native-svg';
import { stickerColors } from '../../../../theme/momentColors';
import type { Drawing } from './drawing';
import { Face } from './Face';

const { blush, coffee, ink, paper, red, sky, violet, yellow } = stickerColors;

const highSpark = 'M76 10q2 12 13 14-11 2-13 14-2-12-13-14 11-2 13-14z';
const lowSpark = 'M76 68q2 9 10 11-8 2-10 11-2-9-10-11 8-2 10-11z';
const steam = 'M33 11q-4 4 0 8t0 8M51 11q-4 4 0 8t0 8';

export const things = {
  heart: {
    outline: 'M50 86C26 70 10 56 10 38c0-24 31-29 40-7 9-22 40-17 40 7 0 18-16 32-40 48z',
    color: red,
    details: (
      <>
        <Path d="M19 37q1-10 10-11" stroke={blush} strokeWidth={4} />
        <Face x={50} y={51} />
      </>
    ),
  },
  sparkles: {
    outline: `M40 18q5 29 30 34-25 5-30 34-5-29-30-34 25-5 30-34z${highSpark}${lowSpark}`,
    color: yellow,
    details: (
      <>
        <Path d={highSpark} fill={violet} stroke={violet} strokeWidth={4.5} />
        <Path d={lowSpark} fill={blush} stroke={blush} strokeWidth={4.5} />
      </>
    ),
  },
  mug: {
    outline: 'M15 38q28-7 56 0v7c25-4 25 34-2 30q-4 13-18 13H35Q15 88 15 68z',
    color: sky,
    details: (
      <>
        <Path d={steam} stroke={paper} strokeWidth={11} />
        <Path d={steam} stroke={blush} strokeWidth={3.5} />
        <Path d="M73 53c12-1 12 15 0 14z" fill={paper} />
        <Ellipse cx={43} cy={41} rx={24} ry={4.5} fill={coffee} />
        <Face x={43} y={63} isAsleep />
      </>
    ),
  },
  music: {
    outline: 'M36 23l48-11v54a13 11 0 1 1-5-9V31L41 40v36a14 12 0 1 1-5-9z',
    color: violet,
    details: <Path d="M44 28l20-5M20 75q1-4 6-5M64 65q1-4 6-4" stroke={paper} strokeWidth={3} />,
  },
  smile: {
    outline: 'M11 50a39 39 0 1 1 78 0a39 39 0 1 1-78 0z',
    color: yellow,
    details: (
      <>
        <Circle cx={23} cy={54} r={6} fill={blush} />
        <Circle cx={77} cy={54} r={6} fill={blush} />
        <Path d="M29 42q6-9 12 0M59 42q6-9 12 0" stroke={ink} strokeWidth={4} />
        <Path d="M33 54h34c0 28-34 28-34 0z" fill={ink} />
        <Path d="M40 71q10-12 20 0-10 8-20 0z" fill={red} />
      </>
    ),
  },
} satisfies Record<string, Drawing>;
