import { type Box, overlapArea, type Point } from "@/shared/geometry/box";
import type { Area, Picture } from "@/shared/mistakes/records";

export const WHOLE: Box = { x: 0, y: 0, w: 1, h: 1 };

export function isCut({ fileId, sheet }: Picture): boolean {
  return fileId !== null && fileId !== sheet;
}

/** A point of the sheet, in fractions of a frame on that sheet. */
export function pointInFrame(frame: Box, { x, y }: Point): Point {
  return { x: (x - frame.x) / frame.w, y: (y - frame.y) / frame.h };
}

export function boxInFrame(frame: Box, box: Box): Box {
  return {
    ...pointInFrame(frame, box),
    w: box.w / frame.w,
    h: box.h / frame.h,
  };
}

export function boxOnSheet(frame: Box, { x, y, w, h }: Box): Box {
  return {
    x: frame.x + x * frame.w,
    y: frame.y + y * frame.h,
    w: w * frame.w,
    h: h * frame.h,
  };
}

/** Covers belong to the sheet, so they stay on their pencil marks when the box is resized. */
export function coversOn(picture: Picture, covers: readonly Area[]): Area[] {
  return covers.filter(
    ({ sheet, box }) =>
      sheet === picture.sheet && overlapArea(box, picture.box) > 0,
  );
}
