import { Circle, Path, Rect } from 'react-native-svg';
import { giftColors as paint } from '../../../theme/giftColors';
import { line, type Drawing } from './drawing';
import { sparkle } from './sparkle';

export const trophy: Drawing = {
  loopMs: 2000,
  parts: [
    {
      pivot: [50, 80],
      y: [0, -8, -8, -8, 0, 0],
      turn: [0, -8, 8, -5, 0, 0],
      shape: (
        <>
          <Path
            d="M28 23H14c0 17 7 25 20 26M72 23h14c0 17-7 25-20 26"
            {...line}
            stroke={paint.gold}
            strokeWidth={5}
          />
          <Path d="M45 58h10c0 10 2 15 8 19H37c6-4 8-9 8-19Z" fill={paint.goldShade} />
          <Path d="M26 15h48v20c0 36-48 36-48 0Z" fill={paint.yellow} />
          <Path d="M66 15h8v20c0 18-12 27-24 27 11-5 16-15 16-27Z" fill={paint.gold} />
          <Rect x={23} y={11} width={54} height={7} rx={3.5} fill={paint.gold} />
          <Rect x={29} y={76} width={42} height={15} rx={4} fill={paint.violetShade} />
          <Rect x={40} y={81} width={20} height={5} rx={2} fill={paint.cream} />
        </>
      ),
      parts: [
        {
          pivot: [49, 37],
          turn: [0, 144],
          scale: [1, 1.25, 1],
          shape: (
            <Path
              d="m49 25 3.5 7.2 7.9 1.1-5.7 5.6 1.4 7.8L49 43l-7.1 3.7 1.4-7.8-5.7-5.6 7.9-1.1Z"
              fill={paint.paper}
            />
          ),
        },
      ],
    },
    sparkle(14, 68, 8, 'early'),
    sparkle(87, 64, 7, 'late'),
  ],
};

export const rocket: Drawing = {
  loopMs: 1800,
  parts: [
    { ...sparkle(22, 24, 8, 'early'), x: [0, -10, 0], y: [0, 10, 0] },
    { ...sparkle(80, 74, 8, 'late'), x: [0, -12, 0], y: [0, 12, 0] },
    {
      turn: [42, 40, 45, 41, 42],
      x: [0, -4, 9, 5, 0],
      y: [0, 4, -9, -5, 0],
      parts: [
        {
          pivot: [50, 72],
          stretch: [1, 0.7, 0.9, 1.5, 1.2, 1.5, 1, 1.2, 1],
          shape: (
            <>
              <Path d="M41 72h18c4 11-2 20-9 27-7-7-13-16-9-27Z" fill={paint.orange} />
              <Path d="M45 72h10c2 7-1 12-5 17-4-5-7-10-5-17Z" fill={paint.yellow} />
            </>
          ),
        },
        {
          shape: (
            <>
              <Path
                d="M35 46C23 53 20 64 22 77l17-11ZM65 46c12 7 15 18 13 31L61 66Z"
                fill={paint.redShade}
              />
              <Rect x={39} y={66} width={22} height={8} rx={3} fill={paint.violetShade} />
              <Path d="M50 1c20 15 22 42 14 68H36C28 43 30 16 50 1Z" fill={paint.silver} />
              <Path d="M50 1c20 15 22 42 14 68h-8c7-25 6-50-6-68Z" fill={paint.silverShade} />
              <Path d="M50 1c7 5 12 12 15 21q-15-5-30 0c3-9 8-16 15-21Z" fill={paint.red} />
              <Circle
                cx={50}
                cy={38}
                r={8.5}
                fill={paint.sky}
                stroke={paint.blueShade}
                strokeWidth={3.5}
              />
              <Path d="M50 57v19" {...line} stroke={paint.red} strokeWidth={4.5} />
            </>
          ),
        },
      ],
    },
  ],
};

export const crown: Drawing = {
  loopMs: 2400,
  parts: [
    {
      y: [0, -7, 0],
      turn: [0, -6, 6, 0],
      shape: (
        <>
          <Path d="M22 62c-4-42 60-42 56 0Z" fill={paint.violetShade} />
          <Path d="M19 75 10 35l23 18 17-32 17 32 23-18-9 40Z" fill={paint.yellow} />
          <Path d="m50 21 17 32 23-18-9 40H50Z" fill={paint.gold} opacity={0.55} />
          <Circle cx={10} cy={33} r={5} fill={paint.gold} />
          <Circle cx={50} cy={19} r={6} fill={paint.gold} />
          <Circle cx={90} cy={33} r={5} fill={paint.gold} />
          <Rect x={16} y={72} width={68} height={13} rx={5} fill={paint.goldShade} />
          {[26, 38, 50, 62, 74].map((x) => (
            <Circle key={x} cx={x} cy={78.5} r={2.8} fill={paint.cream} />
          ))}
          <Circle cx={28} cy={63} r={4} fill={paint.blue} />
          <Circle cx={72} cy={63} r={4} fill={paint.blue} />
        </>
      ),
      parts: [
        {
          pivot: [50, 56],
          scale: [1, 1.3, 1, 1.3, 1],
          shape: (
            <>
              <Path d="m50 45 8 11-8 11-8-11Z" fill={paint.red} />
              <Path d="m50 45 8 11-8 11Z" fill={paint.redShade} />
            </>
          ),
        },
      ],
    },
    sparkle(25, 17, 8, 'early'),
    sparkle(77, 14, 8, 'late'),
    sparkle(93, 72, 6, 'early'),
  ],
};
