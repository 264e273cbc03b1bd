/** The largest square in the centre of an image of `width` x `height`, in whole pixels. */
export function computeCenterSquare(width: number, height: number) {
  const size = Math.min(width, height);
  return { left: Math.floor((width - size) / 2), top: Math.floor((height - size) / 2), size };
}
