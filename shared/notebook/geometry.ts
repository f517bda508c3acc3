import type { Box, Point } from "@/shared/geometry/box";

export function distance(a: Point, b: Point): number {
  return Math.hypot(a.x - b.x, a.y - b.y);
}

export function midpoint(a: Point, b: Point): Point {
  return { x: (a.x + b.x) / 2, y: (a.y + b.y) / 2 };
}

export function centreOf({ x, y, w, h }: Box): Point {
  return { x: x + w / 2, y: y + h / 2 };
}

/** Clockwise from the top left. */
export function cornersOf({ x, y, w, h }: Box): Point[] {
  return [
    { x, y },
    { x: x + w, y },
    { x: x + w, y: y + h },
    { x, y: y + h },
  ];
}

export function boxAround(points: readonly Point[]): Box {
  let [left, top, right, bottom] = [Infinity, Infinity, -Infinity, -Infinity];
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, w: right - left, h: bottom - top };
}

/** The clear space between two boxes along each axis; negative where they overlap. */
export function gapBetween(a: Box, b: Box): Point {
  return {
    x: Math.max(a.x, b.x) - Math.min(a.x + a.w, b.x + b.w),
    y: Math.max(a.y, b.y) - Math.min(a.y + a.h, b.y + b.h),
  };
}

export function boxesMeet(a: Box, b: Box, reach = 0): boolean {
  const gap = gapBetween(a, b);
  return gap.x <= reach && gap.y <= reach;
}

export function distanceToBox(point: Point, box: Box): number {
  const gap = gapBetween({ ...point, w: 0, h: 0 }, box);
  return Math.hypot(Math.max(0, gap.x), Math.max(0, gap.y));
}

function distanceToSegment(point: Point, from: Point, to: Point): number {
  const dx = to.x - from.x;
  const dy = to.y - from.y;
  const along =
    ((point.x - from.x) * dx + (point.y - from.y) * dy) /
    (dx * dx + dy * dy || 1);
  const share = Math.max(0, Math.min(1, along));
  return distance(point, { x: from.x + share * dx, y: from.y + share * dy });
}

function sideOf(point: Point, from: Point, to: Point): number {
  return (
    (to.x - from.x) * (point.y - from.y) - (to.y - from.y) * (point.x - from.x)
  );
}

/** The distance between the segments a–b and c–d. */
export function distanceBetweenSegments(
  a: Point,
  b: Point,
  c: Point,
  d: Point,
): number {
  const cross =
    sideOf(a, c, d) * sideOf(b, c, d) < 0 &&
    sideOf(c, a, b) * sideOf(d, a, b) < 0;
  if (cross) return 0;
  return Math.min(
    distanceToSegment(a, c, d),
    distanceToSegment(b, c, d),
    distanceToSegment(c, a, b),
    distanceToSegment(d, a, b),
  );
}

/** By winding number, so that a loop drawn twice round still holds its inside. */
export function loopContains(loop: readonly Point[], point: Point): boolean {
  let turns = 0;
  loop.forEach((from, index) => {
    const to = loop[(index + 1) % loop.length] ?? from;
    const side = sideOf(point, from, to);
    if (from.y <= point.y && to.y > point.y && side > 0) turns += 1;
    if (from.y > point.y && to.y <= point.y && side < 0) turns -= 1;
  });
  return turns !== 0;
}

/** The item with the least cost; the first of equals. */
export function leastBy<Item>(
  items: readonly Item[],
  cost: (item: Item) => number,
): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) =>
      best === undefined || cost(item) < cost(best) ? item : best,
    undefined,
  );
}
