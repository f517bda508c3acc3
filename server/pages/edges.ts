import { type Box, boxContains, joinBoxes } from "@/shared/geometry/box";

export const right = ({ x, w }: Box): number => x + w;
export const bottom = ({ y, h }: Box): number => y + h;
export const centre = ({ x, w }: Box): number => x + w / 2;
export const middle = ({ y, h }: Box): number => y + h / 2;

export const topDown = (a: Box, b: Box): number => a.y - b.y;

export function between(
  left: number,
  top: number,
  rightEnd: number,
  bottomEnd: number,
): Box {
  return { x: left, y: top, w: rightEnd - left, h: bottomEnd - top };
}

/** The smallest box around one or more boxes. */
export function hull(boxes: Box[]): Box {
  return boxes.reduce(joinBoxes, boxes[0]!);
}

/** How far two boxes stand side by side; negative where one is above the other. */
export function sharedHeight(a: Box, b: Box): number {
  return Math.min(bottom(a), bottom(b)) - Math.max(a.y, b.y);
}

/** The items whose centre lies in the area. */
export function within<Item extends Box>(area: Box, items: Item[]): Item[] {
  return items.filter((item) =>
    boxContains(area, { x: centre(item), y: middle(item) }),
  );
}
