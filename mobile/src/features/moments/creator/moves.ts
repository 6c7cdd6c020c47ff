import { limits } from '@meanwhile/contract';
import { sizes } from '../../../theme/tokens';
import { REFERENCE, type Size } from '../stage/geometry';
import type { Placement } from '../stage/placement';

/** In points from the stage's top left corner. */
export interface Point {
  x: number;
  y: number;
}

/** A change of placement: `scale` multiplies, and the rest add. */
export type Move = Partial<Placement>;

export const CENTRED: Placement = { x: 0.5, y: 0.5, scale: 1, rotation: 0 };

const REACH = sizes.touch / 2;

export const toDegrees = (radians: number): number => (radians * 180) / Math.PI;

const clamp = (value: number, min: number, max: number): number =>
  Math.min(Math.max(value, min), max);

function turn({ x, y }: Point, degrees: number): Point {
  const angle = (degrees * Math.PI) / 180;
  return {
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  };
}

function fromCentre(point: Point, at: Placement, stage: Size): Point {
  return { x: point.x - at.x * stage.width, y: point.y - at.y * stage.height };
}

function halfExtent(art: Size, at: Placement, stage: Size): Point {
  const zoom = (at.scale * stage.width) / REFERENCE.width;
  return { x: (art.width * zoom) / 2, y: (art.height * zoom) / 2 };
}

/** The result is always a placement that the server accepts. */
export function moved(at: Placement, { x = 0, y = 0, scale = 1, rotation = 0 }: Move): Placement {
  return {
    x: clamp(at.x + x, 0, 1),
    y: clamp(at.y + y, 0, 1),
    scale: clamp(at.scale * scale, limits.overlayScale.min, limits.overlayScale.max),
    rotation: (at.rotation + rotation) % 360,
  };
}

/** However small an overlay is, a finger can hit it. */
export function covers(point: Point, art: Size, at: Placement, stage: Size): boolean {
  const { x, y } = turn(fromCentre(point, at, stage), -at.rotation);
  const half = halfExtent(art, at, stage);
  return Math.abs(x) <= Math.max(half.x, REACH) && Math.abs(y) <= Math.max(half.y, REACH);
}

/** The handle sits at the bottom right corner, but never off the stage or on top of a tiny overlay. */
export function handleOf(art: Size, at: Placement, stage: Size): Point {
  const half = halfExtent(art, at, stage);
  const corner = turn({ x: Math.max(half.x, REACH), y: Math.max(half.y, REACH) }, at.rotation);
  return {
    x: clamp(at.x * stage.width + corner.x, REACH, stage.width - REACH),
    y: clamp(at.y * stage.height + corner.y, REACH, stage.height - REACH),
  };
}

export function isWithinReach(one: Point, other: Point): boolean {
  return Math.hypot(one.x - other.x, one.y - other.y) <= REACH;
}

/** Pulling the handle from one point to another scales and turns the overlay about its centre. */
export function pulled(at: Placement, from: Point, to: Point, stage: Size): Placement {
  const before = fromCentre(from, at, stage);
  const after = fromCentre(to, at, stage);
  return moved(at, {
    scale: Math.hypot(after.x, after.y) / Math.max(Math.hypot(before.x, before.y), 1),
    rotation: toDegrees(Math.atan2(after.y, after.x) - Math.atan2(before.y, before.x)),
  });
}
