import { Circle, Ellipse, Path } from 'react-native-svg';
import { giftColors as paint } from '../../../theme/giftColors';
import { line, type Drawing, type Part } from './drawing';
import { sparkle } from './sparkle';

export const heart: Drawing = {
  loopMs: 1400,
  parts: [
    {
      scale: [1, 1.14, 0.98, 1.1, 1, 1, 1],
      shape: (
        <>
          <Path
            d="M50 86C26 70 13 56 13 40c0-22 28-28 37-8 9-20 37-14 37 8 0 16-13 30-37 46Z"
            fill={paint.redShade}
          />
          <Path
            d="M45 80C25 67 13 55 13 40c0-22 28-28 37-8 8-18 30-15 30 5 0 17-14 31-35 43Z"
            fill={paint.red}
          />
          <Path
            d="M22 41c0-7 4-12 11-12"
            {...line}
            stroke={paint.paper}
            strokeWidth={4}
            opacity={0.8}
          />
          <Circle cx={24} cy={49} r={2} fill={paint.paper} opacity={0.8} />
        </>
      ),
    },
    sparkle(86, 72, 8, 'early'),
    sparkle(13, 74, 6, 'late'),
    sparkle(50, 12, 6, 'early'),
  ],
};

function steam(x: number, y: number[], opacity: number[]): Part {
  return {
    y,
    opacity,
    shape: (
      <Path d={`M${x} 32c-7-7 6-11 0-19`} {...line} stroke={paint.silverShade} strokeWidth={3.5} />
    ),
  };
}

export const coffee: Drawing = {
  loopMs: 2200,
  parts: [
    steam(33, [2, -6, 6, 2], [0.8, 0, 0, 0.8]),
    steam(46, [-2, -5, -9, 4, -2], [1, 0.8, 0, 0, 1]),
    steam(59, [3, 0, -4, -8, 3], [0.7, 1, 0.6, 0, 0.7]),
    {
      shape: (
        <>
          <Ellipse cx={47} cy={84} rx={38} ry={8} fill={paint.blueShade} />
          <Ellipse cx={47} cy={82} rx={38} ry={7} fill={paint.sky} />
        </>
      ),
    },
    {
      pivot: [46, 84],
      turn: [0, -4, 3, 0, 0],
      shape: (
        <>
          <Path d="M73 50c19-3 17 21-5 20" {...line} stroke={paint.blueShade} strokeWidth={6} />
          <Path d="M16 44h60c0 26-11 40-30 40S16 70 16 44Z" fill={paint.blue} />
          <Path d="M67 44h9c0 26-11 40-30 40 14-6 21-19 21-40Z" fill={paint.blueShade} />
          <Ellipse cx={46} cy={44} rx={30} ry={9} fill={paint.sky} />
          <Ellipse cx={46} cy={44.5} rx={26} ry={6.5} fill={paint.coffee} />
          <Ellipse cx={46} cy={44.5} rx={14} ry={3.2} fill={paint.crema} />
          <Path d="M44 75c-14-8-8-19 0-12 8-7 14 4 0 12Z" fill={paint.cream} />
        </>
      ),
    },
  ],
};

function petals(fill: string, offset: number, turn: number[]): Part {
  const angles = Array.from({ length: 10 }, (_, index) => index * 36 + offset);
  return {
    pivot: [50, 37],
    turn,
    shape: (
      <>
        {angles.map((angle) => (
          <Path
            key={angle}
            d="M50 5c8 8 8 16 0 24-8-8-8-16 0-24Z"
            fill={fill}
            transform={`rotate(${angle} 50 37)`}
          />
        ))}
      </>
    ),
  };
}

export const sunflower: Drawing = {
  loopMs: 2800,
  parts: [
    {
      pivot: [50, 95],
      turn: [0, 7, -7, 0],
      shape: (
        <>
          <Path d="M50 50c-3 16 3 28 0 44" {...line} stroke={paint.forest} strokeWidth={5} />
          <Path
            d="M50 90C36 92 26 84 24 73c13-2 23 4 26 17ZM52 86c2-11 11-17 24-15-2 11-11 17-24 15Z"
            fill={paint.green}
          />
          <Path d="M50 90 34 80M52 86l14-8" {...line} stroke={paint.forest} strokeWidth={1.5} />
        </>
      ),
      parts: [
        petals(paint.gold, 18, [0, -36, 0]),
        petals(paint.yellow, 0, [0, 36, 0]),
        {
          shape: (
            <>
              <Circle cx={50} cy={37} r={14} fill={paint.coffee} />
              <Path
                d="M42 35q2.5-3 5 0M53 35q2.5-3 5 0M45 41q5 5 10 0"
                {...line}
                stroke={paint.cream}
                strokeWidth={2}
              />
            </>
          ),
        },
      ],
    },
  ],
};
