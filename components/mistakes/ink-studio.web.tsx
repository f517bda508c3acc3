/** A browser cuts ink on a canvas, with nothing to mount. */
export function InkStudio(): null {
  return null;
}
