import type { Box, Point } from "@/shared/geometry/box";
import { PAGE_WIDTH } from "@/shared/notebook/records";

export interface Size {
  width: number;
  height: number;
}

/** The height of a page that this image fills. */
export function pageHeightFor({ width, height }: Size): number {
  return (PAGE_WIDTH * height) / width;
}

export function toFractions({ x, y, w, h }: Box, pageHeight: number): Box {
  return {
    x: x / PAGE_WIDTH,
    y: y / pageHeight,
    w: w / PAGE_WIDTH,
    h: h / pageHeight,
  };
}

export function fromFractions({ x, y, w, h }: Box, pageHeight: number): Box {
  return {
    x: x * PAGE_WIDTH,
    y: y * pageHeight,
    w: w * PAGE_WIDTH,
    h: h * pageHeight,
  };
}

export function clamp(value: number, least: number, most: number): number {
  return Math.max(least, Math.min(most, value));
}

export function pointOnPage({ x, y }: Point, pageHeight: number): Point {
  return { x: clamp(x, 0, PAGE_WIDTH), y: clamp(y, 0, pageHeight) };
}

/** The part of the box that lies on the page. */
export function cutToPage(box: Box, pageHeight: number): Box {
  const from = pointOnPage(box, pageHeight);
  const to = pointOnPage({ x: box.x + box.w, y: box.y + box.h }, pageHeight);
  return { ...from, w: to.x - from.x, h: to.y - from.y };
}
