import { Circle, Ellipse, G, Path, Rect } from 'react-native-svg';
import { giftColors as paint } from '../../../theme/giftColors';
import { line, type Drawing, type Part } from './drawing';
import { sparkle } from './sparkle';

function balloon(x: number, y: number, [fill, shade]: [string, string], turn: number[]): Part {
  return {
    pivot: [50, 86],
    turn,
    shape: (
      <>
        <Path
          d={`M${x} ${y + 22}Q${x} 74 50 86`}
          {...line}
          stroke={paint.silverShade}
          strokeWidth={1.5}
        />
        <G transform={`translate(${x} ${y})`}>
          <Path d="m0 18 4 7h-8Z" fill={shade} />
          <Ellipse rx={17} ry={21} fill={shade} />
          <Ellipse cx={-2} cy={-2} rx={14.5} ry={18.5} fill={fill} />
          <Path d="M-11-5q1-8 7-10" {...line} stroke={paint.paper} strokeWidth={3} opacity={0.8} />
        </G>
      </>
    ),
  };
}

export const balloons: Drawing = {
  loopMs: 2600,
  parts: [
    {
      y: [0, -7, 0],
      parts: [
        balloon(27, 40, [paint.sky, paint.blue], [0, -9, 3, 0]),
        balloon(73, 41, [paint.yellow, paint.gold], [0, 4, 10, 0]),
        balloon(50, 27, [paint.red, paint.redShade], [0, 5, -5, 0]),
        {
          shape: (
            <Path
              d="M50 86c-13-9-13 6 0 0 13-9 13 6 0 0l-5 9m5-9 5 9"
              {...line}
              stroke={paint.violet}
              strokeWidth={2.5}
            />
          ),
        },
      ],
    },
  ],
};

function candle(x: number, turn: number[]): Part {
  const flame: Part = {
    pivot: [x, 25],
    turn,
    stretch: [1, 1.3, 0.85, 1.2, 0.95, 1],
    shape: (
      <>
        <Path d={`M${x} 9c8 9 6 16 0 16s-8-7 0-16Z`} fill={paint.orange} />
        <Path d={`M${x} 16c4 5 3 8 0 8s-4-3 0-8Z`} fill={paint.cream} />
      </>
    ),
  };
  return {
    shape: <Rect x={x - 2.5} y={26} width={5} height={20} rx={2} fill={paint.violet} />,
    parts: [flame],
  };
}

export const cake: Drawing = {
  loopMs: 1600,
  parts: [
    {
      pivot: [50, 90],
      stretch: [1, 0.94, 1.05, 1, 1],
      shape: (
        <>
          <Ellipse cx={50} cy={85} rx={43} ry={8} fill={paint.silverShade} />
          <Path d="M17 47h66v33c0 11-66 11-66 0Z" fill={paint.crema} />
          <Path d="M17 68c0 10 66 10 66 0v6c0 10-66 10-66 0Z" fill={paint.cream} />
          <Path
            d="M15 47h70v12c0 7-9 7-10 2-2-4-7-3-8 3-1 8-11 8-12 1-1-5-8-5-9 0-2 9-12 7-12-1-1-5-7-6-8-2-2 6-11 4-11-3Z"
            fill={paint.blushShade}
          />
          <Ellipse cx={50} cy={47} rx={35} ry={9} fill={paint.blush} />
          <Path
            d="m23 47 3 1m14 4 3-1m14 0 3 1m13-4 3-1"
            {...line}
            stroke={paint.paper}
            strokeWidth={2}
          />
        </>
      ),
      parts: [
        candle(34, [0, -12, 8, 0]),
        candle(50, [0, 10, -10, 6, 0]),
        candle(66, [0, 12, -6, 0]),
      ],
    },
    sparkle(12, 28, 7, 'early'),
    sparkle(88, 24, 7, 'late'),
  ],
};

export const lantern: Drawing = {
  loopMs: 2600,
  parts: [
    {
      pivot: [50, 4],
      turn: [0, 10, -10, 5, 0],
      shape: (
        <>
          <Path d="M50 4v12" {...line} stroke={paint.goldShade} strokeWidth={2.5} />
          <Ellipse cx={50} cy={44} rx={33} ry={26} fill={paint.redShade} />
          <Ellipse cx={50} cy={44} rx={25} ry={26} fill={paint.red} />
          <Ellipse cx={50} cy={44} rx={14} ry={26} fill={paint.orange} />
          <Rect x={36} y={14} width={28} height={8} rx={3} fill={paint.gold} />
          <Rect x={36} y={66} width={28} height={8} rx={3} fill={paint.gold} />
        </>
      ),
      parts: [
        {
          pivot: [50, 44],
          scale: [1, 1.3, 0.9, 1.25, 1],
          shape: (
            <>
              <Circle cx={50} cy={44} r={17} fill={paint.yellow} opacity={0.35} />
              <Ellipse cx={50} cy={44} rx={6} ry={12} fill={paint.cream} />
            </>
          ),
        },
        {
          pivot: [50, 74],
          turn: [0, -10, 20, -16, 8, 0],
          shape: (
            <>
              <Path
                d="M50 75v21m0-14-5 13m5-13 5 13"
                {...line}
                stroke={paint.red}
                strokeWidth={3}
              />
              <Circle cx={50} cy={81} r={3.5} fill={paint.yellow} />
            </>
          ),
        },
      ],
    },
    sparkle(14, 76, 7, 'early'),
    sparkle(87, 16, 7, 'late'),
  ],
};
