import { useRef } from 'react';
import type { Placement } from '../stage/placement';
import { useStageSize } from '../stage/useStageSize';
import { change, selectedLayer, type DraftProps } from './draft';
import { covers, handleOf, isWithinReach, pulled, toDegrees, type Point } from './moves';

type Held = { part: 'nothing' | 'overlay' } | { part: 'handle'; from: Point; at: Placement };

interface Grip {
  take(point: Point): void;
  drag(event: Point & { changeX: number; changeY: number }): void;
  pinch(event: { scaleChange: number }): void;
  twist(event: { rotationChange: number }): void;
  tap(): void;
}

/** The whole stage listens, since two fingers do not fit on a small sticker. */
export function useGrip({ draft, dispatch }: DraftProps): Grip {
  const stage = useStageSize();
  const held = useRef<Held>({ part: 'nothing' });
  return {
    take({ x, y }) {
      const from = { x, y };
      const selected = selectedLayer(draft);
      if (selected && isWithinReach(from, handleOf(selected.art, selected.overlay, stage))) {
        held.current = { part: 'handle', from, at: selected.overlay };
        return;
      }
      const touched = draft.layers.findLast(({ art, overlay }) =>
        covers(from, art, overlay, stage),
      );
      held.current = { part: touched ? 'overlay' : 'nothing' };
      if (touched) dispatch(change.selected(touched.key));
    },
    drag(event) {
      const hold = held.current;
      if (hold.part === 'handle') dispatch(change.edited(pulled(hold.at, hold.from, event, stage)));
      if (hold.part === 'overlay') {
        dispatch(
          change.nudged({ x: event.changeX / stage.width, y: event.changeY / stage.height }),
        );
      }
    },
    pinch: ({ scaleChange }) => dispatch(change.nudged({ scale: scaleChange })),
    twist: ({ rotationChange }) => dispatch(change.nudged({ rotation: toDegrees(rotationChange) })),
    tap() {
      if (held.current.part === 'nothing') dispatch(change.selected(undefined));
    },
  };
}
