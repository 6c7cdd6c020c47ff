/** Overlays are laid out on a stage of this size and then scaled, so text wraps alike everywhere. */
export const REFERENCE = { width: 360, height: 640 };

export const STAGE_RATIO = REFERENCE.width / REFERENCE.height;

export interface Size {
  width: number;
  height: number;
}

/** The largest stage that fits whole in `room`. */
export function fitStage(room: Size): Size {
  const width = Math.max(Math.min(room.width, room.height * STAGE_RATIO), 0);
  return { width, height: width / STAGE_RATIO };
}
