import type { PullToRefreshProps } from '@meanwhile/mobile/src/device/views';
import { useTheme } from '@meanwhile/mobile/src/theme/useTheme';
import {
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
  type SyntheticEvent,
} from 'react';
import { ActivityIndicator } from 'react-native';

const SLOP = 12;
const RESISTANCE = 0.5;
const OPEN_HEIGHT = 48;

type Point = { clientX: number; clientY: number };

const column: CSSProperties = { display: 'flex', flexDirection: 'column', minHeight: 0 };

function isAtTop({ target, currentTarget }: SyntheticEvent): boolean {
  let element = target as Element | null;
  while (element && element !== currentTarget && element.scrollTop <= 0)
    element = element.parentElement;
  return element === currentTarget;
}

/** A browser has no refresh control, so this follows a finger or a mouse itself. */
export function PullToRefresh({
  isRefreshing,
  onRefresh,
  children,
}: PullToRefreshProps): ReactElement {
  const { colors } = useTheme();
  const origin = useRef<Point>(undefined);
  const wasPulled = useRef(false);
  const [pull, setPull] = useState(0);

  function begin(event: SyntheticEvent, point?: Point): void {
    wasPulled.current = false;
    origin.current = isAtTop(event) ? point : undefined;
  }

  function move(point?: Point): void {
    if (!origin.current || !point) return;
    const down = point.clientY - origin.current.clientY;
    const across = Math.abs(point.clientX - origin.current.clientX);
    wasPulled.current ||= down > SLOP && down > across;
    if (wasPulled.current) setPull(Math.max(down * RESISTANCE, 0));
    else if (across > SLOP) origin.current = undefined;
  }

  function release(): void {
    if (pull >= OPEN_HEIGHT) onRefresh();
    origin.current = undefined;
    setPull(0);
  }

  const height = pull || (isRefreshing ? OPEN_HEIGHT : 0);
  return (
    <div
      style={{ ...column, flex: 1, position: 'relative', userSelect: 'none' }}
      onMouseDownCapture={(event) => begin(event, event)}
      onMouseMoveCapture={move}
      onMouseUpCapture={release}
      onMouseLeave={release}
      onTouchStartCapture={(event) => begin(event, event.touches[0])}
      onTouchMoveCapture={(event) => move(event.touches[0])}
      onTouchEndCapture={release}
      onClickCapture={(event) => {
        if (wasPulled.current) event.stopPropagation();
        wasPulled.current = false;
      }}
    >
      <div
        style={{
          ...column,
          height,
          justifyContent: 'center',
          overflow: 'hidden',
          opacity: height / OPEN_HEIGHT,
          transition: pull ? undefined : 'height 160ms',
        }}
      >
        {height > 0 && <ActivityIndicator aria-label="Refreshing" color={colors.accentText} />}
      </div>
      {children()}
    </div>
  );
}
