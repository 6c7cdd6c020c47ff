const WIDEST_TO_FILL = 2 / 3;

/** An upright picture fills the screen. A wider one is shown whole, since too much would be cut. */
export function fitOf({
  width,
  height,
}: {
  width?: number | null;
  height?: number | null;
}): 'cover' | 'contain' {
  return width && height && width / height > WIDEST_TO_FILL ? 'contain' : 'cover';
}
