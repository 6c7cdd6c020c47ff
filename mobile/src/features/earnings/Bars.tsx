import { useId, type ReactElement } from 'react';
import Svg, { Defs, Line, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../../theme/useTheme';

export const CHART_HEIGHT = 120;
/** As shares of the chart's ceiling, from top to bottom. */
export const gridLines = [1, 0.5, 0];

const BAR_SHARE = 0.64;
const STUB_HEIGHT = 3;

interface Props {
  values: number[];
  ceiling: number;
  chosenIndex?: number;
  width: number;
}

export function Bars({ values, ceiling, chosenIndex, width }: Props): ReactElement {
  const id = useId();
  const { colors } = useTheme();
  const slot = width / values.length;
  const barWidth = slot * BAR_SHARE;
  return (
    <Svg width={width} height={CHART_HEIGHT}>
      <Defs>
        <LinearGradient
          id={id}
          gradientUnits="userSpaceOnUse"
          x1={0}
          y1={0}
          x2={0}
          y2={CHART_HEIGHT}
        >
          <Stop offset={0} stopColor={colors.accentText} />
          <Stop offset={1} stopColor={colors.accentBorder} />
        </LinearGradient>
      </Defs>
      {gridLines.filter(Boolean).map((share) => {
        const y = (1 - share) * CHART_HEIGHT + 0.5;
        return (
          <Line
            key={share}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={colors.track}
            strokeDasharray="2 4"
          />
        );
      })}
      {values.map((value, index) => {
        const height = Math.max((value / ceiling) * CHART_HEIGHT, STUB_HEIGHT);
        const fill = value > 0 ? `url(#${id})` : colors.track;
        return (
          <Rect
            key={index}
            x={index * slot + (slot - barWidth) / 2}
            y={CHART_HEIGHT - height}
            width={barWidth}
            height={height}
            rx={Math.min(barWidth, height) / 2}
            fill={index === chosenIndex ? colors.text : fill}
          />
        );
      })}
    </Svg>
  );
}
